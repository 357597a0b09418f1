import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSurveyDraft } from '@/hooks/useSurveyDraft';

export function ResetDraftButton({ assignmentId }: { assignmentId: string }): ReactNode {
  const { t } = useTranslation();
  const { hasDraft, discardAnswers } = useSurveyDraft(assignmentId);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!hasDraft) return null;

  function resetDraft(): void {
    setIsConfirming(false);
    discardAnswers();
  }

  return (
    <>
      <Button
        isCompact
        variant="plain"
        label={t('surveys.form.reset.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('surveys.form.reset.title')}
          text={t('surveys.form.reset.text')}
          confirmAction={{
            variant: 'danger',
            label: t('surveys.form.reset.confirm'),
            onPress: resetDraft,
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
