import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildCatch, buildTrip, buildUuid } from '@saltchuck/domain/testing';

import { launchLogbook } from '@/tests/support/launchLogbook';
import { logbookServer } from '@/tests/support/logbookServer';
import { seedLogbook } from '@/tests/support/seedLogbook';

const { id: CATCH_ID, tripId: TRIP_ID } = buildCatch();
const EARLIER = '2026-08-15T17:00:00.000Z';
const NOW = '2026-08-15T18:00:00.000Z';
const LATER = '2026-08-15T19:00:00.000Z';

const readServerCatches = () => logbookServer.remote.readLogbook('user-1').catches;
const writeToServer = (logbook) => logbookServer.remote.writeLogbook('user-1', logbook);

function deleteTripOnServer(deletedAt) {
  writeToServer({
    trips: [{ id: TRIP_ID, userId: 'user-1', updatedAt: deletedAt, deletedAt }],
    catches: [{ id: CATCH_ID, tripId: TRIP_ID, updatedAt: deletedAt, deletedAt }],
  });
}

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
  await seedLogbook([buildTrip()], [buildCatch({ speciesId: 'chinook', count: 1 })]);
  ({ getLogbook, reconnectNetwork } = await launchLogbook({ network: 'offline', now: NOW }));
});

const saveNewCoho = () =>
  getLogbook().saveCatch(buildCatch({ id: buildUuid(1002), speciesId: 'coho' }));
const listSpeciesIds = (catches) => catches.map(({ speciesId }) => speciesId).sort();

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
    expect(getLogbook().hasUnsyncedChanges()).toBe(false);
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
    expect(getLogbook().hasUnsyncedChanges()).toBe(false);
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

describe('version conflicts', () => {
  async function createCountConflict(serverUpdatedAt) {
    await getLogbook().saveCatch(buildCatch({ count: 2 }));
    writeToServer({ catches: [buildCatch({ count: 3, updatedAt: serverUpdatedAt })] });
    await reconnectNetwork();
    return getLogbook().conflictsByTripId[TRIP_ID].versionConflicts[0];
  }

  it.each([
    [EARLIER, 2, 3],
    [NOW, 3, 2],
    [LATER, 3, 2],
  ])(
    'with server updatedAt %s, keeps count %i and flags count %i',
    async (serverUpdatedAt, currentCount, otherCount) => {
      const conflict = await createCountConflict(serverUpdatedAt);

      expect(conflict).toMatchObject({
        current: { count: currentCount },
        other: { count: otherCount },
      });
      expect(readServerCatches()).toMatchObject([{ count: currentCount }]);
      expect(getLogbook().trips).toMatchObject([{ syncState: 'conflict' }]);
    },
  );

  it.each([
    ['keepCurrentVersion', 3],
    ['restoreOtherVersion', 2],
  ])('%s clears the flag and leaves count %i on the server', async (actionName, count) => {
    const conflict = await createCountConflict(LATER);

    await getLogbook()[actionName](conflict);
    await getLogbook().refresh();

    expect(readServerCatches()).toMatchObject([{ count }]);
    expect(getLogbook().trips).toMatchObject([{ syncState: 'synced' }]);
  });

  it('keeps the catches when an edit of the trip is newer than its deletion', async () => {
    await getLogbook().saveTrip(buildTrip({ anglers: 2 }));
    deleteTripOnServer(EARLIER);

    await reconnectNetwork();

    expect(getLogbook().trips).toMatchObject([{ anglers: 2, syncState: 'conflict' }]);
    expect(listSpeciesIds(readServerCatches())).toEqual(['chinook']);
  });

  it('restores a deleted trip with its catches', async () => {
    await getLogbook().saveTrip(buildTrip({ anglers: 2 }));
    deleteTripOnServer(LATER);
    await reconnectNetwork();

    await getLogbook().restoreOtherVersion(
      getLogbook().conflictsByTripId[TRIP_ID].versionConflicts[0],
    );
    await getLogbook().refresh();

    expect(getLogbook().trips).toMatchObject([{ anglers: 2, syncState: 'synced' }]);
    expect(listSpeciesIds(readServerCatches())).toEqual(['chinook']);
  });
});

describe.each([
  ['deleted', () => deleteTripOnServer(LATER), []],
  [
    'submitted',
    () => writeToServer({ trips: [buildTrip({ guideStatus: 'submitted', submittedAt: LATER })] }),
    ['chinook'],
  ],
])(
  'unsynced catch on a trip that was %s elsewhere',
  (tripStatus, changeServerTrip, remainingSpeciesIds) => {
    beforeEach(async () => {
      await saveNewCoho();
      changeServerTrip();
      await reconnectNetwork();
    });

    it('is a conflict that survives a restart', async () => {
      const { conflictsByTripId, catches, hasUnsyncedChanges } = (
        await launchLogbook()
      ).getLogbook();

      expect(conflictsByTripId[TRIP_ID]).toMatchObject({
        tripStatus,
        versionConflicts: [],
        orphanedCatches: [{ speciesId: 'coho' }],
      });
      expect(listSpeciesIds(catches)).toEqual(remainingSpeciesIds);
      expect(hasUnsyncedChanges()).toBe(true);
    });

    it('moves to one new trip, also when the move is interrupted and repeated', async () => {
      const setItem = jest.mocked(AsyncStorage.setItem);
      const writeItem = setItem.getMockImplementation();
      await setItem.withImplementation(
        (key, text) =>
          key.endsWith(TRIP_ID) ? Promise.reject(new Error('SQLITE_FULL')) : writeItem(key, text),
        () => expect(getLogbook().moveOrphanedCatches(TRIP_ID)).rejects.toThrow('SQLITE_FULL'),
      );

      await getLogbook().moveOrphanedCatches(TRIP_ID);
      await getLogbook().refresh();

      expect(getLogbook().trips.filter(({ id }) => id !== TRIP_ID)).toMatchObject([
        { date: '2026-08-15', areaId: '17', guideStatus: 'draft' },
      ]);
      expect(listSpeciesIds(getLogbook().catches)).toEqual([...remainingSpeciesIds, 'coho']);
      expect(getLogbook().hasUnsyncedChanges()).toBe(false);
    });

    it('can be discarded', async () => {
      await getLogbook().discardOrphanedCatches(TRIP_ID);

      expect(getLogbook().conflictsByTripId).toEqual({});
    });
  },
);
