import type { CatchDraft } from '@saltchuck/domain';
import { useEffect } from 'react';

import { useUserStore } from './useStores';

/** Keeps `draft` in storage for as long as `isUnsaved` is true. */
export function useDraftPersistence(draft: CatchDraft, isUnsaved: boolean): void {
  const saveDraft = useUserStore('catchDrafts', (state) => state.saveDraft);
  const removeDraft = useUserStore('catchDrafts', (state) => state.removeDraft);
  useEffect(() => {
    void (isUnsaved ? saveDraft(draft) : removeDraft(draft.id));
  }, [draft, isUnsaved, saveDraft, removeDraft]);
}
