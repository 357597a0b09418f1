import type { IsoDate } from '../common';
import type { TripDocument } from './schemas';

/** A trip is one date, so one without an `endTime` is no longer under way after midnight. */
export function isTripUnderWay(trip: TripDocument, today: IsoDate): boolean {
  return trip.endTime === undefined && trip.date === today;
}
