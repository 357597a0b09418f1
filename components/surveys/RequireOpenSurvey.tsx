import type { SurveyAssignment } from '@saltchuck/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useUserStore } from '@/hooks/useStores';
import { useSurveys } from '@/hooks/useSurveys';

import { FirstSurveyFetch } from './FirstSurveyFetch';
import { RequireSurveyAccount } from './RequireSurveyAccount';
import { SurveyStatusScreen } from './SurveyStatusScreen';

interface RequireOpenSurveyProps {
  children: (survey: SurveyAssignment) => ReactElement;
}

function SurveyLookup({ children }: RequireOpenSurveyProps): ReactElement {
  const { t } = useTranslation();
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  const hasFetched = useUserStore('survey', (state) => state.hasFetched);
  const survey = useSurveys().find(({ id }) => id === assignmentId);
  if (survey?.state === 'open') return children(survey);
  if (survey) return <SurveyStatusScreen survey={survey} />;

  return (
    <Screen header={<StackHeader title={t('surveys.header')} />}>
      {hasFetched ? (
        <EmptyState
          picture="clipboard-text-search-outline"
          tone="neutral"
          title={t('surveys.notFound.title')}
          text={t('surveys.notFound.text')}
          action={{
            label: t('surveys.seeAll'),
            onPress: () => router.dismissTo('/surveys'),
          }}
        />
      ) : (
        <FirstSurveyFetch />
      )}
    </Screen>
  );
}

/** Renders `children` with the survey of the route's `assignmentId` while it is open. */
export function RequireOpenSurvey({ children }: RequireOpenSurveyProps): ReactElement {
  return (
    <RequireSurveyAccount>
      <SurveyLookup>{children}</SurveyLookup>
    </RequireSurveyAccount>
  );
}
