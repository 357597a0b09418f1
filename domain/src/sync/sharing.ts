import type { IsoInstant } from '../common';
import { memoizeByIdentity } from '../common/memoize';
import type { Catch } from '../logbook';
import { findCatchRecord, findLiveTrip, setCatchRecord } from './entries';
import type { TripEntry } from './schemas';
import { getUpdatedAtMs, isLive, isSameVersion, setSharedAt } from './versions';

function isSharingNeeded(version: Catch): boolean {
  if (!version.enhanced) return false;
  const { sharedAt } = version.enhanced;
  return sharedAt === undefined || Date.parse(sharedAt) < getUpdatedAtMs(version);
}

/** Returns the synced catches whose enhanced data is new or changed since it was last shared. */
export const listCatchesToShare = memoizeByIdentity((entry: TripEntry): Catch[] => {
  if (!findLiveTrip(entry)) return [];
  return entry.catches
    .filter((record) => !record.isPending)
    .map((record) => record.current)
    .filter(isLive)
    .filter(isSharingNeeded);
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
