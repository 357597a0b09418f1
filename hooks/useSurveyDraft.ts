import type { SurveyAnswers } from '@saltchuck/domain';
import { useTranslation } from 'react-i18next';

import { useDeviceStore, useUserStore } from './useStores';

interface SurveyDraft {
  hasDraft: boolean;
  saveAnswers: (answers: SurveyAnswers) => void;
  discardAnswers: () => void;
}

/** A change that cannot be stored still applies until the app closes, and the user is warned. */
export function useSurveyDraft(assignmentId: string): SurveyDraft {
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
