import { getCompassDirection, type HourlyConditions } from '@saltchuck/domain';
import { uniq } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { StatStrip } from '@/components/ui/StatStrip';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useForecast, useMissingForecastReason, type ForecastView } from '@/hooks/useForecast';
import { formatTenths, formatWholeNumber } from '@/locales/formatWeather';

import { ForecastStamp } from './ForecastStamp';

function openWeatherTab(): void {
  router.navigate('/weather');
}

function MissingForecastRow(): ReactElement {
  const { t } = useTranslation();
  const reason = useMissingForecastReason();
  const hasLocation = reason === 'loading' || reason === 'failed';
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="weather-windy" tone="info" />}
        title={t('weather.strip.title')}
        subtitle={t(`weather.strip.${hasLocation ? reason : 'noLocation'}`)}
        onPress={openWeatherTab}
      />
    </Card>
  );
}

function ConditionStats({
  windKn,
  windDirectionDegrees,
  gustKn,
  waveHeightM,
}: Partial<HourlyConditions>): ReactElement {
  const { t } = useTranslation();
  const windUnit =
    windDirectionDegrees === undefined
      ? t('weather.units.knots')
      : t('weather.units.knotsFrom', {
          direction: t(`weather.compass.${getCompassDirection(windDirectionDegrees)}`),
        });
  return (
    <StatStrip
      stats={[
        {
          value: formatWholeNumber(windKn),
          unit: windUnit,
          label: <IconLabel icon="weather-windy" label={t('weather.wind')} />,
        },
        {
          value: formatWholeNumber(gustKn),
          unit: t('weather.units.knots'),
          label: <IconLabel icon="windsock" label={t('weather.gusts')} />,
        },
        {
          value: formatTenths(waveHeightM),
          unit: t('weather.units.metres'),
          label: <IconLabel icon="waves" label={t('weather.waves')} />,
        },
      ]}
    />
  );
}

function AlertLabels({ view }: { view: ForecastView }): ReactElement {
  const { t } = useTranslation();
  const { warningStatus, outlook, freshness } = view;
  const warnings = warningStatus.type === 'unknown' ? [] : warningStatus.warnings;
  return (
    <>
      {uniq(warnings.map(({ name }) => name)).map((name) => (
        <IconLabel key={name} icon="alert" color="warning" weight="semibold" label={name} />
      ))}
      {outlook.type !== 'available' && (
        <IconLabel icon="weather-cloudy-clock" label={t(`weather.outlook.${outlook.type}.title`)} />
      )}
      {warningStatus.type !== 'current' && freshness !== 'refreshing' && (
        <IconLabel
          icon="help-circle-outline"
          color="warning"
          label={t('weather.warnings.unchecked')}
        />
      )}
    </>
  );
}

/** Home's summary of the present hour. */
export function WeatherStrip(): ReactElement {
  const view = useForecast();
  if (!view) return <MissingForecastRow />;

  const present = view.outlook.type === 'available' ? view.outlook.present : undefined;
  return (
    <Touchable onPress={openWeatherTab}>
      <Card>
        <ConditionStats {...present} />
        <Divider />
        <Row style={styles.footer}>
          <Column fill gap="xs">
            <AlertLabels view={view} />
            <ForecastStamp view={view} />
          </Column>
          <Icon name="chevron-right" size="md" />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.row, paddingVertical: spacing.sm },
});
