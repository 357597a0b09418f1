import type { CatchTotals, Trip } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Sheet } from '@/components/ui/Sheet';
import { StatStrip } from '@/components/ui/StatStrip';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOptionalContent } from '@/hooks/useContent';
import { useDeviceStore, useUserStore } from '@/hooks/useStores';
import { formatLocationName } from '@/locales/formatNames';

import { TripActions } from './TripActions';
import { WriteFailureNotice } from './WriteFailureNotice';

interface TripUnderWaySheetProps {
  trip: Trip;
  totals: CatchTotals;
  elapsedTime: string;
  onClose: () => void;
}

export function TripUnderWaySheet({
  trip,
  totals,
  elapsedTime,
  onClose,
}: TripUnderWaySheetProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const saveTrip = useUserStore('logbook', (state) => state.saveTrip);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const endAction = useAsyncAction(async () => {
    await saveTrip({ ...trip, endTime: new Date().toISOString() });
    showToast(t('logbook.underWay.ended'));
  });

  return (
    <Sheet title={formatLocationName(content, trip)} onClose={onClose}>
      <Card hero="teal">
        <StatStrip
          stats={[
            { value: elapsedTime, label: t('logbook.underWay.duration') },
            { value: String(totals.kept), label: t('logbook.dispositions.kept') },
            { value: String(totals.released), label: t('logbook.dispositions.released') },
          ]}
        />
        <Divider />
        <TripActions trip={trip} onNavigate={onClose} />
      </Card>
      <WriteFailureNotice operation="save" action={endAction} />
      <Button
        icon="flag-checkered"
        label={t('logbook.underWay.end')}
        isLoading={endAction.status === 'pending'}
        onPress={endAction.run}
      />
    </Sheet>
  );
}
