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
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PositionButton } from '@/components/logbook/PositionButton';
import { AreaMap } from '@/components/map/AreaMap';
import { MapAttribution } from '@/components/map/MapAttribution';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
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
    <Overlay label={title} onClose={onCancel}>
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
              <PositionButton isPrecisionRequired onLocate={movePin} />
              <Button label={t('common.done')} onPress={() => onConfirm(pin)} />
            </>
          }
        >
          {area ? (
            <>
              <AreaMap
                area={area}
                subareaId={subareaId}
                date={trip.date}
                pin={position}
                onSelectPosition={movePin}
              />
              <MapAttribution hint={formatPinHint(pin, trip) ?? t('catchEditor.pin.hint')} />
            </>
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
    </Overlay>
  );
}
