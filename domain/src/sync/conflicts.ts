import type { IsoInstant } from '../common';
import type { Catch, TripDocument } from '../logbook';
import {
  findCatchRecord,
  findLiveTrip,
  getEditableTrip,
  isTripSubmitted,
  setCatchRecord,
  setTripRecord,
} from './entries';
import { LogbookError } from './LogbookError';
import { attachOrphans, clearOrphans, groupOrphans } from './orphans';
import { editRecord } from './records';
import { applyTripDeletion } from './edits';
import type { CatchVersion, RecordVersion, SyncRecord, TripEntry, TripVersion } from './schemas';
import { isLive, isSameVersion } from './versions';

/** `current` is the version in the log; `other` is the one that it replaced. */
export type VersionConflict =
  | { type: 'trip'; current: TripVersion; other: TripVersion }
  | { type: 'catch'; current: CatchVersion; other: CatchVersion };

export interface TripConflicts {
  /** For a deleted trip, its last known fields. */
  trip: TripDocument;
  /** No version of a submitted trip or of its catches can be restored. */
  tripStatus: 'editable' | 'deleted' | 'submitted';
  versionConflicts: VersionConflict[];
  orphanedCatches: Catch[];
}

function listVersionConflicts({ trip, catches }: TripEntry): VersionConflict[] {
  const tripConflicts = trip?.otherVersions.map((other) => ({
    type: 'trip' as const,
    current: trip.current,
    other,
  }));
  const catchConflicts = catches.flatMap(({ current, otherVersions }) =>
    otherVersions.map((other) => ({ type: 'catch' as const, current, other })),
  );
  return [...(tripConflicts ?? []), ...catchConflicts];
}

function getTripStatus(entry: TripEntry): TripConflicts['tripStatus'] {
  if (entry.deletedTrip) return 'deleted';
  return isTripSubmitted(entry.trip?.current) ? 'submitted' : 'editable';
}

export function hasConflicts({ trip, catches, orphanedCatches }: TripEntry): boolean {
  return (
    orphanedCatches.length > 0 ||
    [trip, ...catches].some((record) => record && record.otherVersions.length > 0)
  );
}

export function findTripConflicts(entry: TripEntry): TripConflicts | undefined {
  const trip = findLiveTrip(entry) ?? entry.deletedTrip;
  if (!trip || !hasConflicts(entry)) return undefined;
  return {
    trip,
    tripStatus: getTripStatus(entry),
    versionConflicts: listVersionConflicts(entry),
    orphanedCatches: groupOrphans(entry.orphanedCatches).map(({ current }) => current),
  };
}

export function getConflictTripId(conflict: VersionConflict): string {
  return conflict.type === 'trip' ? conflict.other.id : conflict.other.tripId;
}

function removeOtherVersion<Version extends RecordVersion>(
  record: SyncRecord<Version>,
  other: Version,
): SyncRecord<Version> {
  const otherVersions = record.otherVersions.filter((version) => !isSameVersion(version, other));
  return { ...record, otherVersions };
}

export function keepCurrentVersion(entry: TripEntry, { type, other }: VersionConflict): TripEntry {
  if (type === 'trip') {
    return entry.trip ? setTripRecord(entry, removeOtherVersion(entry.trip, other)) : entry;
  }
  return { ...entry, catches: entry.catches.map((record) => removeOtherVersion(record, other)) };
}

function restoreTripVersion(entry: TripEntry, version: TripVersion, now: IsoInstant): TripEntry {
  if (isTripSubmitted(entry.trip?.current)) throw new LogbookError(entry.tripId, 'tripSubmitted');
  if (!isLive(version)) return entry.deletedTrip ? entry : applyTripDeletion(entry, now);
  const record = editRecord(entry.trip, { ...version, updatedAt: now });
  const restoredEntry = clearOrphans(setTripRecord(entry, record));
  return attachOrphans(restoredEntry, entry.orphanedCatches, now);
}

function restoreCatchVersion(entry: TripEntry, version: CatchVersion, now: IsoInstant): TripEntry {
  getEditableTrip(entry);
  const record = findCatchRecord(entry, version.id);
  return setCatchRecord(entry, editRecord(record, { ...version, updatedAt: now }));
}

export function restoreOtherVersion(
  entry: TripEntry,
  conflict: VersionConflict,
  now: IsoInstant,
): TripEntry {
  const resolvedEntry = keepCurrentVersion(entry, conflict);
  return conflict.type === 'trip'
    ? restoreTripVersion(resolvedEntry, conflict.other, now)
    : restoreCatchVersion(resolvedEntry, conflict.other, now);
}
