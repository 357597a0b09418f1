import {
  findTripConflicts,
  listQueuedPhotoKeys,
  selectCatches,
  selectTrip,
  type Catch,
  type Trip,
  type TripConflicts,
  type TripEntry,
} from '@saltchuck/domain';
import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { PhotoUploadStatus } from '@/services/sync/photoQueue';
import type { TripRepository } from '@/services/sync/tripRepository';

/** What the screens read. A value that a change does not affect keeps its identity. */
export interface LogbookView {
  /** Undeleted, newest first. */
  trips: Trip[];
  /** The undeleted catches of `trips`, in the same order. */
  catches: Catch[];
  /** Newest first. Every trip of `trips` has a list. */
  catchesByTripId: Record<string, Catch[]>;
  /** Includes deleted trips, which `trips` omits. */
  conflictsByTripId: Record<string, TripConflicts>;
  /** Omits the photos that are uploaded. */
  photoStatusByKey: Record<string, PhotoUploadStatus>;
  /** Counts the trips that were set aside as unreadable and that no pull has restored. */
  unreadableTripCount: number;
}

export const EMPTY_LOGBOOK_VIEW: LogbookView = {
  trips: [],
  catches: [],
  catchesByTripId: {},
  conflictsByTripId: {},
  photoStatusByKey: {},
  unreadableTripCount: 0,
};

function reuseIfEqual<Value>(previousValue: Value | undefined, value: Value): Value {
  return previousValue !== undefined && isEqual(previousValue, value) ? previousValue : value;
}

/** Compares by identity, which is enough for items that keep theirs and is far cheaper. */
function reuseIfSameItems<Item>(previousItems: Item[], items: Item[]): Item[] {
  const isSame =
    previousItems.length === items.length &&
    items.every((item, index) => item === previousItems[index]);
  return isSame ? previousItems : items;
}

function compareTripsNewestFirst(first: Trip, second: Trip): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  if (first.startTime !== second.startTime) return first.startTime < second.startTime ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

function updateTrips(trips: Trip[], changedEntries: TripEntry[]): Trip[] {
  const tripById = new Map(trips.map((trip) => [trip.id, trip]));
  for (const entry of changedEntries) {
    const trip = selectTrip(entry);
    if (trip) tripById.set(trip.id, reuseIfEqual(tripById.get(trip.id), trip));
    else tripById.delete(entry.tripId);
  }
  return reuseIfSameItems(trips, [...tripById.values()].sort(compareTripsNewestFirst));
}

function updateIndex<Value>(
  valueByTripId: Record<string, Value>,
  changedEntries: TripEntry[],
  selectValue: (entry: TripEntry) => Value | undefined,
): Record<string, Value> {
  const changes = changedEntries
    .map((entry) => ({ tripId: entry.tripId, value: selectValue(entry) }))
    .filter(({ tripId, value }) => !isEqual(valueByTripId[tripId], value));
  if (changes.length === 0) return valueByTripId;

  // With a thousand keys, a spread takes about 20 times as long.
  const updatedIndex: Record<string, Value> = Object.assign(Object.create(null), valueByTripId);
  for (const { tripId, value } of changes) {
    if (value === undefined) delete updatedIndex[tripId];
    else updatedIndex[tripId] = value;
  }
  return updatedIndex;
}

function updatePhotoStatuses(
  statusByKey: LogbookView['photoStatusByKey'],
  entries: TripEntry[],
): LogbookView['photoStatusByKey'] {
  const statuses = entries
    .flatMap((entry) => listQueuedPhotoKeys(entry, 'upload'))
    .map((photoKey) => [photoKey, statusByKey[photoKey] ?? 'queued'] as const);
  return reuseIfEqual(statusByKey, Object.fromEntries(statuses));
}

function countUnreadableTrips(repository: TripRepository): number {
  return uniq(repository.listUnreadableTripIds()).filter(
    (tripId) => !repository.getEntry(tripId).trip,
  ).length;
}

export function updateLogbookView(
  view: LogbookView,
  changedEntries: TripEntry[],
  repository: TripRepository,
): LogbookView {
  const trips = updateTrips(view.trips, changedEntries);
  const catchesByTripId = updateIndex(view.catchesByTripId, changedEntries, selectCatches);
  const catches = trips.flatMap((trip) => catchesByTripId[trip.id] ?? []);
  return {
    trips,
    catches: reuseIfSameItems(view.catches, catches),
    catchesByTripId,
    conflictsByTripId: updateIndex(view.conflictsByTripId, changedEntries, findTripConflicts),
    photoStatusByKey: updatePhotoStatuses(view.photoStatusByKey, repository.listEntries()),
    unreadableTripCount: countUnreadableTrips(repository),
  };
}
