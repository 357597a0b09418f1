import { buildCatch, buildTrip } from '@saltchuck/domain/testing';

import {
  deleteTripOnServer,
  EARLIER,
  LATER,
  launchSeededLogbook,
  listSpeciesIds,
  NOW,
  readServerCatches,
  TRIP_ID,
  writeToServer,
} from './testing/serverLogbook';

let getLogbook;
let reconnectNetwork;

beforeEach(async () => {
  ({ getLogbook, reconnectNetwork } = await launchSeededLogbook());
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
