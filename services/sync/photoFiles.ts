import { listReferencedPhotoKeys } from '@saltchuck/domain';

import { getMediaKey } from '../backend/mediaStore';
import { sendRequest, type SyncContext } from './syncContext';

export function getPhotoFileKey(photoKey: string): string {
  return `photos/${photoKey}`;
}

export function isPhotoReferenced({ repository }: SyncContext, photoKey: string): boolean {
  return repository
    .listEntries()
    .some((entry) => listReferencedPhotoKeys(entry).includes(photoKey));
}

export async function importPhoto(
  { files, createId }: SyncContext,
  sourceUri: string,
): Promise<string> {
  const photoKey = `${createId()}.jpg`;
  await files.importFile(getPhotoFileKey(photoKey), sourceUri);
  return photoKey;
}

/** Deletes the phone's copy of a photo, unless a stored catch refers to it. */
export async function discardPhoto(context: SyncContext, photoKey: string): Promise<void> {
  if (!isPhotoReferenced(context, photoKey))
    await context.files.deleteFile(getPhotoFileKey(photoKey));
}

/** Returns the URI of the downloaded file, or `undefined` when the photo does not exist. */
export async function downloadPhoto(
  context: SyncContext,
  photoKey: string,
): Promise<string | undefined> {
  const { userId, files, mediaStore, signal } = context;
  const bytes = await sendRequest(signal, () => mediaStore.get(getMediaKey(userId, photoKey)));
  // The catch can be deleted during the download.
  if (!bytes || !isPhotoReferenced(context, photoKey)) return undefined;
  return files.writeBytes(getPhotoFileKey(photoKey), bytes);
}
