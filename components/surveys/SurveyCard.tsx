import type { SurveyAssignment } from '@saltchuck/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatSurveyTitle } from '@/locales/formatSurveys';

import { SurveyStatePill } from './SurveyStatePill';
import { SurveyTimeline } from './SurveyTimeline';
import { SurveyTotals } from './SurveyTotals';

interface SurveyCardProps {
  survey: SurveyAssignment;
  /** Replaces the timeline. */
  children?: ReactNode;
}

export function SurveyCard({ survey, children }: SurveyCardProps): ReactElement {
  const hasTotals = survey.state === 'reportingActive' || survey.state === 'open';
  return (
    <Card hero="blue">
      <Column gap="md" style={styles.body}>
        <Row wrap justify="space-between">
          <Text role="heading" variant="heading">
            {formatSurveyTitle(survey)}
          </Text>
          <SurveyStatePill state={survey.state} />
        </Row>
        {children ?? <SurveyTimeline survey={survey} />}
      </Column>
      {hasTotals && <SurveyTotals survey={survey} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg },
});
