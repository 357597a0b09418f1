import type { SurveyState } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';

export const SURVEY_STATE_STYLES = {
  upcoming: { tone: 'neutral', icon: 'calendar-outline' },
  reportingActive: { tone: 'info', icon: 'progress-clock' },
  open: { tone: 'info', icon: 'record-circle-outline' },
  completed: { tone: 'primary', icon: 'check-circle' },
  missed: { tone: 'warning', icon: 'calendar-remove-outline' },
} as const;

export function SurveyStatePill({ state }: { state: SurveyState }): ReactElement {
  const { t } = useTranslation();
  return <Pill {...SURVEY_STATE_STYLES[state]} label={t(`surveys.states.${state}`)} />;
}
