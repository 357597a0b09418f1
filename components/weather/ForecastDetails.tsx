import { isForecastStale } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNow } from '@/hooks/useClock';
import type { ForecastView } from '@/hooks/useForecast';

import { CacheNotice } from './CacheNotice';
import { ConditionsCard } from './ConditionsCard';
import { HourlyForecast } from './HourlyForecast';
import { MarineBulletins } from './MarineBulletins';
import { MarineWarnings } from './MarineWarnings';
import { WeatherAttribution } from './WeatherAttribution';

export function ForecastDetails({ view }: { view: ForecastView }): ReactElement {
  const { t } = useTranslation();
  const { forecast, outlook } = view;
  const isStale = isForecastStale(forecast, useNow());
  return (
    <>
      <CacheNotice view={view} />
      {outlook.type === 'available' && outlook.present && (
        <ConditionsCard conditions={outlook.present} isStale={isStale} />
      )}
      <MarineWarnings view={view} />
      {outlook.type === 'available' ? (
        // The key resets the table's scroll offset when its first column changes.
        <HourlyForecast
          key={`${forecast.placeName}/${outlook.present?.time}`}
          hours={outlook.hours}
          present={outlook.present}
        />
      ) : (
        <Card>
          <EmptyState
            picture="weather-cloudy-clock"
            tone="info"
            title={t(`weather.outlook.${outlook.type}.title`)}
            text={t(`weather.outlook.${outlook.type}.text`)}
          />
        </Card>
      )}
      <MarineBulletins weather={forecast} />
      <WeatherAttribution />
    </>
  );
}
