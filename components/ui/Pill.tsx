import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

/** A status as icon, word and colour together. */
export function Pill({ tone, icon, label }: PillProps): ReactElement {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      <Icon name={icon} size="sm" color={color} />
      <Text variant="footnote" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.pill,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 7,
    paddingRight: 10,
    borderRadius: radii.lg,
  },
});
