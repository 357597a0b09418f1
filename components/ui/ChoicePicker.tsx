import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { colors, fonts } from '@/constants/theme';

import { Button } from './Button';
import type { Choice, ChoiceProps } from './Chip';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface ChoicePickerProps<Value extends string> extends ChoiceProps<Value> {
  /** One of `choices`: a native picker cannot show an empty selection. */
  value: Value;
  /** What the closed picker looks like, such as a `MenuChip` or a `ValueRow`. */
  children: ReactNode;
}

function renderItems(choices: readonly Choice<string>[]): ReactElement[] {
  return choices.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

function WheelPicker<Value extends string>({
  label,
  choices,
  value,
  onChange,
  children,
}: ChoicePickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [pendingValue, setPendingValue] = useState<Value>();
  const selectedLabel = choices.find((choice) => choice.value === value)?.label;

  return (
    <>
      <Touchable
        aria-label={t('common.labelWithValue', { label, value: selectedLabel })}
        onPress={() => {
          Keyboard.dismiss();
          setPendingValue(value);
        }}
      >
        {children}
      </Touchable>
      {pendingValue !== undefined && (
        <Sheet title={label} onClose={() => setPendingValue(undefined)}>
          <Picker
            accessibilityLabel={label}
            selectedValue={pendingValue}
            onValueChange={setPendingValue}
            itemStyle={styles.wheelItem}
          >
            {renderItems(choices)}
          </Picker>
          <Button
            label={t('common.done')}
            onPress={() => {
              setPendingValue(undefined);
              onChange(pendingValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function DialogPicker<Value extends string>({
  label,
  choices,
  value,
  onChange,
  children,
}: ChoicePickerProps<Value>): ReactElement {
  return (
    <View>
      {children}
      <View style={styles.transparentOverlay}>
        <Picker
          mode="dialog"
          prompt={label}
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={onChange}
          style={styles.dialogPicker}
        >
          {renderItems(choices)}
        </Picker>
      </View>
    </View>
  );
}

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

/** The platform's own choice picker: a wheel in a sheet on iOS, a dialog on Android. */
export function ChoicePicker<Value extends string>(props: ChoicePickerProps<Value>): ReactElement {
  // Both native pickers also report a selection that equals `value`.
  function emitChange(selectedValue: Value): void {
    if (selectedValue !== props.value) props.onChange(selectedValue);
  }
  return <PlatformPicker {...props} onChange={emitChange} />;
}

const styles = StyleSheet.create({
  wheelItem: { color: colors.textPrimary, fontFamily: fonts.medium },
  // TalkBack skips a view with an opacity of 0. Yoga resolves an absolute view's percentage height
  // against the available space instead of the parent's height, so the size comes from `inset`.
  transparentOverlay: { position: 'absolute', inset: 0, opacity: 0.001 },
  dialogPicker: { flex: 1, color: colors.textPrimary, backgroundColor: colors.surface },
});
