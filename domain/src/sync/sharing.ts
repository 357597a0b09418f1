import type { IsoInstant } from '../common';
import { memoizeByIdentity } from '../common/memoize';
import type { Catch, TripDocument } from '../logbook';
import { findCatchRecord, findLiveTrip, setCatchRecord } from './entries';
import type { TripEntry } from './schemas';
import { getUpdatedAtMs, isLive, isSameVersion, setSharedAt } from './versions';

/** A research record also holds the trip's date and area. */
function isSharingNeeded(version: Catch, trip: TripDocument): boolean {
  if (!version.enhanced) return false;
  const { sharedAt } = version.enhanced;
  const updatedAtMs = Math.max(getUpdatedAtMs(version), getUpdatedAtMs(trip));
  return sharedAt === undefined || Date.parse(sharedAt) < updatedAtMs;
}

/** Returns the synced catches whose research record is new or changed since it was last shared. */
export const listCatchesToShare = memoizeByIdentity((entry: TripEntry): Catch[] => {
  const trip = findLiveTrip(entry);
  if (!trip) return [];
  return entry.catches
    .filter((record) => !record.isPending)
    .map((record) => record.current)
    .filter(isLive)
    .filter((version) => isSharingNeeded(version, trip));
});

export function markCatchShared(
  entry: TripEntry,
  sharedVersion: Catch,
  sharedAt: IsoInstant,
): TripEntry {
  const record = findCatchRecord(entry, sharedVersion.id);
  if (!record || !isSameVersion(record.current, sharedVersion)) return entry;
  return setCatchRecord(entry, { ...record, current: setSharedAt(sharedVersion, sharedAt) });
}
