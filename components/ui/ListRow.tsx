import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  icon?: IconName;
  iconColor?: ColorName;
  /** A picture or tile, used instead of `icon`. */
  leading?: ReactNode;
  /** A value or pills. They wrap below the title when the row is narrow. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** The icon at the end of a pressable row; `null` for none. */
  endIcon?: IconName | null;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor = 'primary',
  leading,
  trailing,
  onPress,
  endIcon = 'chevron-right',
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <Icon name={icon} color={iconColor} /> : leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
          {Boolean(subtitle) && <Text variant="footnote">{subtitle}</Text>}
        </View>
        {typeof trailing === 'string' ? <Text color="textSecondary">{trailing}</Text> : trailing}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
      {endIcon && <Icon name={endIcon} size="md" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 84, gap: spacing.xxs },
});
