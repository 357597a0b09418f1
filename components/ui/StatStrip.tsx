import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '@/constants/theme';

import { Divided } from './Divider';
import { Text } from './Text';

export interface Stat {
  value: string;
  unit?: string;
  /** Text, or an element such as `IconLabel`. */
  label: ReactNode;
}

interface StatStripProps {
  stats: Stat[];
  valueVariant?: TextVariant;
}

export function StatStrip({ stats, valueVariant = 'heading' }: StatStripProps): ReactElement {
  return (
    <View style={styles.strip}>
      <Divided isVertical>
        {stats.map(({ value, unit, label }, index) => (
          <View key={index} accessible style={[styles.stat, { minWidth: `${84 / stats.length}%` }]}>
            <Text variant={valueVariant} align="center">
              {value}
              {unit !== undefined && <Text variant="footnote"> {unit}</Text>}
            </Text>
            {typeof label === 'string' ? (
              <Text variant="footnote" align="center">
                {label}
              </Text>
            ) : (
              label
            )}
          </View>
        ))}
      </Divided>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.md,
  },
  stat: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
});
