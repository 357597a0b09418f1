import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/useClock';
import type { ForecastView } from '@/hooks/useForecast';
import { useDeviceStore } from '@/hooks/useStores';
import { formatInstant } from '@/locales/formatDates';

export function CacheNotice({ view }: { view: ForecastView }): ReactNode {
  const { t } = useTranslation();
  const { forecast, freshness, origin } = view;
  const time = formatInstant(forecast.conditionsFetchedAt, useToday());
  const refresh = useDeviceStore('forecast', (state) => state.refresh);
  if (freshness === 'fresh' || freshness === 'refreshing') return null;

  return (
    <Notice
      tone="info"
      icon="cloud-off-outline"
      title={t(`weather.cache.${freshness}`)}
      text={
        origin.type === 'previousPosition'
          ? t('weather.cache.distantText', { time, distanceKm: Math.round(origin.distanceKm) })
          : t('weather.cache.text', { time })
      }
      trailing={
        <IconButton icon="refresh" color="info" label={t('weather.refresh')} onPress={refresh} />
      }
    />
  );
}
