import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildCatch, buildTrip, buildUuid } from '@saltchuck/domain/testing';

import { launchLogbook } from '@/tests/support/launchLogbook';

import {
  deleteTripOnServer,
  LATER,
  launchSeededLogbook,
  listSpeciesIds,
  TRIP_ID,
  writeToServer,
} from './testing/serverLogbook';

let getLogbook;
let reconnectNetwork;

beforeEach(async () => {
  ({ getLogbook, reconnectNetwork } = await launchSeededLogbook());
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
      await getLogbook().saveCatch(buildCatch({ id: buildUuid(1002), speciesId: 'coho' }));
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
      expect(await hasUnsyncedChanges()).toBe(true);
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
      expect(await getLogbook().hasUnsyncedChanges()).toBe(false);
    });

    it('can be discarded', async () => {
      await getLogbook().discardOrphanedCatches(TRIP_ID);

      expect(getLogbook().conflictsByTripId).toEqual({});
    });
  },
);
