import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictScreen } from '@/components/logbook/ConflictScreen';
import { RequireLogbook } from '@/components/logbook/RequireLogbook';
import { StackHeader } from '@/components/ui/Header';

export default function TripConflictsRoute(): ReactElement {
  const { t } = useTranslation();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return (
    <RequireLogbook header={<StackHeader title={t('logbook.conflicts.title')} />}>
      <ConflictScreen tripId={tripId} />
    </RequireLogbook>
  );
}
