import type { SurveyAssignment } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { formatReminder } from '@/locales/formatSurveys';

import { ReminderOffer } from './ReminderSwitch';
import { SurveyCard } from './SurveyCard';
import { SURVEY_STATE_STYLES } from './SurveyStatePill';

/** A survey that takes no answers now: before it opens, and once it is completed or missed. */
export function SurveyStatusScreen({ survey }: { survey: SurveyAssignment }): ReactElement {
  const { t } = useTranslation();
  const { title, body } = formatReminder(survey, survey.state);
  return (
    <Screen
      header={<StackHeader title={t('surveys.header')} />}
      footer={
        <Button
          variant="outlined"
          label={t('surveys.seeAll')}
          onPress={() => router.dismissTo('/surveys')}
        />
      }
    >
      <Notice {...SURVEY_STATE_STYLES[survey.state]} title={title} text={body} />
      <SurveyCard survey={survey} />
      <ReminderOffer />
    </Screen>
  );
}
