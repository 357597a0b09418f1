import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useIsSignedIn } from '@/hooks/useStores';
import { useSurveys } from '@/hooks/useSurveys';

import { SURVEY_STATE_STYLES } from './SurveyStatePill';

function OpenCountPill(): ReactNode {
  const { t } = useTranslation();
  const count = useSurveys().filter(({ state }) => state === 'open').length;
  if (count === 0) return null;
  return <Pill {...SURVEY_STATE_STYLES.open} label={t('surveys.openCount', { count })} />;
}

export function SurveysMenuRow(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <ListRow
      icon="clipboard-text-outline"
      title={t('surveys.title')}
      trailing={isSignedIn && <OpenCountPill />}
      onPress={() => router.push('/surveys')}
    />
  );
}
