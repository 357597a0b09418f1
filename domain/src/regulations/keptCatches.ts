import { sumBy } from 'es-toolkit/math';

import type { IsoDate } from '../common';
import type { Catch, FishingLocation, Trip } from '../logbook';
import { getCatchLocation } from '../logbook/catches';

export interface KeptCatch {
  catchRecord: Catch;
  trip: Trip;
  location: FishingLocation;
}

interface KeptCatchQuery {
  trips: readonly Trip[];
  catches: readonly Catch[];
  userId: string;
  /** The inclusive range of trip dates. */
  start: IsoDate;
  end: IsoDate;
}

/** Returns the kept, undeleted catches of a user's undeleted trips, guided trips included. */
export function listKeptCatches({
  trips,
  catches,
  userId,
  start,
  end,
}: KeptCatchQuery): KeptCatch[] {
  const tripById = new Map(
    trips
      .filter((trip) => start <= trip.date && trip.date <= end)
      .filter((trip) => trip.userId === userId && !trip.deletedAt)
      .map((trip) => [trip.id, trip]),
  );
  const keptCatches: KeptCatch[] = [];
  for (const catchRecord of catches) {
    const trip = tripById.get(catchRecord.tripId);
    if (trip && catchRecord.disposition === 'kept' && !catchRecord.deletedAt) {
      keptCatches.push({ catchRecord, trip, location: getCatchLocation(catchRecord, trip) });
    }
  }
  return keptCatches;
}

export function sumKeptCatches(keptCatches: KeptCatch[]): number {
  return sumBy(keptCatches, ({ catchRecord }) => catchRecord.count);
}
