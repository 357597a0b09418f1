import type { CatchTotals, Trip } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Sheet } from '@/components/ui/Sheet';
import { StatStrip } from '@/components/ui/StatStrip';
import { useOptionalContent } from '@/hooks/useContent';
import { formatLocationName } from '@/locales/formatNames';

import { EndTripButton } from './EndTripButton';
import { TripActions } from './TripActions';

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
      <EndTripButton trip={trip} />
    </Sheet>
  );
}
