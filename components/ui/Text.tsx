import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  colors,
  fonts,
  maxFontScales,
  textStyles,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        styles.text,
        variantStyles[variant],
        color && colorStyles[color],
        weight && weightStyles[weight],
        align && styles[align],
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.textPrimary, flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const variantStyles = StyleSheet.create(textStyles);
const colorStyles = StyleSheet.create(mapValues(colors, (color) => ({ color })));
const weightStyles = StyleSheet.create(mapValues(fonts, (fontFamily) => ({ fontFamily })));
