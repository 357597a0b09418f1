import { parseDecimal } from '@saltchuck/domain';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { playHaptic } from '@/services/device/haptics';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextInput } from './TextInput';

const DIGIT_WIDTH = sizes.row / 2;

interface StepperProps {
  icon?: IconName;
  label: string;
  /** Text, because the number can also be typed. The form validates it. */
  value: string;
  min: number;
  max: number;
  error?: string;
  onChange: (value: string) => void;
}

/** A form row for an integer. */
export function Stepper({
  icon,
  label,
  value,
  min,
  max,
  error,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const numericValue = parseDecimal(value) ?? min - 1;

  function changeValue(nextValue: number): void {
    playHaptic('selection');
    onChange(String(clamp(nextValue, min, max)));
  }

  return (
    <Column gap="xs" style={styles.row}>
      <Row wrap justify="flex-end">
        <Row gap="md" style={styles.label}>
          {icon && <Icon name={icon} color={error ? 'danger' : 'textSecondary'} />}
          <Text color="textSecondary">{label}</Text>
        </Row>
        <Row gap="xxs">
          <IconButton
            variant="floating"
            icon="minus"
            label={t('logbook.stepper.decrease', { label })}
            isDisabled={numericValue <= min}
            onPress={() => changeValue(Math.ceil(numericValue) - 1)}
            style={styles.button}
          />
          <TextInput
            selectTextOnFocus
            variant="title"
            inputMode="numeric"
            enterKeyHint="done"
            label={label}
            value={value}
            onChangeText={onChange}
            style={[
              styles.input,
              { width: Math.min(value.length, String(max).length) * DIGIT_WIDTH },
            ]}
          />
          <IconButton
            variant="floating"
            icon="plus"
            label={t('logbook.stepper.increase', { label })}
            isDisabled={numericValue >= max}
            onPress={() => changeValue(Math.floor(numericValue) + 1)}
            style={styles.button}
          />
        </Row>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm, paddingLeft: spacing.row },
  label: { flexGrow: 1, flexShrink: 1 },
  button: { width: sizes.row, borderRadius: radii.md, backgroundColor: colors.surfaceHigh },
  input: { minWidth: sizes.row, minHeight: sizes.touchTarget, textAlign: 'center' },
});
