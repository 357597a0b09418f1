import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { memo, type ReactElement } from 'react';

import { colors, iconSizes, type ColorName } from '@/constants/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the text or the control around it carries the accessible label. */
export const Icon = memo(function Icon({
  name,
  size = 'lg',
  color = 'textSecondary',
}: IconProps): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />
  );
});
