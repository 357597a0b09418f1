import type { TripFormValues } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { StackHeader } from '@/components/ui/Header';
import { IconLabel } from '@/components/ui/IconLabel';
import { Screen } from '@/components/ui/Screen';
import { useTripCatches } from '@/hooks/useTrip';
import { useTripForm } from '@/hooks/useTripForm';

import { DeleteButton } from './DeleteButton';
import { FormErrorSummary } from './FormErrorSummary';
import { TripAnglerFields } from './TripAnglerFields';
import { TripAreaField } from './TripAreaField';
import { TripTimeFields } from './TripTimeFields';
import { WriteFailureNotice } from './WriteFailureNotice';

interface TripEditorProps {
  tripId: string;
  initialValues: TripFormValues;
  isNew?: boolean;
}

export function TripEditor({ tripId, initialValues, isNew }: TripEditorProps): ReactElement {
  const { t } = useTranslation();
  const { form, isFinished, saveAction, submitForm, removeTrip } = useTripForm(
    tripId,
    initialValues,
  );
  const { isDirty, errors } = form.formState;
  const hasPinnedCatch = useTripCatches(tripId).some(({ areaId }) => areaId !== undefined);

  const deleteButton = (
    <DeleteButton
      label={t('logbook.tripEditor.delete.label')}
      title={t('logbook.tripEditor.delete.title')}
      text={t('logbook.tripEditor.delete.text')}
      onDelete={removeTrip}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          hasCloseButton
          title={t(isNew ? 'logbook.newTrip' : 'logbook.editTrip')}
          trailing={!isNew && deleteButton}
        />
      }
      footer={
        <>
          <WriteFailureNotice operation="save" action={saveAction} />
          <FormErrorSummary errors={errors} />
          <Button
            label={t('logbook.tripEditor.save')}
            isLoading={saveAction.status === 'pending'}
            onPress={submitForm}
          />
        </>
      }
    >
      <TripAreaField form={form} />
      {hasPinnedCatch && (
        <IconLabel icon="map-marker-outline" label={t('logbook.tripEditor.pinnedCatchesHint')} />
      )}
      <TripTimeFields control={form.control} />
      <TripAnglerFields control={form.control} />
      <DiscardGuard hasUnsavedChanges={isDirty} isFinished={isFinished} />
    </Screen>
  );
}
