import type { PhotoSource } from '@/services/device/photoPicker';

/** A browser never denies a photo source. This session storage key lists them, as JSON. */
export const DENIED_PHOTO_SOURCES_KEY = 'preview.deniedPhotoSources';

export async function listPreviewDeniedPhotoSources(): Promise<PhotoSource[]> {
  return JSON.parse(sessionStorage.getItem(DENIED_PHOTO_SOURCES_KEY) ?? '[]');
}
