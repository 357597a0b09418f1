import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface NativeOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The native pickers work in the phone's time zone, so only the wall-clock fields are used. */
function getNativeOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): NativeOptions {
  if (mode === 'time') return { mode, value: parseISO(`2000-01-01T${value}`) };
  return {
    mode: 'date',
    value: parseISO(`${value}T12:00`),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
  };
}

function formatSelection(selection: Date, mode: DateTimePickerProps['mode']): string {
  return format(selection, mode === 'time' ? 'HH:mm' : 'yyyy-MM-dd');
}

function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  // The imperative API, because the component resets its dialog whenever it renders again.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeOptions(props),
      startOnYearSelection: props.mode === 'birthDate',
      onValueChange: (_event, selection) => props.onConfirm(formatSelection(selection, props.mode)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(props.value);
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        {...getNativeOptions({ ...props, value })}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="dark"
        accentColor={colors.primary}
        onValueChange={(_event, selection) => setValue(formatSelection(selection, props.mode))}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => props.onConfirm(value)} />
    </Sheet>
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
