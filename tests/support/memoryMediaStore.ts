import type { MediaStore } from '@/services/backend/mediaStore';

interface MemoryMediaStore extends MediaStore {
  fileByKey: Map<string, Uint8Array>;
}

export function createMemoryMediaStore(): MemoryMediaStore {
  const fileByKey = new Map<string, Uint8Array>();
  return {
    fileByKey,
    put: async (key, file) => void fileByKey.set(key, file),
    get: async (key) => fileByKey.get(key),
    delete: async (key) => void fileByKey.delete(key),
  };
}
