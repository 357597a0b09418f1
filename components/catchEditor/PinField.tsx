import type { CatchPin, TripFields } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatPin, formatPinHint } from '@/locales/formatLogbook';

import { InlineValueRow } from './InlineValueRow';
import { PinPicker } from './PinPicker';

interface PinFieldProps {
  pin: CatchPin;
  trip: TripFields;
  onChange: (pin: CatchPin) => void;
}

export function PinField({ pin, trip, onChange }: PinFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('logbook.fields.pin');
  const coordinates = formatPin(pin);
  const value = coordinates ?? t('catchEditor.pin.none');
  const hint = formatPinHint(pin, trip);

  return (
    <>
      <Touchable
        aria-label={t('common.labelWithValue', { label, value })}
        accessibilityHint={hint}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      >
        <InlineValueRow
          icon="map-marker-outline"
          label={label}
          value={value}
          valueColor={coordinates ? 'textPrimary' : 'primary'}
        >
          {hint !== undefined && <Text variant="footnote">{hint}</Text>}
        </InlineValueRow>
      </Touchable>
      {isPickerOpen && (
        <PinPicker
          initialPin={pin}
          trip={trip}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(selectedPin) => {
            setIsPickerOpen(false);
            onChange(selectedPin);
          }}
        />
      )}
    </>
  );
}
