import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { colors, maxFontScales, textStyles, type TextVariant } from '@/constants/theme';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** An input without a frame. The field around it shows the label and the focus. */
export function TextInput({
  label,
  variant = 'large',
  style,
  ...props
}: TextInputProps): ReactElement {
  // `lineHeight` is left out, because it shifts the text of a one-line input on iOS.
  const { fontFamily, fontSize } = textStyles[variant];
  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance="dark"
      cursorColor={colors.primary}
      selectionColor={colors.primary}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
