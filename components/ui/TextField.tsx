import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  icon: IconName;
  error?: string;
  trailing?: ReactNode;
}

/** A framed input that stands alone; its label is the placeholder. */
export function TextField({ icon, error, trailing, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <Icon name={icon} />
        <TextInput
          placeholder={inputProps.label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.row,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: sizes.row, paddingHorizontal: 10 },
});
