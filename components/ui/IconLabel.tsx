import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, FontWeight, TextVariant } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  iconColor?: ColorName;
  variant?: TextVariant;
  weight?: FontWeight;
}

export function IconLabel({
  icon,
  label,
  color = 'textSecondary',
  iconColor = color,
  variant = 'footnote',
  weight,
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size="sm" color={iconColor} />
      <Text variant={variant} color={color} weight={weight}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
});
