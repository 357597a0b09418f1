import { isSurveyFinished, type SurveyAssignment } from '@saltchuck/domain';
import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { StackHeader } from '@/components/ui/Header';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { links } from '@/constants/links';
import { spacing } from '@/constants/theme';
import { useUserStore } from '@/hooks/useStores';
import { useSurveys } from '@/hooks/useSurveys';
import { openSurvey } from '@/services/device/navigation';

import { FirstSurveyFetch } from './FirstSurveyFetch';
import { ReminderOffer } from './ReminderSwitch';
import { SurveyCard } from './SurveyCard';
import { SurveyList } from './SurveyList';

function ProgramIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align="flex-start" style={styles.introduction}>
      <Text role="heading" variant="heading" style={styles.heading}>
        {t('surveys.program.title')}
      </Text>
      <Text color="textSecondary">{t('surveys.program.text')}</Text>
      <ExternalLink label={t('surveys.program.link')} url={links.surveyProgram} />
    </Column>
  );
}

function AssignedSurveys({ surveys }: { surveys: SurveyAssignment[] }): ReactElement {
  const { t } = useTranslation();
  const hasRefreshFailed = useUserStore('survey', (state) => state.refreshStatus === 'failed');
  const [pastSurveys, [currentSurvey, ...nextSurveys]] = partition(surveys, isSurveyFinished);
  return (
    <>
      {hasRefreshFailed && (
        <IconLabel icon="cloud-off-outline" label={t('surveys.refreshFailed')} />
      )}
      {currentSurvey ? (
        <SurveyCard survey={currentSurvey} />
      ) : (
        <EmptyState
          picture="clipboard-check-outline"
          tone="info"
          title={t('surveys.empty.title')}
          text={t('surveys.empty.text')}
        />
      )}
      <ReminderOffer />
      <SurveyList title={t('surveys.sections.next')} surveys={nextSurveys} />
      <SurveyList title={t('surveys.sections.past')} surveys={pastSurveys} />
    </>
  );
}

export function SurveysScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasFetched, refresh } = useUserStore('survey', (state) => state);
  const surveys = useSurveys();
  const dueSurvey = surveys.find(({ state }) => state === 'open');

  return (
    <Screen
      header={<StackHeader title={t('surveys.title')} />}
      footer={
        dueSurvey && (
          <Button label={t('surveys.complete')} onPress={() => openSurvey(dueSurvey.id)} />
        )
      }
      onRefresh={refresh}
    >
      <ProgramIntroduction />
      {hasFetched ? <AssignedSurveys surveys={surveys} /> : <FirstSurveyFetch />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already leaves space below its text.
  introduction: { marginBottom: -spacing.md },
  heading: { marginBottom: spacing.sm },
});
