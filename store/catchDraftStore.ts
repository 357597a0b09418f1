import { catchDraftSchema, type CatchDraft } from '@saltchuck/domain';
import { noop } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

const DRAFT_KEY_PREFIX = 'catchDrafts/';

/** The writes never reject: the form holds the values, and saving the catch reports its own error. */
export interface CatchDraftState {
  /** The drafts that were unsaved when the app's process last ended. */
  restoredDrafts: CatchDraft[];
  load: () => Promise<void>;
  hasUnsyncedChanges: () => boolean;
  saveDraft: (draft: CatchDraft) => Promise<void>;
  removeDraft: (catchId: string) => Promise<void>;
}

export function createCatchDraftStore({ storage }: StoreContext): StoreApi<CatchDraftState> {
  return createStore<CatchDraftState>((set, get) => ({
    restoredDrafts: [],

    async load() {
      const draftById = await storage.readValues(DRAFT_KEY_PREFIX, catchDraftSchema);
      set({ restoredDrafts: [...draftById.values()] });
    },

    hasUnsyncedChanges: () => get().restoredDrafts.length > 0,
    saveDraft: (draft) => storage.writeValue(DRAFT_KEY_PREFIX + draft.id, draft).catch(noop),

    async removeDraft(catchId) {
      set({ restoredDrafts: get().restoredDrafts.filter(({ id }) => id !== catchId) });
      await storage.removeValues([DRAFT_KEY_PREFIX + catchId]).catch(noop);
    },
  }));
}
