import {
  getFisheryDate,
  getFisheryTime,
  STRONG_WIND_KN,
  type HourlyConditions,
  type IsoDate,
} from '@saltchuck/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import {
  formatDayName,
  formatHour,
  formatTenths,
  formatWholeNumber,
  formatWindLabel,
} from '@/locales/formatWeather';

const ROW_NAMES = ['wind', 'gusts', 'waves', 'rain'] as const;

/** Divides its height equally, which aligns it with the rows of `HourColumn` at any text size. */
export function RowLabelColumn(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column aria-hidden gap="sm" style={styles.labels}>
      <Text variant="caption">{t('weather.hourly.time')}</Text>
      {ROW_NAMES.map((name) => (
        <Column key={name} fill justify="center">
          <Text variant="caption" color="textSecondary">
            {t(`weather.hourly.rows.${name}`)}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

function WindCell({ windKn, windDirectionDegrees }: HourlyConditions): ReactElement {
  const isStrong = windKn !== undefined && Math.round(windKn) >= STRONG_WIND_KN;
  return (
    <Row gap="xxs">
      {windDirectionDegrees !== undefined && (
        <View style={{ transform: [{ rotate: `${windDirectionDegrees}deg` }] }}>
          <Icon name="arrow-down" size="sm" color={isStrong ? 'warning' : 'info'} />
        </View>
      )}
      <Text weight="bold" color={isStrong ? 'warning' : 'textPrimary'}>
        {formatWholeNumber(windKn)}
      </Text>
    </Row>
  );
}

interface HourColumnProps {
  conditions: HourlyConditions;
  isPresent: boolean;
  today: IsoDate;
  minWidth: number;
}

export const HourColumn = memo(function HourColumn({
  conditions,
  isPresent,
  today,
  minWidth,
}: HourColumnProps): ReactElement {
  const { t } = useTranslation();
  const { time, precipitationMm } = conditions;
  const date = getFisheryDate(new Date(time));
  const isDayStart = !isPresent && getFisheryTime(new Date(time)) === '00:00';
  const texts = {
    day: formatDayName(date, today, 'weekday'),
    hour: isPresent ? t('weather.hourly.now') : formatHour(time),
    windLabel: formatWindLabel(conditions.windDirectionDegrees),
    wind: formatWholeNumber(conditions.windKn),
    gust: formatWholeNumber(conditions.gustKn),
    waves: formatTenths(conditions.waveHeightM),
    rain: precipitationMm === 0 ? '0' : formatTenths(precipitationMm),
  };
  return (
    <Column
      accessible
      role="group"
      aria-label={t('weather.hourly.columnLabel', texts)}
      gap="sm"
      align="center"
      style={[styles.column, { minWidth }, isDayStart && styles.dayStart]}
    >
      <Text variant="caption" color={isPresent || isDayStart ? 'textPrimary' : 'textMuted'}>
        {isDayStart ? formatDayName(date, today, 'shortWeekday') : texts.hour}
      </Text>
      <WindCell {...conditions} />
      <Text>{texts.gust}</Text>
      <Text>{texts.waves}</Text>
      <Text color={precipitationMm ? 'info' : 'textMuted'}>{texts.rain}</Text>
    </Column>
  );
});

const styles = StyleSheet.create({
  labels: {
    paddingLeft: spacing.row,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  column: { paddingHorizontal: spacing.xs },
  dayStart: { borderLeftWidth: 1, borderLeftColor: colors.borderStrong },
});
