import type { TripDocument } from '../logbook';
import { LogbookError } from './LogbookError';
import type { CatchVersion, SyncRecord, TripEntry, TripVersion } from './schemas';
import { isLive } from './versions';

export function createTripEntry(tripId: string): TripEntry {
  return { tripId, catches: [], orphanedCatches: [], photoTaskByKey: {} };
}

export function findLiveTrip({ trip }: TripEntry): TripDocument | undefined {
  return trip && isLive(trip.current) ? trip.current : undefined;
}

export function isTripSubmitted(version: TripVersion | undefined): boolean {
  return version !== undefined && isLive(version) && version.guideStatus === 'submitted';
}

/** Throws `LogbookError` when the trip is absent, deleted or submitted. */
export function getEditableTrip(entry: TripEntry): TripDocument {
  const trip = findLiveTrip(entry);
  if (!trip) throw new LogbookError(entry.tripId, 'tripNotFound');
  if (isTripSubmitted(trip)) throw new LogbookError(entry.tripId, 'tripSubmitted');
  return trip;
}

export function setTripRecord(entry: TripEntry, trip: SyncRecord<TripVersion>): TripEntry {
  const { deletedTrip, ...otherFields } = entry;
  const lastLiveTrip = findLiveTrip(entry) ?? deletedTrip;
  if (isLive(trip.current) || !lastLiveTrip) return { ...otherFields, trip };
  return { ...otherFields, trip, deletedTrip: { ...lastLiveTrip, clientLicenceNumbers: [] } };
}

export function findCatchRecord(
  entry: TripEntry,
  catchId: string,
): SyncRecord<CatchVersion> | undefined {
  return entry.catches.find((record) => record.current.id === catchId);
}

export function setCatchRecord(entry: TripEntry, record: SyncRecord<CatchVersion>): TripEntry {
  const previousRecord = findCatchRecord(entry, record.current.id);
  const catches = previousRecord
    ? entry.catches.map((candidate) => (candidate === previousRecord ? record : candidate))
    : [...entry.catches, record];
  return { ...entry, catches };
}
