import type { SurveyAssignment } from '@saltchuck/domain';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { formatSurveyKeyDate, formatSurveyTitle } from '@/locales/formatSurveys';
import { openSurvey } from '@/services/device/navigation';

import { SurveyStatePill } from './SurveyStatePill';

export function SurveyList({
  title,
  surveys,
}: {
  title: string;
  surveys: SurveyAssignment[];
}): ReactNode {
  const today = useToday();
  if (surveys.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup inset={spacing.row}>
        {surveys.map((survey) => (
          <ListRow
            key={survey.id}
            title={formatSurveyTitle(survey)}
            subtitle={formatSurveyKeyDate(survey, today)}
            trailing={<SurveyStatePill state={survey.state} />}
            endIcon={null}
            onPress={() => openSurvey(survey.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
