import { createTripEntry, tripEntrySchema, type TripEntry } from '@saltchuck/domain';
import { isEqual } from 'es-toolkit/predicate';
import { limitAsync } from 'es-toolkit/promise';
import { z } from 'zod';

import type { ValueStorage } from '../storage/valueStorage';

export const TRIP_KEY_PREFIX = 'trips/';

type EntryUpdate = (entry: TripEntry) => TripEntry;

/** The stored trips, one key each. Updates run one at a time and show only once written. */
export interface TripRepository {
  loadEntries(): Promise<void>;
  listEntries(): TripEntry[];
  /** Returns an empty entry for an unknown `tripId`. */
  getEntry(tripId: string): TripEntry;
  updateEntry(tripId: string, update: EntryUpdate): Promise<void>;
  updateEntries(tripIds: string[], update: EntryUpdate): Promise<void>;
  /** Returns one trip id for each value that was set aside as unreadable. */
  listUnreadableTripIds(): string[];
}

export function createTripRepository(
  storage: ValueStorage,
  onEntriesChange: (changedEntries: TripEntry[]) => void,
): TripRepository {
  let entryByTripId = new Map<string, TripEntry>();
  let unreadableTripIds: string[] = [];

  const listEntries = (): TripEntry[] => [...entryByTripId.values()];
  const getEntry = (tripId: string): TripEntry =>
    entryByTripId.get(tripId) ?? createTripEntry(tripId);

  const updateEntries = limitAsync(async (tripIds: string[], update: EntryUpdate) => {
    const changedEntries: TripEntry[] = [];
    try {
      for (const tripId of tripIds) {
        const entry = update(getEntry(tripId));
        if (isEqual(entry, getEntry(tripId))) continue;
        await storage.writeValue(TRIP_KEY_PREFIX + tripId, entry);
        entryByTripId.set(tripId, entry);
        changedEntries.push(entry);
      }
    } finally {
      if (changedEntries.length > 0) onEntriesChange(changedEntries);
    }
  }, 1);

  return {
    async loadEntries() {
      // Compiling halves the validation time of a long log.
      entryByTripId = await storage.readValues(TRIP_KEY_PREFIX, z.compile(tripEntrySchema));
      unreadableTripIds = (await storage.listUnreadableKeys())
        .filter((key) => key.startsWith(TRIP_KEY_PREFIX))
        .map((key) => key.slice(TRIP_KEY_PREFIX.length));
      onEntriesChange(listEntries());
    },
    listEntries,
    getEntry,
    updateEntry: (tripId, update) => updateEntries([tripId], update),
    updateEntries,
    listUnreadableTripIds: () => unreadableTripIds,
  };
}
