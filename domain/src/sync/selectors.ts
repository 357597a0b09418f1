import type { Catch, Trip } from '../logbook';
import { hasConflicts } from './conflicts';
import { findLiveTrip, isTripSubmitted } from './entries';
import { isPushNeeded } from './push';
import type { TripEntry } from './schemas';
import { isLive } from './versions';

function getSyncState(entry: TripEntry): Trip['syncState'] {
  if (hasConflicts(entry)) return 'conflict';
  return isPushNeeded(entry) ? 'local' : 'synced';
}

/** Returns the trip as the app shows it, or `undefined` when it is deleted or not yet pulled. */
export function selectTrip(entry: TripEntry): Trip | undefined {
  const trip = findLiveTrip(entry);
  if (!trip) return undefined;
  const guideStatus = entry.hasSubmitFailed && !isTripSubmitted(trip) ? 'failed' : trip.guideStatus;
  return { ...trip, guideStatus, syncState: getSyncState(entry) };
}

/** `time` has whole minutes and a pull does not keep the order of entry, so `updatedAt` breaks ties. */
function compareCatchesNewestFirst(first: Catch, second: Catch): number {
  return (
    Date.parse(second.time) - Date.parse(first.time) ||
    Date.parse(second.updatedAt) - Date.parse(first.updatedAt)
  );
}

/** Returns the undeleted catches, newest first, or `undefined` when the trip is not shown. */
export function selectCatches(entry: TripEntry): Catch[] | undefined {
  if (!findLiveTrip(entry)) return undefined;
  return entry.catches
    .map((record) => record.current)
    .filter(isLive)
    .reverse()
    .sort(compareCatchesNewestFirst);
}

/** Returns true when erasing `entry` would lose something that the server does not hold. */
export function hasLocalChanges(entry: TripEntry): boolean {
  return (
    getSyncState(entry) !== 'synced' ||
    Object.values(entry.photoTaskByKey).some((task) => task !== 'evict')
  );
}
