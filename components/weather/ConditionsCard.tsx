import { getSkyCondition, type HourlyConditions } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatTenths, formatWholeNumber, formatWindLabel } from '@/locales/formatWeather';

import { WindCompass } from './WindCompass';

const SKY_ICONS = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  freezingDrizzle: 'weather-snowy-rainy',
  rain: 'weather-pouring',
  freezingRain: 'weather-snowy-rainy',
  showers: 'weather-rainy',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning',
} as const;

interface MeasurementProps {
  icon: IconName;
  label: string;
  value: string;
}

function Measurement({ icon, label, value }: MeasurementProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="group" aria-label={t('common.labelWithValue', { label, value })} gap="xs">
      <Icon name={icon} size="md" />
      <Text variant="strong">{value}</Text>
    </Row>
  );
}

interface ConditionsCardProps {
  conditions: HourlyConditions;
  isStale: boolean;
}

export function ConditionsCard({ conditions, isStale }: ConditionsCardProps): ReactElement {
  const { t } = useTranslation();
  const { windKn, gustKn, windDirectionDegrees, waveHeightM, temperatureC, weatherCode } =
    conditions;
  const sky = weatherCode === undefined ? undefined : getSkyCondition(weatherCode);
  return (
    <Card hero="blue" style={styles.card}>
      <Column fill gap="xxs">
        <Text variant="label" color="textSecondary">
          {formatWindLabel(windDirectionDegrees)}
        </Text>
        <Row wrap align="baseline" style={styles.speed}>
          <Row gap="xs" align="baseline">
            <Text variant="display">{formatWholeNumber(windKn)}</Text>
            <Text variant="headline">{t('weather.units.knots')}</Text>
          </Row>
          <Text variant="large" color="textSecondary">
            {t('weather.present.gusts', { speed: formatWholeNumber(gustKn) })}
          </Text>
        </Row>
        <Row wrap style={styles.measurements}>
          <Measurement
            icon="waves"
            label={t('weather.waves')}
            value={t('weather.present.waveHeight', { height: formatTenths(waveHeightM) })}
          />
          <Measurement
            icon="thermometer"
            label={t('weather.present.temperatureLabel')}
            value={t('weather.present.temperature', { degrees: formatWholeNumber(temperatureC) })}
          />
          {sky && (
            <Measurement
              icon={SKY_ICONS[sky]}
              label={t('weather.present.skyLabel')}
              value={t(`weather.sky.${sky}`)}
            />
          )}
        </Row>
        {isStale && <Text variant="footnote">{t('weather.present.cached')}</Text>}
      </Column>
      <WindCompass fromDegrees={windDirectionDegrees} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.row,
    paddingLeft: spacing.lg,
  },
  speed: { columnGap: spacing.sm, rowGap: 0 },
  measurements: { columnGap: spacing.md, rowGap: spacing.xs, marginBottom: spacing.xxs },
});
