import { buildCatch, buildTrip, buildUuid } from '@saltchuck/domain/testing';

import { logbookServer } from '@/tests/support/logbookServer';

import {
  CATCH_ID,
  deleteTripOnServer,
  EARLIER,
  launchSeededLogbook,
  listSpeciesIds,
  NOW,
  readServerCatches,
  TRIP_ID,
  writeToServer,
} from './testing/serverLogbook';

/** Runs `callback` after the next transaction commits and before its response arrives. */
function interceptResponse(callback) {
  const { runTripTransaction } = logbookServer.remote;
  jest
    .spyOn(logbookServer.remote, 'runTripTransaction')
    .mockImplementationOnce(async (userId, transaction) => {
      const result = await runTripTransaction(userId, transaction);
      await callback();
      return result;
    });
}

let getLogbook;
let reconnectNetwork;

beforeEach(async () => {
  ({ getLogbook, reconnectNetwork } = await launchSeededLogbook());
});

const saveNewCoho = () =>
  getLogbook().saveCatch(buildCatch({ id: buildUuid(1002), speciesId: 'coho' }));

describe('sync', () => {
  it('stores one record without a conflict when the response to a push is lost', async () => {
    await saveNewCoho();
    await getLogbook().refresh();
    interceptResponse(() => Promise.reject(new Error('Response lost')));
    await reconnectNetwork();
    expect(getLogbook()).toMatchObject({ syncStatus: 'failed', trips: [{ syncState: 'local' }] });

    await getLogbook().refresh();

    expect(listSpeciesIds(readServerCatches())).toEqual(['chinook', 'coho']);
    expect(getLogbook()).toMatchObject({ syncStatus: 'idle', trips: [{ syncState: 'synced' }] });
  });

  it('pushes an edit made during a push', async () => {
    await getLogbook().saveCatch(buildCatch({ count: 2 }));
    interceptResponse(() => getLogbook().saveCatch(buildCatch({ count: 3 })));

    await reconnectNetwork();

    expect(readServerCatches()).toMatchObject([{ count: 3 }]);
    expect(await getLogbook().hasUnsyncedChanges()).toBe(false);
  });

  it('keeps the catches that two phones added to one trip', async () => {
    await saveNewCoho();
    writeToServer({ catches: [buildCatch({ id: buildUuid(1003), speciesId: 'pink' })] });

    await reconnectNetwork();

    expect(listSpeciesIds(getLogbook().catches)).toEqual(['chinook', 'coho', 'pink']);
    expect(getLogbook().trips).toMatchObject([{ syncState: 'synced' }]);
  });

  it('removes a trip that another phone deleted', async () => {
    deleteTripOnServer(EARLIER);

    await reconnectNetwork();

    expect(getLogbook()).toMatchObject({ trips: [], catches: [] });
    expect(await getLogbook().hasUnsyncedChanges()).toBe(false);
  });

  it('pulls a catch that commits after one with a later syncedAt', async () => {
    writeToServer({ catches: [buildCatch({ id: buildUuid(1002), speciesId: 'coho' })] });
    writeToServer({ catches: [buildCatch({ id: buildUuid(1003), speciesId: 'pink' })] });
    const page = await logbookServer.remote.pullCatches('user-1');
    jest.spyOn(logbookServer.remote, 'pullCatches').mockResolvedValueOnce({
      ...page,
      versions: page.versions.filter(({ speciesId }) => speciesId !== 'coho'),
    });
    await reconnectNetwork();

    await getLogbook().refresh();

    expect(listSpeciesIds(getLogbook().catches)).toEqual(['chinook', 'coho', 'pink']);
  });

  it('syncs the rest of a trip when one catch is refused', async () => {
    await getLogbook().saveCatch(buildCatch({ count: 2 }));
    await saveNewCoho();
    logbookServer.remote.refusedIds.add(CATCH_ID);

    await reconnectNetwork();

    expect(readServerCatches()).toMatchObject([{ count: 1 }, { speciesId: 'coho' }]);
    expect(getLogbook().trips).toMatchObject([{ syncState: 'local' }]);
  });

  it('syncs the catches when an edit of their trip is refused', async () => {
    logbookServer.remote.refusedIds.add(TRIP_ID);
    await getLogbook().saveTrip(buildTrip({ guided: true }));
    await saveNewCoho();

    await reconnectNetwork();

    expect(listSpeciesIds(readServerCatches())).toEqual(['chinook', 'coho']);
  });

  it('shows a catch that was pulled before its trip once the trip arrives', async () => {
    writeToServer({ catches: [buildCatch({ id: buildUuid(1002), tripId: buildUuid(2) })] });
    await reconnectNetwork();
    expect(getLogbook().catches).toHaveLength(1);

    writeToServer({ trips: [buildTrip({ id: buildUuid(2) })] });
    await getLogbook().refresh();

    expect(getLogbook().catches).toHaveLength(2);
  });

  it('doubles the retry delay from 5 s up to 5 minutes', async () => {
    const attemptSeconds = [];
    jest.spyOn(logbookServer.remote, 'pullTrips').mockImplementation(async () => {
      attemptSeconds.push((Date.now() - Date.parse(NOW)) / 1000);
      throw new Error('Service unavailable');
    });

    await reconnectNetwork();
    await jest.advanceTimersByTimeAsync(915_000);

    expect(attemptSeconds).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
  });
});
