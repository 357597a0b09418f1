import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideTripScreen } from '@/components/guide/GuideTripScreen';
import { RequireGuide } from '@/components/guide/RequireGuide';
import { StackHeader } from '@/components/ui/Header';

export default function GuideTripRoute(): ReactElement {
  const { t } = useTranslation();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return (
    <RequireGuide header={<StackHeader title={t('guide.trip.header')} />}>
      <GuideTripScreen tripId={tripId} />
    </RequireGuide>
  );
}
