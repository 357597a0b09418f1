import { difference, groupBy, sortBy, uniqWith } from 'es-toolkit/array';

import type { IsoInstant } from '../common';
import type { Catch } from '../logbook';
import { findCatchRecord, setCatchRecord } from './entries';
import { createSyncedRecord, deleteCatchRecord, editRecord, listVersions } from './records';
import type { CatchVersion, SyncRecord, TripEntry } from './schemas';
import { getUpdatedAtMs, hasSameContent, isLive, setSharedAt } from './versions';

export function addOrphans(entry: TripEntry, versions: CatchVersion[]): TripEntry {
  const orphans = [...entry.orphanedCatches, ...versions.filter(isLive)];
  return { ...entry, orphanedCatches: uniqWith(orphans, hasSameContent) };
}

export function clearOrphans(entry: TripEntry): TripEntry {
  return { ...entry, orphanedCatches: [] };
}

export function removeOrphans(entry: TripEntry, orphans: Catch[]): TripEntry {
  return { ...entry, orphanedCatches: difference(entry.orphanedCatches, orphans) };
}

/** Deletes a catch of a deleted trip, and keeps its live versions as orphans. */
export function detachCatch(entry: TripEntry, record: SyncRecord<CatchVersion>): TripEntry {
  const deletedRecord = deleteCatchRecord(record, record.current.updatedAt);
  return addOrphans(setCatchRecord(entry, deletedRecord), listVersions(record));
}

/** Groups `orphans` by catch. The newest version of each is `current`. */
export function groupOrphans(orphans: Catch[]): { current: Catch; otherVersions: Catch[] }[] {
  const sortedOrphans = sortBy(orphans, [(orphan) => -getUpdatedAtMs(orphan)]);
  return Object.values(groupBy(sortedOrphans, (orphan) => orphan.id)).flatMap(
    ([current, ...otherVersions]) => (current ? [{ current, otherVersions }] : []),
  );
}

/** Makes `orphans`, whose `tripId` is that of `entry`, its pending catches. */
export function attachOrphans(entry: TripEntry, orphans: Catch[], now: IsoInstant): TripEntry {
  const unsharedOrphans = orphans.map((orphan) => setSharedAt(orphan, undefined));
  const records = groupOrphans(unsharedOrphans).map(({ current, otherVersions }) => {
    // Another phone can create the same id. A base version makes the merge detect that conflict.
    const record = findCatchRecord(entry, current.id) ?? createSyncedRecord<CatchVersion>(current);
    return {
      ...editRecord(record, { ...current, updatedAt: now }),
      otherVersions: [...listVersions(record).filter(isLive), ...otherVersions].filter(
        (version) => !hasSameContent(version, current),
      ),
    };
  });
  return records.reduce(setCatchRecord, entry);
}
