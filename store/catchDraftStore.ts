import { catchDraftSchema, HOUR_MS, type CatchDraft } from '@saltchuck/domain';
import { noop } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

const DRAFT_KEY_PREFIX = 'catchDrafts/';
/** When Android ends the app while the camera is open, the restored draft imports the original. */
const PHOTO_RECOVERY_PERIOD_MS = HOUR_MS;

/** The writes never reject: the form holds the values, and saving the catch reports its own error. */
export interface CatchDraftState {
  /** The drafts that were unsaved when the app's process last ended. */
  restoredDrafts: CatchDraft[];
  load: () => Promise<void>;
  hasUnsyncedChanges: () => boolean;
  dispose: () => Promise<void>;
  saveDraft: (draft: CatchDraft) => Promise<void>;
  removeDraft: (catchId: string) => Promise<void>;
}

export function createCatchDraftStore({
  services,
  storage,
}: StoreContext): StoreApi<CatchDraftState> {
  // A failure must not block a launch, sign-out or erasure. The next `load` retries it.
  async function deleteTemporaryFiles(modifiedBeforeMs: number): Promise<void> {
    await services.fileStore.deleteTemporaryFiles?.(modifiedBeforeMs).catch(noop);
  }

  return createStore<CatchDraftState>((set, get) => ({
    restoredDrafts: [],

    async load() {
      const draftById = await storage.readValues(DRAFT_KEY_PREFIX, catchDraftSchema);
      set({ restoredDrafts: [...draftById.values()] });
      await deleteTemporaryFiles(Date.now() - PHOTO_RECOVERY_PERIOD_MS);
    },

    hasUnsyncedChanges: () => get().restoredDrafts.length > 0,
    dispose: () => deleteTemporaryFiles(Infinity),
    saveDraft: (draft) => storage.writeValue(DRAFT_KEY_PREFIX + draft.id, draft).catch(noop),

    async removeDraft(catchId) {
      set({ restoredDrafts: get().restoredDrafts.filter(({ id }) => id !== catchId) });
      await storage.removeValues([DRAFT_KEY_PREFIX + catchId]).catch(noop);
    },
  }));
}
