import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileStore } from '../device/fileStore';
import { createValueStorage, eraseValueStorage, type ValueStorage } from './valueStorage';
import { createWriteGate } from './writeGate';

/** The values and files of one owner: the device, or one account. */
export interface StorageScope {
  storage: ValueStorage;
  files: FileStore;
  /** Aborted when the scope closes, after which every write rejects. */
  signal: AbortSignal;
  close(): Promise<void>;
  /** Closes the scope and removes all of its values and files. */
  erase(): Promise<void>;
}

export function openStorageScope(scopeName: string, fileStore: FileStore): StorageScope {
  const gate = createWriteGate();
  const getFullKey = (key: string): string => `${scopeName}/${key}`;

  return {
    storage: createValueStorage(AsyncStorage, scopeName, gate),
    files: {
      getUri: (key) => fileStore.getUri(getFullKey(key)),
      listFiles: (key) => fileStore.listFiles(getFullKey(key)),
      readBytes: (key) => fileStore.readBytes(getFullKey(key)),
      writeBytes: (key, bytes) => gate.runWrite(() => fileStore.writeBytes(getFullKey(key), bytes)),
      importFile: (key, uri) => gate.runWrite(() => fileStore.importFile(getFullKey(key), uri)),
      deleteFile: (key) => gate.runWrite(() => fileStore.deleteFile(getFullKey(key))),
      deleteDirectory: (key) => gate.runWrite(() => fileStore.deleteDirectory(getFullKey(key))),
    },
    signal: gate.signal,
    close: gate.close,
    async erase() {
      await gate.close();
      await fileStore.deleteDirectory(scopeName);
      await eraseValueStorage(AsyncStorage, scopeName);
    },
  };
}
