import { searchPlaces } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useOptionalContent } from '@/hooks/useContent';
import { useDeviceStore } from '@/hooks/useStores';

import { DeviceLocationRow, PlaceList } from './PlaceList';

function CoastalPlaces({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const { refresh, refreshStatus } = useDeviceStore('content', (state) => state);
  if (!content) {
    const isLoading = refreshStatus === 'refreshing';
    return (
      <EmptyState
        picture="cloud-download-outline"
        tone="warning"
        title={t('weather.places.notDownloaded.title')}
        text={t('weather.places.notDownloaded.text')}
        action={{ icon: 'refresh', label: t('common.tryAgain'), isLoading, onPress: refresh }}
      />
    );
  }

  const places = searchPlaces(content.places, query);
  if (places.length > 0) return <PlaceList title={t('weather.places.all')} places={places} />;
  return (
    <EmptyState
      picture="map-search-outline"
      tone="info"
      title={t('weather.places.noResults.title')}
      text={t('weather.places.noResults.text')}
    />
  );
}

export function PlacePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const forecasts = useDeviceStore('forecast', (state) => state.forecasts);
  const recentPlaces = forecasts.flatMap(({ placeName, lat, lon }) =>
    placeName === undefined ? [] : [{ name: placeName, lat, lon }],
  );
  const isBrowsing = query.trim() === '';
  return (
    <Screen header={<StackHeader hasCloseButton title={t('weather.places.title')} />}>
      <SearchField label={t('weather.places.search')} value={query} onChangeText={setQuery} />
      {isBrowsing && <DeviceLocationRow />}
      {isBrowsing && recentPlaces.length > 0 && (
        <PlaceList title={t('weather.places.recent')} places={recentPlaces} />
      )}
      <CoastalPlaces query={query} />
    </Screen>
  );
}
