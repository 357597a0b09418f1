import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { playHaptic } from '@/services/device/haptics';

import type { Choice, ChoiceProps } from './Chip';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> extends ChoiceProps<Value> {
  choices: readonly (Choice<Value> & { icon?: IconName })[];
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onChange,
  isCompact,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.label}
            onPress={() => {
              playHaptic('selection');
              onChange(choice.value);
            }}
            style={[styles.segment, !isCompact && styles.wide, isSelected && styles.selected]}
          >
            {choice.icon && <Icon name={choice.icon} size="md" color={color} />}
            <Text variant={isCompact ? 'strong' : 'headline'} color={color}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  wide: { minWidth: 132 },
  selected: { borderColor: colors.primary, backgroundColor: colors.heroTeal },
});
