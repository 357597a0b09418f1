import {
  completePhotoTask,
  isPushNeeded,
  listQueuedPhotoKeys,
  listUploadablePhotoKeys,
  type PhotoTask,
  type TripEntry,
} from '@saltchuck/domain';
import { limitAsync } from 'es-toolkit/promise';

import { getMediaKey } from '../backend/mediaStore';
import { discardPhoto, getPhotoFileKey, isPhotoReferenced } from './photoFiles';
import { sendRequest, type SyncContext } from './syncContext';

export type PhotoUploadStatus = 'queued' | 'uploading' | 'failed';
export type PhotoStatusListener = (photoKey: string, status: PhotoUploadStatus) => void;

/** Each method tries all of its tasks, then rejects if one failed. A failed task stays queued. */
interface PhotoQueue {
  deleteLocalPhotos(): Promise<void>;
  deleteRemotePhotos(): Promise<void>;
  uploadPhotos(): Promise<void>;
}

/** Until the trip is pushed, the server's version of a catch can still refer to the photo. */
function listDeletablePhotoKeys(entry: TripEntry): string[] {
  return isPushNeeded(entry) ? [] : listQueuedPhotoKeys(entry, 'delete');
}

export function createPhotoQueue(
  context: SyncContext,
  onStatusChange: PhotoStatusListener,
): PhotoQueue {
  const { userId, repository, files, mediaStore, signal } = context;

  // One at a time, so that the deletion of a photo cannot complete before its upload.
  const sendMediaRequest = limitAsync(
    (request: () => Promise<void>) => sendRequest(signal, request),
    1,
  );

  async function uploadPhoto(photoKey: string): Promise<void> {
    onStatusChange(photoKey, 'uploading');
    try {
      const bytes = await files.readBytes(getPhotoFileKey(photoKey));
      // A restored catch can refer to a photo that only the server holds.
      if (bytes) await sendMediaRequest(() => mediaStore.put(getMediaKey(userId, photoKey), bytes));
    } catch (error) {
      onStatusChange(photoKey, 'failed');
      throw error;
    }
  }

  async function deletePhoto(photoKey: string): Promise<void> {
    if (isPhotoReferenced(context, photoKey)) return;
    await files.deleteFile(getPhotoFileKey(photoKey));
    await sendMediaRequest(() => mediaStore.delete(getMediaKey(userId, photoKey)));
  }

  async function runTasks(
    task: PhotoTask,
    listPhotoKeys: (entry: TripEntry) => string[],
    runTask: (photoKey: string) => Promise<void>,
  ): Promise<void> {
    const errors: unknown[] = [];
    for (const { tripId } of repository.listEntries()) {
      for (const photoKey of listPhotoKeys(repository.getEntry(tripId))) {
        try {
          await runTask(photoKey);
          await repository.updateEntry(tripId, (entry) => completePhotoTask(entry, photoKey, task));
        } catch (error) {
          errors.push(error);
        }
      }
    }
    if (errors.length > 0) {
      throw new Error(`${errors.length} photo tasks of type "${task}" failed`, {
        cause: errors[0],
      });
    }
  }

  return {
    // The file of a `delete` task goes at once too; that task stays queued for the server.
    deleteLocalPhotos: () =>
      runTasks(
        'evict',
        (entry) => [
          ...listQueuedPhotoKeys(entry, 'evict'),
          ...listQueuedPhotoKeys(entry, 'delete'),
        ],
        (photoKey) => discardPhoto(context, photoKey),
      ),
    deleteRemotePhotos: () => runTasks('delete', listDeletablePhotoKeys, deletePhoto),
    uploadPhotos: () => runTasks('upload', listUploadablePhotoKeys, uploadPhoto),
  };
}
