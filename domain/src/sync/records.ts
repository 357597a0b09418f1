import type { IsoInstant } from '../common';
import type { CatchVersion, RecordVersion, SyncRecord } from './schemas';
import { getSharedAt, getUpdatedAtMs, hasSameContent, isLive, isSameVersion } from './versions';

export function createSyncedRecord<Version>(
  current: Version,
  otherVersions: Version[] = [],
): SyncRecord<Version> {
  return { current, isPending: false, baseVersions: [], otherVersions };
}

/** Returns the versions that the user can see or restore. */
export function listVersions<Version>(record: SyncRecord<Version>): Version[] {
  return [record.current, ...record.otherVersions];
}

/**
 * Makes `version` the pending version of `record`. Even when the phone's clock is behind, its
 * `updatedAt` is later than the previous version's, and later than `sharedAt`.
 */
export function editRecord<Version extends RecordVersion>(
  record: SyncRecord<Version> | undefined,
  version: Version,
): SyncRecord<Version> {
  const lowerBoundsMs = [record?.current.updatedAt, getSharedAt(version)]
    .filter((instant) => instant !== undefined)
    .map((instant) => Date.parse(instant) + 1);
  const updatedAt = new Date(Math.max(getUpdatedAtMs(version), ...lowerBoundsMs)).toISOString();
  return {
    current: { ...version, updatedAt },
    isPending: true,
    baseVersions: record ? [...record.baseVersions, record.current] : [],
    otherVersions: record?.otherVersions ?? [],
  };
}

/** Replaces the catch with a tombstone and drops its other versions. */
export function deleteCatchRecord(
  record: SyncRecord<CatchVersion>,
  deletedAt: IsoInstant,
): SyncRecord<CatchVersion> {
  const { id, tripId } = record.current;
  const tombstone = { id, tripId, updatedAt: deletedAt, deletedAt };
  return {
    ...(isLive(record.current) ? editRecord(record, tombstone) : record),
    otherVersions: [],
  };
}

/** Makes `serverVersion` current, and keeps a pending version that differs as a conflict. */
export function acceptServerVersion<Version extends RecordVersion>(
  { current, isPending, otherVersions }: SyncRecord<Version>,
  serverVersion: Version,
): SyncRecord<Version> {
  const isConflict = isPending && !hasSameContent(current, serverVersion);
  return createSyncedRecord(
    serverVersion,
    isConflict ? [...otherVersions, current] : otherVersions,
  );
}

/** When both sides changed, the newer `updatedAt` wins; the server wins a tie. */
export function mergeRecord<Version extends RecordVersion>(
  record: SyncRecord<Version> | undefined,
  serverVersion: Version,
): SyncRecord<Version> {
  // A record without base versions is synced or was created here, so the server's derives from it.
  if (!record || record.baseVersions.length === 0) {
    return createSyncedRecord(serverVersion, record?.otherVersions);
  }
  const { current, baseVersions, otherVersions } = record;
  if (baseVersions.some((version) => isSameVersion(version, serverVersion))) return record;
  if (
    getUpdatedAtMs(serverVersion) >= getUpdatedAtMs(current) ||
    hasSameContent(current, serverVersion)
  ) {
    return acceptServerVersion(record, serverVersion);
  }
  return {
    ...record,
    baseVersions: [...baseVersions, serverVersion],
    otherVersions: [...otherVersions, serverVersion],
  };
}
