import type { MediaStore } from '@/services/backend/mediaStore';
import type { FileStore } from '@/services/device/fileStore';

/** Keeps files in the device's storage scope, which outlives sign-out but not account deletion. */
export function createFakeMediaStore(fileStore: FileStore): MediaStore {
  const getFileKey = (key: string): string => `device/media/${key}`;
  return {
    async put(key, file) {
      await fileStore.writeBytes(getFileKey(key), file);
    },
    get: (key) => fileStore.readBytes(getFileKey(key)),
    delete: (key) => fileStore.deleteFile(getFileKey(key)),
  };
}
