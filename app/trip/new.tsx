import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewTripScreen } from '@/components/logbook/NewTripScreen';
import { RequireLogbook } from '@/components/logbook/RequireLogbook';
import { StackHeader } from '@/components/ui/Header';

export default function NewTripRoute(): ReactElement {
  const { t } = useTranslation();
  const { guided } = useLocalSearchParams<{ guided?: string }>();
  return (
    <RequireLogbook header={<StackHeader title={t('logbook.newTrip')} />}>
      <NewTripScreen isGuided={guided === 'true'} />
    </RequireLogbook>
  );
}
