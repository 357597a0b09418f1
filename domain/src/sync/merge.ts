import { findCatchRecord, isTripSubmitted, setCatchRecord, setTripRecord } from './entries';
import { detachCatch } from './orphans';
import { acceptServerVersion, editRecord, listVersions, mergeRecord } from './records';
import type { CatchVersion, SyncRecord, TripEntry, TripVersion, VersionSet } from './schemas';
import { getPhotoKey, getSharedAt, isLive, setSharedAt } from './versions';

function mergeTrip(entry: TripEntry, serverVersion: TripVersion): TripEntry {
  const record =
    entry.trip && isTripSubmitted(serverVersion)
      ? acceptServerVersion(entry.trip, serverVersion)
      : mergeRecord(entry.trip, serverVersion);
  return setTripRecord(entry, record);
}

/** The security rules refuse a catch whose `sharedAt` differs from the server's. */
function adoptSharedAt(
  record: SyncRecord<CatchVersion>,
  serverVersion: CatchVersion,
): SyncRecord<CatchVersion> {
  const { current } = record;
  const sharedAt = getSharedAt(serverVersion);
  if (!isLive(current) || !current.enhanced || current.enhanced.sharedAt === sharedAt)
    return record;
  return editRecord(record, setSharedAt(current, sharedAt));
}

/** A photo that is not uploaded is an unsynced change, so dropping it is a conflict. */
function retainUnsentPhoto(
  entry: TripEntry,
  mergedRecord: SyncRecord<CatchVersion>,
): SyncRecord<CatchVersion> {
  const localVersion = findCatchRecord(entry, mergedRecord.current.id)?.current;
  const photoKey = localVersion && getPhotoKey(localVersion);
  if (!photoKey || entry.photoTaskByKey[photoKey] !== 'upload') return mergedRecord;
  if (listVersions(mergedRecord).map(getPhotoKey).includes(photoKey)) return mergedRecord;
  return { ...mergedRecord, otherVersions: [...mergedRecord.otherVersions, localVersion] };
}

function mergeCatch(entry: TripEntry, serverVersion: CatchVersion): TripEntry {
  const record = mergeRecord(findCatchRecord(entry, serverVersion.id), serverVersion);
  return setCatchRecord(entry, retainUnsentPhoto(entry, adoptSharedAt(record, serverVersion)));
}

/**
 * When a trip's deletion conflicts with an edit, restores the catches that were deleted with it.
 * Otherwise the trip that the user keeps or restores would be empty.
 */
function undoCascadingDeletion(entry: TripEntry, previousEntry: TripEntry): TripEntry {
  const tripVersions = entry.trip ? listVersions(entry.trip) : [];
  if (!tripVersions.some(isLive)) return entry;
  return entry.catches
    .filter(
      ({ current }) =>
        !isLive(current) && tripVersions.some(({ deletedAt }) => deletedAt === current.deletedAt),
    )
    .flatMap((record) => {
      const previousRecord = findCatchRecord(previousEntry, record.current.id);
      const history = previousRecord
        ? [...previousRecord.baseVersions, previousRecord.current]
        : [];
      const liveVersion = history.filter(isLive).at(-1);
      if (!liveVersion) return [];
      const otherVersions = record.otherVersions.filter((version) => version !== liveVersion);
      return [{ ...editRecord(record, liveVersion), otherVersions }];
    })
    .reduce(setCatchRecord, entry);
}

/** A synced catch stays, because its tombstone may be on a page that is not yet pulled. */
function detachUnsyncedCatches(entry: TripEntry): TripEntry {
  return entry.catches
    .filter(({ isPending, otherVersions }) => isPending || otherVersions.length > 0)
    .reduce(detachCatch, entry);
}

/** Merges versions that were read from the server. Merging them again changes nothing. */
export function mergeServerVersions(entry: TripEntry, { trip, catches }: VersionSet): TripEntry {
  const mergedEntry = catches.reduce(mergeCatch, trip ? mergeTrip(entry, trip) : entry);
  const restoredEntry = undoCascadingDeletion(mergedEntry, entry);
  return restoredEntry.deletedTrip ? detachUnsyncedCatches(restoredEntry) : restoredEntry;
}
