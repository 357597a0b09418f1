import type { StoreApi } from 'zustand';

import type { Services } from '@/services/services';
import { openStorageScope, type StorageScope } from '@/services/storage/storageScope';

import type { StoreContext, StoreLifecycle } from './storeContext';
import type { Stores } from './stores';

/** The stores that share one storage scope, and are loaded and closed together. */
export interface StoreGroup<States> {
  stores: Stores<States>;
  scope: StorageScope;
  refresh(): Promise<void>;
  /** Returns true when the scope holds something that the server does not. */
  hasLocalOnlyData(): Promise<boolean>;
  eraseUnlessLocalOnly(): Promise<void>;
  close(): Promise<void>;
}

export async function openStoreGroup<States>(
  scopeName: string,
  services: Services,
  createStores: (context: StoreContext) => Stores<States>,
): Promise<StoreGroup<States>> {
  const scope = openStorageScope(scopeName, services.fileStore);
  const { storage, files, signal } = scope;
  const stores = createStores({ services, storage, files, signal });
  const getStates = (): StoreLifecycle[] =>
    Object.values(stores).map((store) => (store as StoreApi<StoreLifecycle>).getState());

  async function hasLocalOnlyData(): Promise<boolean> {
    const results = await Promise.all(
      getStates().map(async (state) => state.hasUnsyncedChanges?.()),
    );
    return results.includes(true) || (await storage.listUnreadableKeys()).length > 0;
  }

  await Promise.all(getStates().map((state) => state.load?.()));

  return {
    stores,
    scope,
    async refresh() {
      await Promise.all(getStates().map((state) => state.refresh?.()));
    },
    hasLocalOnlyData,
    async eraseUnlessLocalOnly() {
      if (!(await hasLocalOnlyData())) await scope.erase();
    },
    async close() {
      await scope.close();
      await Promise.all(getStates().map((state) => state.dispose?.()));
    },
  };
}
