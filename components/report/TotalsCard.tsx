import type { Catch, CatchReport } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { StatStrip } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/locales/formatReport';

import { SERIES_COLORS } from './seriesColors';

/** Three longer numbers do not fit side by side in the largest text style. */
const MAX_LARGE_TOTAL = 999;

function LegendLabel({ disposition }: Pick<Catch, 'disposition'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: SERIES_COLORS[disposition] }]} />
      <Text variant="footnote">{t(`logbook.dispositions.${disposition}`)}</Text>
    </Row>
  );
}

export function TotalsCard({ report }: { report: CatchReport }): ReactElement {
  const { t } = useTranslation();
  const { totals, tripCount, guidedTotal } = report;
  return (
    <Card hero="teal" testID="report-totals">
      <StatStrip
        valueVariant={totals.total > MAX_LARGE_TOTAL ? 'heading' : 'brand'}
        stats={[
          { value: formatCount(totals.kept), label: <LegendLabel disposition="kept" /> },
          { value: formatCount(totals.released), label: <LegendLabel disposition="released" /> },
          {
            value: formatCount(tripCount),
            label: t('logbook.summary.trips', { count: tripCount }),
          },
        ]}
      />
      {guidedTotal > 0 && (
        <Text variant="footnote" align="center" style={styles.note}>
          {t('report.guidedNote', { guidedTotal })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, marginRight: spacing.xxs, borderRadius: 3 },
  note: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
