import { createStore, type StoreApi } from 'zustand';

import { createContentRepository, type Release } from '@/services/sync/contentRepository';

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
  { services, storage }: StoreContext,
  imageStore: StoreApi<ImageState>,
): StoreApi<ContentState> {
  const repository = createContentRepository(storage, services.backend.callFunction);

  return createStore<ContentState>((set, get) => {
    const updateRelease = deduplicateCalls(async () => {
      set({ refreshStatus: 'refreshing' });
      try {
        const release = await repository.updateRelease(get().release);
        set({ release, refreshStatus: 'idle' });
        void imageStore.getState().updateSavedImages(release.content);
      } catch {
        set({ refreshStatus: 'failed' });
      }
    });

    return {
      refreshStatus: 'idle',
      load: async () => set({ release: await repository.loadRelease() }),
      refresh: () => updateRelease(),
    };
  });
}
