import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { ForecastView } from '@/hooks/useForecast';
import { useDeviceStore } from '@/hooks/useStores';

import { ForecastStamp } from './ForecastStamp';

export function WeatherHeader({ view }: { view: ForecastView | undefined }): ReactElement {
  const { t } = useTranslation();
  const placeName = useDeviceStore('forecast', (state) => state.place?.name);
  return (
    <TabHeader
      title={t('weather.title')}
      subtitle={view ? <ForecastStamp view={view} /> : placeName}
      trailing={
        <IconButton
          variant="raised"
          icon="map-search-outline"
          label={t('weather.places.title')}
          onPress={() => router.push('/weather-place')}
        />
      }
    />
  );
}
