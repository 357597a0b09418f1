import { differenceWith } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import type { IsoInstant } from '../common';
import type { TripDocument } from '../logbook';
import { applyTripEdit } from './edits';
import { findLiveTrip, isTripSubmitted } from './entries';
import { addOrphans, attachOrphans } from './orphans';
import { listPhotoKeys } from './photoTasks';
import type { TripEntry } from './schemas';
import { selectCatches } from './selectors';
import { hasSameContent } from './versions';

/**
 * Returns the id of the moved copy of a trip or catch: `uuid` with its first field incremented.
 * Every phone derives the same id, so a move that is repeated on any of them creates one copy.
 */
export function deriveMovedId(uuid: string): string {
  const firstField = (Number.parseInt(uuid.slice(0, 8), 16) + 1) % 2 ** 32;
  return firstField.toString(16).padStart(8, '0') + uuid.slice(8);
}

/** Gives `target` a copy of `sourceTrip`, unless it has fields of its own. */
function copyTrip(sourceTrip: TripDocument, target: TripEntry, now: IsoInstant): TripEntry {
  const trip = { ...sourceTrip, id: target.tripId };
  if (!target.trip) return applyTripEdit(target, trip, trip.userId, now);
  if (findLiveTrip(target) ?? target.deletedTrip) return target;
  // This phone pulled only the tombstone.
  return { ...target, deletedTrip: { ...trip, clientLicenceNumbers: [] } };
}

/**
 * Copies the orphans of `source` to `target`, except those that `source` also shows as catches.
 * In a deleted or submitted `target`, the copies are orphans too.
 */
export function copyOrphans(source: TripEntry, target: TripEntry, now: IsoInstant): TripEntry {
  const { tripId } = target;
  const sourceTrip = findLiveTrip(source) ?? source.deletedTrip;
  const shownCatches = selectCatches(source) ?? [];
  const orphans = differenceWith(source.orphanedCatches, shownCatches, hasSameContent);
  if (!sourceTrip || orphans.length === 0) return target;

  const copies = orphans.map((orphan) => ({ ...orphan, id: deriveMovedId(orphan.id), tripId }));
  const photoTaskByKey = pick(source.photoTaskByKey, listPhotoKeys(orphans));
  const entry = {
    ...copyTrip(sourceTrip, target, now),
    photoTaskByKey: { ...target.photoTaskByKey, ...photoTaskByKey },
  };
  const isEditable = !entry.deletedTrip && !isTripSubmitted(entry.trip?.current);
  return isEditable ? attachOrphans(entry, copies, now) : addOrphans(entry, copies);
}
