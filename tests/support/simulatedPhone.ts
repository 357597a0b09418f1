import { findTripConflicts, selectCatches, selectTrip } from '@saltchuck/domain';
import { compact, sortBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';

import type { FileStore } from '@/services/device/fileStore';
import type { Services } from '@/services/services';
import { createValueStorage, type KeyValueDatabase } from '@/services/storage/valueStorage';
import { createWriteGate } from '@/services/storage/writeGate';
import { createLogbookEditor } from '@/services/sync/logbookEditor';
import type { SyncContext } from '@/services/sync/syncContext';
import { createSyncEngine } from '@/services/sync/syncEngine';
import { createTripRepository } from '@/services/sync/tripRepository';

interface PhoneOptions extends Pick<Services, 'logbookRemote' | 'mediaStore'> {
  userId: string;
  createId: () => string;
}

export function createMemoryDatabase(): KeyValueDatabase {
  const textByKey = new Map<string, string>();
  return {
    getAllKeys: async () => [...textByKey.keys()],
    getItem: async (key) => textByKey.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, textByKey.get(key) ?? null]),
    setItem: async (key, text) => void textByKey.set(key, text),
    multiRemove: async (keys) => keys.forEach((key) => textByKey.delete(key)),
  };
}

/** A file's URI is its key, and an imported file contains its source URI. */
export function createMemoryFileStore(): FileStore {
  const bytesByKey = new Map<string, Uint8Array>();
  const listKeys = (directoryKey: string) =>
    [...bytesByKey.keys()].filter((key) => key.startsWith(`${directoryKey}/`));

  async function writeBytes(key: string, bytes: Uint8Array) {
    bytesByKey.set(key, bytes);
    return key;
  }

  return {
    getUri: async (key) => (bytesByKey.has(key) ? key : undefined),
    listFiles: async (key) =>
      listKeys(key).map((uri) => ({ name: uri.slice(key.length + 1), uri })),
    readBytes: async (key) => bytesByKey.get(key),
    writeBytes,
    importFile: (key, sourceUri) => writeBytes(key, new TextEncoder().encode(sourceUri)),
    deleteFile: async (key) => void bytesByKey.delete(key),
    deleteDirectory: async (key) => listKeys(key).forEach((fileKey) => bytesByKey.delete(fileKey)),
  };
}

async function launchLogbook(options: PhoneOptions, database: KeyValueDatabase, files: FileStore) {
  const gate = createWriteGate();
  const storage = createValueStorage(database, options.userId, gate);
  const repository = createTripRepository(storage, noop);
  const context: SyncContext = {
    ...options,
    remote: options.logbookRemote,
    repository,
    storage,
    files,
    signal: gate.signal,
    callFunction: (name) => Promise.reject(new Error(`Unexpected call of function ${name}`)),
    isSharingAllowed: () => false,
  };
  await repository.loadEntries();
  return {
    ...createLogbookEditor(context, noop),
    ...createSyncEngine(context, { onStatusChange: noop, onPhotoStatusChange: noop }),
    context,
    close: gate.close,
    listTrips: () => sortBy(compact(repository.listEntries().map(selectTrip)), ['id']),
    listCatches: () => sortBy(compact(repository.listEntries().flatMap(selectCatches)), ['id']),
    listConflicts: () => compact(repository.listEntries().map(findTripConflicts)),
  };
}

/** The logbook without React Native, on its own storage. It syncs only when a test calls it. */
export async function createSimulatedPhone(options: PhoneOptions) {
  const database = createMemoryDatabase();
  const files = createMemoryFileStore();
  const phone = await launchLogbook(options, database, files);
  return Object.assign(phone, {
    async restart() {
      await phone.close();
      Object.assign(phone, await launchLogbook(options, database, files));
    },
  });
}
