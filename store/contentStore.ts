import { createStore, type StoreApi } from 'zustand';

import { createContentRepository, type Release } from '@/services/sync/contentRepository';
import { createRetryingTask } from '@/services/sync/retryingTask';

import { deduplicateCalls } from './deduplicateCalls';
import type { ImageState } from './imageStore';
import type { RefreshStatus, StoreContext } from './storeContext';

export interface ContentState {
  /** Absent until the first download completes. */
  release?: Release;
  refreshStatus: RefreshStatus;
  load: () => Promise<void>;
  refresh: () => Promise<void>;
}

export function createContentStore(
  { services, storage, signal }: StoreContext,
  imageStore: StoreApi<ImageState>,
): StoreApi<ContentState> {
  const repository = createContentRepository(storage, services.backend.callFunction);

  return createStore<ContentState>((set, get) => {
    const updateRelease = createRetryingTask(async () => {
      try {
        const release = await repository.updateRelease(get().release);
        set({ release, refreshStatus: 'idle' });
        void imageStore.getState().updateSavedImages(release.content);
      } catch (error) {
        set({ refreshStatus: 'failed' });
        throw error;
      }
    }, signal);

    // An automatic retry keeps the status `failed`, so that the error on screen does not flicker.
    const refreshRelease = deduplicateCalls(() => {
      set({ refreshStatus: 'refreshing' });
      return updateRelease();
    });

    return {
      refreshStatus: 'idle',
      load: async () => set({ release: await repository.loadRelease() }),
      refresh: () => refreshRelease(),
    };
  });
}
