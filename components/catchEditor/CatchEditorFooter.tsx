import type { CatchDraft } from '@saltchuck/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorSummary } from '@/components/logbook/FormErrorSummary';
import { WriteFailureNotice } from '@/components/logbook/WriteFailureNotice';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { CatchForm } from '@/hooks/useCatchForm';
import { useCatchNotices } from '@/hooks/useCatchNotices';
import { useDraftPersistence } from '@/hooks/useDraftPersistence';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useDeviceStore, useUserStore } from '@/hooks/useStores';
import { playHaptic } from '@/services/device/haptics';

import { CatchNotices } from './CatchNotices';

interface CatchEditorFooterProps {
  catchForm: CatchForm;
  errors: FieldErrors<CatchDraft>;
}

/** The notices and the save button. It owns the save's state, so that a save renders no field. */
export function CatchEditorFooter({ catchForm, errors }: CatchEditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const saveCatch = useUserStore('logbook', (state) => state.saveCatch);
  const { draft, trip, catchFields, location, isTripUnavailable, hasUnsavedChanges } = catchForm;
  const notices = useCatchNotices(location && draft.speciesId ? catchFields : undefined, trip);
  const [isSaved, setIsSaved] = useState(false);
  const isFinished = isSaved || catchForm.isDeleted;
  useDraftPersistence(draft, hasUnsavedChanges && !isFinished);

  const saveAction = useAsyncAction(async () => {
    const tripId = isTripUnavailable ? randomUUID() : trip.id;
    const id = isTripUnavailable ? randomUUID() : draft.id;
    const { baseUpdatedAt } = draft;
    await saveCatch({ ...catchFields, id, tripId, baseUpdatedAt }, { ...trip, id: tripId });
    if (notices.length === 0) showToast(t('catchEditor.saved'));
    else showToast(t('catchEditor.savedWithNotices', { count: notices.length }), 'warning');
    setIsSaved(true);
  });

  function submitDraft(): void {
    if (catchForm.validateDraft()) void saveAction.run();
    else playHaptic('warning');
  }

  return (
    <>
      <CatchNotices
        notices={notices}
        isCollapsed={isKeyboardVisible || saveAction.status === 'failed'}
      />
      <WriteFailureNotice operation="save" action={saveAction} />
      <FormErrorSummary errors={errors} />
      <Button
        label={t('catchEditor.save')}
        isLoading={saveAction.status === 'pending' || catchForm.photoPicker.status === 'pending'}
        onPress={submitDraft}
      />
      <DiscardGuard
        hasUnsavedChanges={hasUnsavedChanges}
        isFinished={isFinished}
        onDiscard={catchForm.discardDraft}
      />
    </>
  );
}
