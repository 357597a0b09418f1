import type { SurveyDraft } from '@saltchuck/domain';
import { useTranslation } from 'react-i18next';

import { useDeviceStore, useUserStore } from './useStores';

interface SurveyDraftControls {
  hasDraft: boolean;
  saveAnswers: (answers: SurveyDraft) => void;
  discardAnswers: () => void;
}

/** A change that cannot be stored still applies until the app closes, and the user is warned. */
export function useSurveyDraft(assignmentId: string): SurveyDraftControls {
  const { t } = useTranslation();
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const { draftByAssignmentId, saveDraft, discardDraft } = useUserStore('survey', (state) => state);
  const showWarning = (): void => showToast(t('surveys.form.draftNotSaved'), 'warning');

  return {
    hasDraft: assignmentId in draftByAssignmentId,
    saveAnswers: (answers) => void saveDraft(assignmentId, answers).catch(showWarning),
    discardAnswers: () => void discardDraft(assignmentId).catch(showWarning),
  };
}
