import type { CatchReport, ReportGroup } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatKeptAndReleased, formatMonth } from '@/locales/formatReport';

import { MonthlyChart } from './MonthlyChart';

function BestMonth({ month }: { month: ReportGroup }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible style={styles.summary}>
      <Text variant="footnote">{t('report.bestMonth')}</Text>
      <Row wrap gap="xs" align="baseline" justify="space-between">
        <Text variant="heading">{formatMonth(month.id)}</Text>
        <Text variant="footnote">{formatKeptAndReleased(month)}</Text>
      </Row>
    </Column>
  );
}

export function MonthlySection({ report }: { report: CatchReport }): ReactElement {
  const { t } = useTranslation();
  const { totals, months, bestMonth } = report;
  return (
    <Section title={t('report.byMonth')} detail={t('report.totalCaught', { total: totals.total })}>
      <Card style={styles.card}>
        {bestMonth ? (
          <BestMonth month={bestMonth} />
        ) : (
          <Text color="textSecondary" style={styles.summary}>
            {t('report.nothingCaught')}
          </Text>
        )}
        <MonthlyChart months={months} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingTop: spacing.md },
  summary: { paddingHorizontal: spacing.row - spacing.sm },
});
