import type { Place } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/useClock';
import { useDeviceStore, useServices } from '@/hooks/useStores';
import { formatInstant } from '@/locales/formatDates';
import { playHaptic } from '@/services/device/haptics';
import { navigateBack } from '@/services/device/navigation';

/** Returns a function that applies the choice and closes the picker. */
function useChoosePlace(): (place: Place | undefined) => void {
  const { t } = useTranslation();
  const selectPlace = useDeviceStore('forecast', (state) => state.selectPlace);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  return (place) => {
    playHaptic('selection');
    selectPlace(place).catch(() => showToast(t('weather.places.saveFailed'), 'warning'));
    navigateBack();
  };
}

function SelectedPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone="primary" icon="check" label={t('weather.places.selected')} />;
}

export function DeviceLocationRow(): ReactElement {
  const { t } = useTranslation();
  const choosePlace = useChoosePlace();
  const { openSettings } = useServices();
  const hasPlace = useDeviceStore('forecast', (state) => state.place !== undefined);
  const { position, requestPosition } = useDeviceStore('location', (state) => state);
  const { status } = position;
  const isBlocked = status === 'denied' || status === 'disabled';

  function chooseDeviceLocation(): void {
    void requestPosition();
    choosePlace(undefined);
  }

  return (
    <RowGroup>
      <ListRow
        icon={isBlocked ? 'crosshairs-off' : 'crosshairs-gps'}
        title={t('weather.places.useLocation')}
        subtitle={t(
          isBlocked ? 'weather.places.locationBlocked' : 'weather.places.useLocationText',
        )}
        trailing={!hasPlace && status === 'located' && <SelectedPill />}
        endIcon={isBlocked ? 'open-in-new' : null}
        onPress={isBlocked ? openSettings : chooseDeviceLocation}
      />
    </RowGroup>
  );
}

export function PlaceList({ title, places }: { title: string; places: Place[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const choosePlace = useChoosePlace();
  const selectedName = useDeviceStore('forecast', (state) => state.place?.name);
  const forecasts = useDeviceStore('forecast', (state) => state.forecasts);

  function describeCache({ name }: Place): string | undefined {
    const fetchedAt = forecasts.find(({ placeName }) => placeName === name)?.conditionsFetchedAt;
    return fetchedAt && t('weather.places.savedAt', { time: formatInstant(fetchedAt, today) });
  }

  return (
    <Section title={title}>
      <RowGroup>
        {places.map((place) => (
          <ListRow
            key={place.name}
            icon="map-marker-outline"
            iconColor="textSecondary"
            title={place.name}
            subtitle={describeCache(place)}
            trailing={place.name === selectedName && <SelectedPill />}
            endIcon={null}
            onPress={() => choosePlace(place)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
