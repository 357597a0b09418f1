import {
  countDaysBetween,
  getFisheryDate,
  getReminderId,
  type IsoDate,
  type SurveyAssignment,
  type SurveyState,
} from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useClock';
import { useUserStore } from '@/hooks/useStores';
import {
  formatSurveyDay,
  formatSurveyKeyDate,
  formatSurveyPeriod,
  formatSurveyWindow,
} from '@/locales/formatSurveys';

import { TimelineStep, type StepStatus } from './TimelineStep';

const STEP_STATUSES: Record<SurveyState, Record<'period' | 'window' | 'outcome', StepStatus>> = {
  upcoming: { period: 'future', window: 'future', outcome: 'future' },
  reportingActive: { period: 'current', window: 'future', outcome: 'future' },
  open: { period: 'done', window: 'current', outcome: 'future' },
  completed: { period: 'done', window: 'done', outcome: 'done' },
  missed: { period: 'done', window: 'done', outcome: 'missed' },
};

export function SurveyTimeline({ survey }: { survey: SurveyAssignment }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const selectedAt = useUserStore(
    'survey',
    ({ reminders }) =>
      reminders.find(({ id }) => id === getReminderId(survey.id, 'upcoming'))?.createdAt,
  );
  const statuses = STEP_STATUSES[survey.state];
  const formatRemainingDays = (lastDate: IsoDate): string =>
    t('surveys.timeline.daysLeft', { count: countDaysBetween(today, lastDate) });

  return (
    <Column>
      <TimelineStep
        status="done"
        title={t('surveys.timeline.selected')}
        detail={selectedAt ? formatSurveyDay(selectedAt) : t('surveys.timeline.selectedDetail')}
      />
      <TimelineStep
        // The state stays `reportingActive` from the end of the period until `openAt`.
        status={today > survey.periodEnd ? 'done' : statuses.period}
        title={t('surveys.timeline.period')}
        detail={formatSurveyPeriod(survey)}
        remainingTime={formatRemainingDays(survey.periodEnd)}
      />
      <TimelineStep
        status={statuses.window}
        title={t('surveys.timeline.window')}
        detail={formatSurveyWindow(survey)}
        remainingTime={formatRemainingDays(getFisheryDate(new Date(survey.closeAt)))}
      />
      <TimelineStep
        isLast
        status={statuses.outcome}
        title={t(`surveys.states.${survey.state === 'missed' ? 'missed' : 'completed'}`)}
        detail={
          statuses.outcome === 'future'
            ? t('surveys.timeline.completedDetail')
            : formatSurveyKeyDate(survey, today)
        }
      />
    </Column>
  );
}
