import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { playHaptic } from '@/services/device/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value extends string> {
  /** The accessible name of the whole control. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A row that scrolls sideways through the screen's horizontal padding. */
function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ChipRow>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                playHaptic('selection');
                onChange(choice.value);
              }}
            >
              <View style={[styles.chip, isSelected && styles.selected]}>
                <Text
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'background' : 'textSecondary'}
                >
                  {choice.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ChipRow>
  );
}

/** The appearance of a chip that opens a picker. The picker around it handles the press. */
export function MenuChip({ label, icon }: { label: string; icon?: IconName }): ReactElement {
  return (
    <View style={[styles.chip, styles.menu]}>
      {icon && <Icon name={icon} size="md" color="primary" />}
      <Text weight="medium" numberOfLines={1}>
        {label}
      </Text>
      <Icon name="chevron-down" size="md" />
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', gap: spacing.sm },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: (sizes.touchTarget - sizes.chip) / 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  menu: { paddingRight: 6 },
});
