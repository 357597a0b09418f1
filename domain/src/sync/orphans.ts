import { groupBy, sortBy, uniqWith } from 'es-toolkit/array';

import type { IsoInstant } from '../common';
import type { Catch } from '../logbook';
import { applyTripEdit } from './edits';
import { createTripEntry, findCatchRecord, findLiveTrip, setCatchRecord } from './entries';
import { deleteCatchRecord, editRecord, listVersions } from './records';
import type { CatchVersion, SyncRecord, TripEntry } from './schemas';
import { getUpdatedAtMs, hasSameContent, isLive, setSharedAt } from './versions';

export function addOrphans(entry: TripEntry, versions: CatchVersion[]): TripEntry {
  const orphans = [...entry.orphanedCatches, ...versions.filter(isLive)];
  return { ...entry, orphanedCatches: uniqWith(orphans, hasSameContent) };
}

export function clearOrphans(entry: TripEntry): TripEntry {
  return { ...entry, orphanedCatches: [] };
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

/** Makes `orphans` pending catches of `entry`, each under the id that `mapCatchId` returns. */
export function attachOrphans(
  entry: TripEntry,
  orphans: Catch[],
  mapCatchId: (catchId: string) => string,
  now: IsoInstant,
): TripEntry {
  const records = groupOrphans(orphans).map(({ current, otherVersions }) => {
    const id = mapCatchId(current.id);
    const relocateVersion = (version: Catch): Catch =>
      setSharedAt({ ...version, id, tripId: entry.tripId }, undefined);
    const previousRecord = findCatchRecord(entry, id);
    const replacedVersions = previousRecord ? listVersions(previousRecord).filter(isLive) : [];
    return {
      ...editRecord(previousRecord, { ...relocateVersion(current), updatedAt: now }),
      otherVersions: [...replacedVersions, ...otherVersions]
        .filter((version) => !hasSameContent(version, current))
        .map(relocateVersion),
    };
  });
  return records.reduce(setCatchRecord, entry);
}

function getOrphanKey({ id, updatedAt }: Catch): string {
  return `${id}@${updatedAt}`;
}

export function removeMovedOrphans(entry: TripEntry, allEntries: TripEntry[]): TripEntry {
  const movedKeys = allEntries.flatMap(({ movedOrphanKeys = [] }) => movedOrphanKeys);
  const orphanedCatches = entry.orphanedCatches.filter(
    (orphan) => !movedKeys.includes(getOrphanKey(orphan)),
  );
  return { ...entry, orphanedCatches };
}

/**
 * Builds a copy of the trip of `sourceEntry` that holds its orphans. Orphans that an interrupted
 * move already put into one of `allEntries` are left out; returns `undefined` when none remain.
 */
export function buildTripForOrphans(
  sourceEntry: TripEntry,
  allEntries: TripEntry[],
  createId: () => string,
  now: IsoInstant,
): TripEntry | undefined {
  const orphans = removeMovedOrphans(sourceEntry, allEntries).orphanedCatches;
  const sourceTrip = findLiveTrip(sourceEntry) ?? sourceEntry.deletedTrip;
  if (!sourceTrip || orphans.length === 0) return undefined;

  const id = createId();
  const entry = applyTripEdit(createTripEntry(id), { ...sourceTrip, id }, sourceTrip.userId, now);
  return {
    ...attachOrphans(entry, orphans, () => createId(), now),
    movedOrphanKeys: orphans.map(getOrphanKey),
  };
}
