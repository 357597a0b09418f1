import { isEqual } from 'es-toolkit/predicate';

import { memoizeByIdentity } from '../common/memoize';
import { isTripSubmitted, setCatchRecord } from './entries';
import { mergeServerVersions } from './merge';
import { addOrphans, detachCatch } from './orphans';
import { createSyncedRecord, listVersions } from './records';
import type { CatchVersion, SyncRecord, TripEntry, VersionSet } from './schemas';
import { hasSameContent, isLive } from './versions';

/** Returns the ids of the pending catches, and of those that outlived their trip's deletion. */
export const listCatchIdsToPush = memoizeByIdentity(({ catches, deletedTrip }: TripEntry) =>
  catches
    .filter(({ current, isPending }) => isPending || (deletedTrip && isLive(current)))
    .map(({ current }) => current.id),
);

export function isPushNeeded(entry: TripEntry): boolean {
  return entry.trip?.isPending === true || listCatchIdsToPush(entry).length > 0;
}

function selectCatchRecords(entry: TripEntry, catchIds: string[]): SyncRecord<CatchVersion>[] {
  return entry.catches.filter(({ current }) => catchIds.includes(current.id));
}

/** Resets a catch of a submitted trip to what was reported, and keeps local versions as orphans. */
function revertCatch(
  entry: TripEntry,
  record: SyncRecord<CatchVersion>,
  serverVersions: VersionSet,
): TripEntry {
  const serverVersion = serverVersions.catches.find(({ id }) => id === record.current.id);
  if (!serverVersion) {
    const catches = entry.catches.filter((candidate) => candidate !== record);
    return addOrphans({ ...entry, catches }, listVersions(record));
  }
  const localVersions = listVersions(record).filter(
    (version) => !hasSameContent(version, serverVersion),
  );
  return addOrphans(setCatchRecord(entry, createSyncedRecord(serverVersion)), localVersions);
}

/**
 * Merges the result of a transaction on the trip and `catchIds`. Unlike a pulled page, it is a
 * consistent snapshot, so it settles which catches a deleted or submitted trip leaves as orphans.
 */
export function mergePushResult(
  entry: TripEntry,
  catchIds: string[],
  serverVersions: VersionSet,
): TripEntry {
  const mergedEntry = mergeServerVersions(entry, serverVersions);
  const records = selectCatchRecords(mergedEntry, catchIds);
  if (mergedEntry.deletedTrip) return records.reduce(detachCatch, mergedEntry);
  if (!isTripSubmitted(serverVersions.trip)) return mergedEntry;
  return records
    .filter((record) => record.isPending)
    .reduce((result, record) => revertCatch(result, record, serverVersions), mergedEntry);
}

/**
 * Returns what a transaction writes after reading `serverVersions`. If they change `entry`, it
 * writes nothing: the phone stores them first, so a lost response cannot lose a replaced version.
 */
export function selectWrites(
  entry: TripEntry,
  catchIds: string[],
  serverVersions: VersionSet,
): VersionSet {
  if (!isEqual(mergePushResult(entry, catchIds, serverVersions), entry)) return { catches: [] };
  return {
    trip: entry.trip?.isPending ? entry.trip.current : undefined,
    catches: selectCatchRecords(entry, catchIds)
      .filter((record) => record.isPending)
      .map((record) => record.current),
  };
}
