import { buildCatch, buildTrip } from '@saltchuck/domain/testing';

import { launchLogbook } from '@/tests/support/launchLogbook';
import { seedLogbook } from '@/tests/support/seedLogbook';

import {
  deleteTripOnServer,
  EARLIER,
  LATER,
  listSpeciesIds,
  NOW,
  readServerCatches,
  TRIP_ID,
  writeToServer,
} from './testing/serverLogbook';

let getLogbook;
let reconnectNetwork;

beforeEach(async () => {
  await seedLogbook([buildTrip()], [buildCatch({ speciesId: 'chinook', count: 1 })]);
  ({ getLogbook, reconnectNetwork } = await launchLogbook({ network: 'offline', now: NOW }));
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
