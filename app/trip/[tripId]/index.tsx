import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireLogbook } from '@/components/logbook/RequireLogbook';
import { SavedTripScreen } from '@/components/logbook/SavedTripScreen';
import { StackHeader } from '@/components/ui/Header';

export default function TripRoute(): ReactElement {
  const { t } = useTranslation();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return (
    <RequireLogbook header={<StackHeader title={t('logbook.tripDetails')} />}>
      <SavedTripScreen key={tripId} tripId={tripId} />
    </RequireLogbook>
  );
}
