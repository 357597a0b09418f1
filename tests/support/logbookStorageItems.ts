import {
  createTripEntry,
  mergeServerVersions,
  tripDocumentSchema,
  type Catch,
  type TripDocument,
} from '@saltchuck/domain';
import { groupBy } from 'es-toolkit/array';

import { STORAGE_FORMAT_VERSION } from '@/services/storage/valueStorage';
import { TRIP_KEY_PREFIX } from '@/services/sync/tripRepository';

/** Returns the AsyncStorage keys and values that hold `trips` and `catches` as already synced. */
export function buildLogbookStorageItems(
  trips: TripDocument[],
  catches: Catch[] = [],
): [string, string][] {
  const catchesByTripId = groupBy(catches, (catchRecord) => catchRecord.tripId);
  return trips.map((trip) => {
    const value = mergeServerVersions(createTripEntry(trip.id), {
      trip: tripDocumentSchema.parse(trip),
      catches: catchesByTripId[trip.id] ?? [],
    });
    return [
      `users/${trip.userId}/${TRIP_KEY_PREFIX}${trip.id}`,
      JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value }),
    ];
  });
}
