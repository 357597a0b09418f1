import { sumCatches, type Trip } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import type { GuideSubmission } from '@/hooks/useGuideSubmission';
import { useTripCatches } from '@/hooks/useTrip';
import { formatDate } from '@/locales/formatDates';

interface GuideSubmitButtonProps extends Omit<ButtonProps, 'label' | 'onPress'> {
  trip: Trip;
  submission: GuideSubmission;
}

/** Asks before the first attempt, because a submitted trip is locked. A retry does not ask again. */
export function GuideSubmitButton({
  trip,
  submission: { submitLog, isSubmitting },
  ...buttonProps
}: GuideSubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const catches = useTripCatches(trip.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isRetry = trip.guideStatus === 'failed';
  const addedCount = trip.clientLicenceNumbers.length;

  function confirmSubmission(): void {
    setIsConfirming(false);
    void submitLog();
  }

  return (
    <>
      <Button
        icon={isRetry ? 'refresh' : 'send'}
        label={isRetry ? t('guide.retry') : t('guide.submit')}
        isLoading={isSubmitting}
        onPress={isRetry ? submitLog : () => setIsConfirming(true)}
        {...buttonProps}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('guide.confirm.title')}
          text={t('guide.confirm.text', {
            date: formatDate(trip.date, 'weekdayMonthDay'),
            ...sumCatches(catches),
          })}
          confirmAction={{
            icon: 'send',
            label: t('guide.confirm.action'),
            onPress: confirmSubmission,
          }}
          onCancel={() => setIsConfirming(false)}
        >
          {addedCount !== trip.anglers && (
            <Notice
              tone="warning"
              title={t('guide.licenceProgress', { addedCount, count: trip.anglers })}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
