import { groupBy } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/useClock';
import type { ForecastView } from '@/hooks/useForecast';
import { formatInstant } from '@/locales/formatDates';

function WarningList({ view: { warningStatus } }: { view: ForecastView }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (warningStatus.type === 'unknown') return null;

  const time = formatInstant(warningStatus.fetchedAt, today);
  const warningsByName = groupBy(warningStatus.warnings, ({ name }) => name);
  return Object.entries(warningsByName).map(([name, warnings]) => {
    const location = warnings.map(({ locationName }) => locationName).join('\n');
    const text =
      warningStatus.type === 'current'
        ? location
        : t('weather.warnings.cachedLocation', { location, time });
    return <Notice key={name} tone="warning" title={name} text={text} />;
  });
}

function WarningCheckNotice({ view }: { view: ForecastView }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { warningStatus, freshness, forecast } = view;
  const isEmpty = warningStatus.type !== 'unknown' && warningStatus.warnings.length === 0;

  if (warningStatus.type === 'current') {
    const areaName = forecast.marineForecast?.areaName;
    return isEmpty && <Notice tone="neutral" title={t('weather.warnings.none')} text={areaName} />;
  }
  if (freshness === 'refreshing') {
    return <Notice tone="neutral" icon="sync" title={t('weather.warnings.checking')} />;
  }
  return (
    <Notice
      tone="warning"
      icon="help-circle-outline"
      title={t('weather.warnings.unchecked')}
      text={
        isEmpty
          ? t('weather.warnings.previouslyNone', {
              time: formatInstant(warningStatus.fetchedAt, today),
            })
          : t('weather.warnings.uncheckedText')
      }
    />
  );
}

export function MarineWarnings({ view }: { view: ForecastView }): ReactElement {
  return (
    <>
      <WarningList view={view} />
      <WarningCheckNotice view={view} />
    </>
  );
}
