import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewCatchScreen } from '@/components/catchEditor/NewCatchScreen';
import { RequireLogbook } from '@/components/logbook/RequireLogbook';
import { StackHeader } from '@/components/ui/Header';

export default function NewCatchRoute(): ReactElement {
  const { t } = useTranslation();
  const { tripId, speciesId } = useLocalSearchParams<{ tripId?: string; speciesId?: string }>();
  return (
    <RequireLogbook header={<StackHeader title={t('logbook.logCatch')} />}>
      <NewCatchScreen tripId={tripId} speciesId={speciesId} />
    </RequireLogbook>
  );
}
