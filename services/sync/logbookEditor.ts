import {
  applyCatchDeletion,
  applyCatchEdit,
  applyTripDeletion,
  applyTripEdit,
  clearOrphans,
  copyOrphans,
  deriveMovedId,
  findCatchRecord,
  getConflictTripId,
  keepCurrentVersion,
  queueEditPhotoTasks,
  removeOrphans,
  restoreOtherVersion,
  type CatchFields,
  type IsoInstant,
  type TripEntry,
  type TripFields,
  type VersionConflict,
} from '@saltchuck/domain';
import { limitAsync } from 'es-toolkit/promise';

import type { SyncContext } from './syncContext';

/**
 * The user's changes. Each resolves once it is stored on the phone. It rejects with `ZodError` for
 * invalid fields, `LogbookError` for a missing or submitted trip, or the storage's error.
 */
export interface LogbookEditor {
  saveTrip: (fields: TripFields) => Promise<void>;
  /** Creates the trip from `newTripFields` in the same write, unless it exists. */
  saveCatch: (fields: CatchFields, newTripFields?: TripFields) => Promise<void>;
  deleteTrip: (tripId: string) => Promise<void>;
  deleteCatch: (catchId: string) => Promise<void>;
  keepCurrentVersion: (conflict: VersionConflict) => Promise<void>;
  restoreOtherVersion: (conflict: VersionConflict) => Promise<void>;
  /** Moves the orphans of `tripId` to a new trip with the same date, area and times. */
  moveOrphanedCatches: (tripId: string) => Promise<void>;
  discardOrphanedCatches: (tripId: string) => Promise<void>;
}

export function createLogbookEditor(
  { userId, repository }: Pick<SyncContext, 'userId' | 'repository'>,
  onEdit: () => void,
): LogbookEditor {
  async function editEntry(
    tripId: string,
    edit: (entry: TripEntry, now: IsoInstant) => TripEntry,
  ): Promise<void> {
    await repository.updateEntry(tripId, (entry) =>
      queueEditPhotoTasks(entry, edit(entry, new Date().toISOString())),
    );
    onEdit();
  }

  function findTripId(catchId: string): string | undefined {
    return repository.listEntries().find((entry) => findCatchRecord(entry, catchId))?.tripId;
  }

  // The target is written first, so that an interruption between the writes loses nothing.
  async function moveOrphans(tripId: string): Promise<void> {
    const source = repository.getEntry(tripId);
    if (source.orphanedCatches.length === 0) return;
    const targetTripId = deriveMovedId(tripId);
    await editEntry(targetTripId, (target, now) => copyOrphans(source, target, now));
    await editEntry(tripId, (entry) => removeOrphans(entry, source.orphanedCatches));
    // The trip of an earlier move can itself be deleted or submitted.
    await moveOrphans(targetTripId);
  }

  return {
    saveTrip: (fields) =>
      editEntry(fields.id, (entry, now) => applyTripEdit(entry, fields, userId, now)),

    saveCatch: (fields, newTripFields) =>
      editEntry(fields.tripId, (entry, now) => {
        const expectedTripId = findTripId(fields.id) ?? newTripFields?.id ?? fields.tripId;
        if (fields.tripId !== expectedTripId) {
          throw new Error(
            `Catch ${fields.id} has tripId ${fields.tripId}; expected ${expectedTripId}`,
          );
        }
        const entryWithTrip =
          newTripFields && !entry.trip ? applyTripEdit(entry, newTripFields, userId, now) : entry;
        return applyCatchEdit(entryWithTrip, fields, now);
      }),

    deleteTrip: (tripId) => editEntry(tripId, applyTripDeletion),

    async deleteCatch(catchId) {
      const tripId = findTripId(catchId);
      if (tripId === undefined) throw new Error(`Catch ${catchId} does not exist`);
      await editEntry(tripId, (entry, now) => applyCatchDeletion(entry, catchId, now));
    },

    keepCurrentVersion: (conflict) =>
      editEntry(getConflictTripId(conflict), (entry) => keepCurrentVersion(entry, conflict)),

    restoreOtherVersion: (conflict) =>
      editEntry(getConflictTripId(conflict), (entry, now) =>
        restoreOtherVersion(entry, conflict, now),
      ),

    moveOrphanedCatches: limitAsync(moveOrphans, 1),
    discardOrphanedCatches: (tripId) => editEntry(tripId, clearOrphans),
  };
}
