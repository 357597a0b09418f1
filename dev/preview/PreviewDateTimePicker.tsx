import { useState, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors, fonts, radii, spacing, textStyles } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState({ value: props.value, isValid: true });
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <input
        required
        type={props.mode === 'time' ? 'time' : 'date'}
        aria-label={props.title}
        min={props.minimumDate}
        max={props.maximumDate}
        value={input.value}
        onChange={({ target }) => setInput({ value: target.value, isValid: target.validity.valid })}
        style={inputStyle}
      />
      <Button
        label={t('common.done')}
        isDisabled={!input.isValid}
        onPress={() => props.onConfirm(input.value)}
      />
    </Sheet>
  );
}

const inputStyle: CSSProperties = {
  padding: spacing.row,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.lg,
  background: colors.surfaceRaised,
  color: colors.textPrimary,
  colorScheme: 'dark',
  fontFamily: fonts.regular,
  fontSize: textStyles.large.fontSize,
};
