import type { Trip } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeviceStore, useUserStore } from '@/hooks/useStores';

import { WriteFailureNotice } from './WriteFailureNotice';

interface EndTripButtonProps extends Pick<ButtonProps, 'variant' | 'color' | 'isCompact'> {
  trip: Trip;
}

export function EndTripButton({ trip, ...buttonProps }: EndTripButtonProps): ReactElement {
  const { t } = useTranslation();
  const saveTrip = useUserStore('logbook', (state) => state.saveTrip);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const endAction = useAsyncAction(async () => {
    await saveTrip({ ...trip, endTime: new Date().toISOString() });
    showToast(t('logbook.underWay.ended'));
  });

  return (
    <>
      <WriteFailureNotice operation="save" action={endAction} />
      <Button
        icon="flag-checkered"
        label={t('logbook.underWay.end')}
        isLoading={endAction.status === 'pending'}
        onPress={endAction.run}
        {...buttonProps}
      />
    </>
  );
}
