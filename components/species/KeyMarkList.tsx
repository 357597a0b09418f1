import type { KeyMark } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing, tones } from '@/constants/theme';

import { PIN_RADIUS } from './pinLayout';

interface KeyMarkListProps {
  marks: KeyMark[];
  selectedIndex?: number;
  onSelect: (markIndex: number) => void;
}

export function KeyMarkList({ marks, selectedIndex, onSelect }: KeyMarkListProps): ReactElement {
  return (
    <Card style={styles.card}>
      {marks.map(({ title, text }, markIndex) => (
        <Touchable
          key={title}
          onPress={() => onSelect(markIndex)}
          style={[styles.row, markIndex === selectedIndex && styles.selected]}
        >
          <View style={styles.pin}>
            <Text variant="footnote" weight="bold" color="background">
              {markIndex + 1}
            </Text>
          </View>
          <Column fill gap="xxs">
            <Text variant="strong">{title}</Text>
            <Text variant="footnote">{text}</Text>
          </Column>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.row - spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: tones.primary.tint },
  pin: {
    minWidth: 2 * PIN_RADIUS,
    minHeight: 2 * PIN_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
