import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';
import { useToday } from '@/hooks/useClock';
import type { ForecastView } from '@/hooks/useForecast';
import { formatFetchTime } from '@/locales/formatWeather';

const ORIGIN_ICONS = {
  place: { icon: 'map-marker', iconColor: 'primary' },
  currentPosition: { icon: 'crosshairs-gps', iconColor: 'primary' },
  lastKnownPosition: { icon: 'crosshairs-question', iconColor: 'textSecondary' },
  previousPosition: { icon: 'map-marker-distance', iconColor: 'warning' },
} as const;

/** The location and time that a forecast is for. */
export function ForecastStamp({ view }: { view: ForecastView }): ReactElement {
  const { t } = useTranslation();
  const time = formatFetchTime(view.forecast.conditionsFetchedAt, useToday());
  const key = view.freshness === 'fresh' ? 'weather.updatedSubtitle' : 'weather.cachedSubtitle';
  return (
    <IconLabel
      {...ORIGIN_ICONS[view.origin.type]}
      label={t(key, { location: view.locationName, time })}
    />
  );
}
