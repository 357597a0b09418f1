import { difference } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import { listVersions } from './records';
import type { CatchVersion, PhotoTask, TripEntry } from './schemas';
import { getPhotoKey } from './versions';

export function listPhotoKeys(versions: CatchVersion[]): string[] {
  return versions.map(getPhotoKey).filter((photoKey) => photoKey !== undefined);
}

function listCurrentPhotoKeys(records: TripEntry['catches']): string[] {
  return listPhotoKeys(records.map((record) => record.current));
}

/** Includes the photos of orphans and of versions that the user can restore. */
export function listReferencedPhotoKeys(entry: TripEntry): string[] {
  return listPhotoKeys([...entry.catches.flatMap(listVersions), ...entry.orphanedCatches]);
}

export function listQueuedPhotoKeys({ photoTaskByKey }: TripEntry, task: PhotoTask): string[] {
  return Object.keys(photoTaskByKey).filter((photoKey) => photoTaskByKey[photoKey] === task);
}

/** A photo waits for its catch, so that another phone never sees it as unreferenced. */
export function listUploadablePhotoKeys(entry: TripEntry): string[] {
  return listQueuedPhotoKeys(entry, 'upload').filter((photoKey) =>
    entry.catches.some(({ current, isPending }) => !isPending && getPhotoKey(current) === photoKey),
  );
}

function queueTask(entry: TripEntry, photoKeys: string[], task: PhotoTask): TripEntry {
  const taskByKey = Object.fromEntries(photoKeys.map((photoKey) => [photoKey, task]));
  return { ...entry, photoTaskByKey: { ...entry.photoTaskByKey, ...taskByKey } };
}

function listDroppedPhotoKeys(previousEntry: TripEntry, entry: TripEntry): string[] {
  return difference(listReferencedPhotoKeys(previousEntry), listReferencedPhotoKeys(entry));
}

/** Queues the uploads and deletions that the user's change from `previousEntry` requires. */
export function queueEditPhotoTasks(previousEntry: TripEntry, entry: TripEntry): TripEntry {
  const addedKeys = difference(
    listCurrentPhotoKeys(entry.catches),
    listCurrentPhotoKeys(previousEntry.catches),
  );
  const droppedKeys = listDroppedPhotoKeys(previousEntry, entry);
  return queueTask(queueTask(entry, addedKeys, 'upload'), droppedKeys, 'delete');
}

/**
 * Queues the tasks that a merge requires. A dropped photo is only evicted, because the other phone
 * may hold it in a conflict. The photo of a catch that won over the server's version is uploaded
 * again, because the other phone may have deleted it.
 */
export function queueMergePhotoTasks(previousEntry: TripEntry, entry: TripEntry): TripEntry {
  const previousBaseVersions = new Set(
    previousEntry.catches.flatMap((record) => record.baseVersions),
  );
  const winningRecords = entry.catches.filter(({ current, baseVersions }) =>
    baseVersions.some(
      (version) =>
        !previousBaseVersions.has(version) && getPhotoKey(version) !== getPhotoKey(current),
    ),
  );
  const droppedKeys = listDroppedPhotoKeys(previousEntry, entry);
  return queueTask(
    queueTask(entry, listCurrentPhotoKeys(winningRecords), 'upload'),
    droppedKeys,
    'evict',
  );
}

/** Removes `task` from the queue, unless another task for `photoKey` has replaced it. */
export function completePhotoTask(entry: TripEntry, photoKey: string, task: PhotoTask): TripEntry {
  if (entry.photoTaskByKey[photoKey] !== task) return entry;
  return { ...entry, photoTaskByKey: omit(entry.photoTaskByKey, [photoKey]) };
}
