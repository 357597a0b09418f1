import { useDeferredValue, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'background',
  outlined: 'textPrimary',
  plain: 'primary',
  danger: 'white',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  /** Overrides the variant's label colour. */
  color?: ColorName;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  color = LABEL_COLORS[variant],
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  // Deferred, so that an action that ends at once, such as a local write, shows no spinner.
  const hasSpinner = useDeferredValue(isLoading) && isLoading;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {hasSpinner ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size="md" color={color} />
      )}
      <Text variant={isCompact ? 'strong' : 'headline'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.md },
  primary: { backgroundColor: colors.primary },
  outlined: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  plain: {},
  danger: { backgroundColor: colors.dangerFill },
});
