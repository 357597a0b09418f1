import {
  detectArea,
  findArea,
  getCatchLocation,
  type CatchPin,
  type Position,
  type TripFields,
} from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PositionButton } from '@/components/logbook/PositionButton';
import { AreaMap } from '@/components/map/AreaMap';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { ScreenFrame } from '@/components/ui/Screen';
import { useOptionalContent } from '@/hooks/useContent';
import { formatPin, formatPinHint } from '@/locales/formatLogbook';

interface PinPickerProps {
  initialPin: CatchPin;
  trip: TripFields;
  onConfirm: (pin: CatchPin) => void;
  onCancel: () => void;
}

export function PinPicker({ initialPin, trip, onConfirm, onCancel }: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const [pin, setPin] = useState(initialPin);
  const { areaId, subareaId } = getCatchLocation(pin, trip);
  const area = content && findArea(content, areaId);
  const { lat, lon } = pin;
  const position = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const hint = formatPinHint(pin, trip);
  const title = t('catchEditor.pin.title');

  function movePin(target: Position): void {
    setPin({ lat: target.lat, lon: target.lon, ...(content && detectArea(content, target)) });
  }

  const removeButton = (
    <IconButton
      icon="map-marker-remove-outline"
      color="danger"
      label={t('catchEditor.pin.remove')}
      onPress={() => onConfirm({})}
    />
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <GestureHandlerRootView>
        <ScreenFrame
          header={
            <StackHeader
              hasCloseButton
              title={title}
              subtitle={formatPin(pin)}
              trailing={position && removeButton}
              onClose={onCancel}
            />
          }
          footer={
            <>
              {area && (
                <IconLabel icon="information-outline" label={hint ?? t('catchEditor.pin.hint')} />
              )}
              <PositionButton isPrecisionRequired onLocate={movePin} />
              <Button label={t('common.done')} onPress={() => onConfirm(pin)} />
            </>
          }
        >
          {area ? (
            <AreaMap
              area={area}
              subareaId={subareaId}
              date={trip.date}
              pin={position}
              onSelectPosition={movePin}
            />
          ) : (
            <EmptyState
              picture="map-marker-question-outline"
              tone="info"
              title={t('catchEditor.pin.noMapTitle')}
              text={t('catchEditor.pin.noMapText')}
            />
          )}
        </ScreenFrame>
      </GestureHandlerRootView>
    </Modal>
  );
}
