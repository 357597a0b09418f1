import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, textStyles } from '@/constants/theme';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface FormRowProps {
  icon: IconName;
  label: string;
  error?: string;
}

interface FormRowFrameProps extends FormRowProps {
  isFocused?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

function FormRowFrame({
  icon,
  label,
  error,
  isFocused,
  trailing,
  children,
}: FormRowFrameProps): ReactElement {
  const labelColor = isFocused ? 'primary' : 'textSecondary';
  return (
    <View style={styles.row}>
      <Icon name={icon} color={error ? 'danger' : labelColor} />
      <Column fill>
        <Text variant="footnote" color={labelColor}>
          {label}
        </Text>
        {children}
        <FieldError message={error} />
      </Column>
      {trailing}
    </View>
  );
}

/** A labelled input inside a `RowGroup`. */
export function InputRow({
  icon,
  label,
  error,
  unit,
  onBlur,
  style,
  ...inputProps
}: FormRowProps & TextInputProps & { unit?: string }): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const trailing = unit !== undefined && <Text color="textSecondary">{unit}</Text>;
  return (
    <FormRowFrame icon={icon} label={label} error={error} isFocused={isFocused} trailing={trailing}>
      <TextInput
        label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
        {...inputProps}
      />
    </FormRowFrame>
  );
}

/** The appearance of a row that opens a picker. The picker around it handles the press. */
export function ValueRow({
  value,
  placeholder,
  ...rowProps
}: FormRowProps & { value: string | undefined; placeholder?: string }): ReactElement {
  return (
    <FormRowFrame {...rowProps} trailing={<Icon name="chevron-down" size="md" />}>
      <Text
        variant="large"
        color={value === undefined ? 'textMuted' : 'textPrimary'}
        style={styles.value}
      >
        {value ?? placeholder}
      </Text>
    </FormRowFrame>
  );
}

const LABEL_HEIGHT = textStyles.footnote.lineHeight;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
  // The input extends over its label, so that the whole row height is a touch target.
  input: { minHeight: sizes.touchTarget, marginTop: -LABEL_HEIGHT, paddingTop: LABEL_HEIGHT },
  value: { paddingVertical: 3 },
});
