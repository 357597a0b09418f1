import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedCatchScreen } from '@/components/catchEditor/SavedCatchScreen';
import { RequireLogbook } from '@/components/logbook/RequireLogbook';
import { StackHeader } from '@/components/ui/Header';

export default function CatchRoute(): ReactElement {
  const { t } = useTranslation();
  const { catchId } = useLocalSearchParams<{ catchId: string }>();
  return (
    <RequireLogbook header={<StackHeader title={t('catchEditor.detailsTitle')} />}>
      <SavedCatchScreen key={catchId} catchId={catchId} />
    </RequireLogbook>
  );
}
