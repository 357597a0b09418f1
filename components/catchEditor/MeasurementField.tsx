import { MAX_DEPTH_M, MAX_LENGTH_CM, MAX_WEIGHT_KG, type CatchDraft } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { iconSizes, spacing, textStyles } from '@/constants/theme';

const MAX_TEXT_LENGTH = 7;

const MEASUREMENTS = {
  lengthCm: { icon: 'ruler', max: MAX_LENGTH_CM },
  weightKg: { icon: 'weight-kilogram', max: MAX_WEIGHT_KG },
  depthM: { icon: 'waves', max: MAX_DEPTH_M },
} as const;

interface MeasurementFieldProps {
  control: Control<CatchDraft>;
  name: keyof typeof MEASUREMENTS;
}

export function MeasurementField({ control, name }: MeasurementFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [labelHeight, setLabelHeight] = useState<number>(textStyles.footnote.lineHeight);
  const { icon, max } = MEASUREMENTS[name];
  const labelColor = isFocused ? 'primary' : 'textSecondary';
  const label = t(`logbook.fields.${name}`);
  const placeholder = t('common.missingValue');

  return (
    <Column gap="xs" style={styles.field}>
      <Row gap="md">
        <Icon name={icon} color={invalid ? 'danger' : labelColor} />
        <Column fill>
          <View onLayout={({ nativeEvent }) => setLabelHeight(nativeEvent.layout.height)}>
            <Text variant="footnote" color={labelColor}>
              {label}
            </Text>
          </View>
          <Row gap="xs" align="baseline" style={styles.valueRow}>
            <Text aria-hidden variant="heading" numberOfLines={1} style={styles.valueSpacer}>
              {value || placeholder}
            </Text>
            <Text variant="footnote" style={styles.unit}>
              {t(`catchEditor.units.${name}`)}
            </Text>
          </Row>
        </Column>
        <TextInput
          ref={ref}
          label={label}
          variant="heading"
          inputMode="decimal"
          enterKeyHint="done"
          maxLength={MAX_TEXT_LENGTH}
          placeholder={placeholder}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { paddingTop: labelHeight }]}
        />
      </Row>
      {invalid && <FieldError message={t(`catchEditor.errors.${name}`, { max })} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { padding: spacing.sm, paddingLeft: spacing.row },
  valueRow: { paddingVertical: 1 },
  // An invisible copy of the value, which positions the unit directly after the input's text.
  valueSpacer: { opacity: 0, letterSpacing: 0 },
  unit: { flexShrink: 0 },
  // Covers the icon, label and unit, so that the whole field is the touch target.
  input: { position: 'absolute', inset: 0, width: '100%', paddingLeft: iconSizes.lg + spacing.md },
});
