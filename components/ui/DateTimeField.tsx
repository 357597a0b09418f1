import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '@/hooks/useStores';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';

import { Touchable } from './Touchable';

interface DateTimeFieldProps extends Omit<DateTimePickerProps, 'title' | 'onConfirm' | 'onCancel'> {
  label: string;
  /** The current value as a screen reader announces it. */
  valueText: string;
  onChange: (value: string) => void;
  /** What the closed picker looks like, such as a `MenuChip` or a `ValueRow`. */
  children: ReactNode;
}

export function DateTimeField({
  label,
  valueText,
  onChange,
  children,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('common.labelWithValue', { label, value: valueText })}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        {children}
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onCancel={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            onChange(value);
          }}
        />
      )}
    </>
  );
}
