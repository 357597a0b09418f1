import { del, delMany, entries, get, set } from 'idb-keyval';

import type { FileStore } from '@/services/device/fileStore';

async function listEntries(directoryKey: string): Promise<[string, Blob][]> {
  return (await entries<string, Blob>()).filter(([key]) => key.startsWith(`${directoryKey}/`));
}

async function writeBlob(key: string, blob: Blob): Promise<string> {
  await set(key, blob);
  return URL.createObjectURL(blob);
}

/** Keeps files in IndexedDB. */
export const browserFileStore: FileStore = {
  async getUri(key) {
    const blob = await get<Blob>(key);
    return blob && URL.createObjectURL(blob);
  },
  async listFiles(directoryKey) {
    return (await listEntries(directoryKey)).map(([key, blob]) => ({
      name: key.slice(directoryKey.length + 1),
      uri: URL.createObjectURL(blob),
    }));
  },
  async readBytes(key) {
    const blob = await get<Blob>(key);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },
  writeBytes: (key, bytes) => writeBlob(key, new Blob([new Uint8Array(bytes)])),
  importFile: async (key, sourceUri) => writeBlob(key, await (await fetch(sourceUri)).blob()),
  deleteFile: (key) => del(key),
  deleteDirectory: async (directoryKey) =>
    delMany((await listEntries(directoryKey)).map(([key]) => key)),
};
