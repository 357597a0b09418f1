import { hasLocalChanges } from '@saltchuck/domain';
import { debounce, noop, once } from 'es-toolkit/function';
import { limitAsync } from 'es-toolkit/promise';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { createLogbookEditor, type LogbookEditor } from '@/services/sync/logbookEditor';
import {
  discardPhoto,
  downloadPhoto,
  getPhotoFileKey,
  importPhoto,
} from '@/services/sync/photoFiles';
import type { SyncContext } from '@/services/sync/syncContext';
import { createSyncEngine, type SyncStatus } from '@/services/sync/syncEngine';
import { createTripRepository } from '@/services/sync/tripRepository';

import type { AccountState } from './accountStore';
import { deduplicateCalls } from './deduplicateCalls';
import { EMPTY_LOGBOOK_VIEW, updateLogbookView, type LogbookView } from './logbookView';
import type { StoreContext } from './storeContext';

const MAX_CONCURRENT_PHOTO_DOWNLOADS = 2;
/** Lets the editor close before the sync of its change takes the JavaScript thread. */
export const SYNC_DELAY_MS = 300;

export interface LogbookState extends LogbookView, LogbookEditor {
  syncStatus: SyncStatus;
  /** Reads the stored trips once. It is not named `load`, because launch does not wait for it. */
  loadRecords: () => Promise<void>;
  refresh: () => Promise<void>;
  hasUnsyncedChanges: () => Promise<boolean>;
  /** Copies a downsized JPEG and returns its `photoKey`. It uploads once a saved catch has it. */
  importPhoto: (sourceUri: string) => Promise<string>;
  /** Deletes an imported photo, unless a saved catch refers to it. */
  discardPhoto: (photoKey: string) => Promise<void>;
  /** Resolves to `undefined` when the server lacks the photo too; rejects when a download fails. */
  getPhotoUri: (photoKey: string) => Promise<string | undefined>;
  /** Syncs and submits the trip. Any error sets its `guideStatus` to `failed` and rejects. */
  submitGuideLog: (tripId: string) => Promise<void>;
}

function isSharingAllowed({ user, isOptInPending }: AccountState): boolean {
  return user.enhancedOptIn && !isOptInPending;
}

export function createLogbookStore(
  { services, storage, files, signal }: StoreContext,
  accountStore: StoreApi<AccountState>,
): StoreApi<LogbookState> {
  return createStore<LogbookState>((set, get) => {
    const repository = createTripRepository(storage, (changedEntries) => {
      set(updateLogbookView(get(), changedEntries, repository));
    });
    const context: SyncContext = {
      userId: accountStore.getState().user.id,
      repository,
      storage,
      files,
      remote: services.logbookRemote,
      mediaStore: services.mediaStore,
      callFunction: services.backend.callFunction,
      signal,
      createId: randomUUID,
      isSharingAllowed: () => isSharingAllowed(accountStore.getState()),
    };
    const engine = createSyncEngine(context, {
      onStatusChange: (syncStatus) => set({ syncStatus }),
      onPhotoStatusChange(photoKey, status) {
        const { photoStatusByKey } = get();
        if (photoKey in photoStatusByKey)
          set({ photoStatusByKey: { ...photoStatusByKey, [photoKey]: status } });
      },
    });
    const queuePhotoDownload = limitAsync(downloadPhoto, MAX_CONCURRENT_PHOTO_DOWNLOADS);

    const loadRecords = once(async () => {
      await repository.loadEntries();
      accountStore.subscribe((account, previousAccount) => {
        if (isSharingAllowed(account) && !isSharingAllowed(previousAccount))
          void engine.syncLogbook();
      });
    });

    return {
      ...EMPTY_LOGBOOK_VIEW,
      ...createLogbookEditor(context, debounce(engine.syncLogbook, SYNC_DELAY_MS, { signal })),
      syncStatus: 'idle',

      loadRecords,
      async refresh() {
        // The other caller of `loadRecords`, launch or sign-in, reports its failure.
        await loadRecords().then(engine.syncLogbook, noop);
      },
      async hasUnsyncedChanges() {
        await loadRecords();
        return repository.listEntries().some(hasLocalChanges);
      },
      importPhoto: (sourceUri) => importPhoto(context, sourceUri),
      discardPhoto: (photoKey) => discardPhoto(context, photoKey),
      getPhotoUri: deduplicateCalls(
        async (photoKey: string) =>
          (await files.getUri(getPhotoFileKey(photoKey))) ?? queuePhotoDownload(context, photoKey),
      ),
      submitGuideLog: deduplicateCalls(engine.submitGuideLog),
    };
  });
}
