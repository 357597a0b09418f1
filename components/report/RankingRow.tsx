import { DISPOSITIONS, type ReportTotals } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { formatCount, formatKeptAndReleased } from '@/locales/formatReport';

import { SERIES_COLORS } from './seriesColors';

const BAR_HEIGHT = 6;

interface StackedBarProps {
  totals: ReportTotals;
  /** The total that fills the whole width. */
  maxTotal: number;
}

function StackedBar({ totals, maxTotal }: StackedBarProps): ReactElement {
  return (
    <Row gap="xxs" style={{ width: `${(100 * totals.total) / maxTotal}%` }}>
      {DISPOSITIONS.filter((disposition) => totals[disposition] > 0).map((disposition) => (
        <View
          key={disposition}
          style={[
            styles.segment,
            { flex: totals[disposition], backgroundColor: SERIES_COLORS[disposition] },
          ]}
        />
      ))}
    </Row>
  );
}

interface RankingRowProps extends StackedBarProps {
  picture: ReactElement;
  name: string;
}

export function RankingRow({ picture, name, totals, maxTotal }: RankingRowProps): ReactElement {
  return (
    <Row accessible gap="md" style={styles.row}>
      {picture}
      <Column fill gap="sm">
        <Row>
          <Column fill>
            <Text variant="strong">{name}</Text>
            <Text variant="footnote">{formatKeptAndReleased(totals)}</Text>
          </Column>
          <Text variant="headline">{formatCount(totals.total)}</Text>
        </Row>
        <StackedBar totals={totals} maxTotal={maxTotal} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  segment: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.full },
});
