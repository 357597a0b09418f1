import { STRONG_WIND_KN, type HourlyConditions } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Line, LinearGradient, Path, Stop, Text as SvgText } from 'react-native-svg';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, spacing, textStyles } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { formatDayName } from '@/locales/formatWeather';

import { computeWindChart, type DaySpan } from './windChartGeometry';

export const PLOT_HEIGHT = 64;
export const CHART_HEIGHT = PLOT_HEIGHT + 20;
const MIN_LABEL_WIDTHS = { weekday: 76, shortWeekday: 40 };

const STROKES = {
  wind: { stroke: colors.info, strokeWidth: 2.5, strokeLinecap: 'round' },
  gusts: { stroke: colors.textSecondary, strokeWidth: 1.25, strokeLinecap: 'round' },
  strongWind: { stroke: colors.warning, strokeWidth: 1, strokeDasharray: '3 3' },
} as const;

function LegendItem({
  series,
  label,
}: {
  series: keyof typeof STROKES;
  label: string;
}): ReactElement {
  return (
    <Row gap="xs">
      <Svg width={18} height={4}>
        <Line x1={1.5} x2={16.5} y1={2} y2={2} {...STROKES[series]} />
      </Svg>
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

export function WindChartLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden wrap style={styles.legend}>
      <LegendItem series="wind" label={t('weather.wind')} />
      <LegendItem series="gusts" label={t('weather.gusts')} />
      <LegendItem
        series="strongWind"
        label={t('weather.hourly.strongWind', { speed: STRONG_WIND_KN })}
      />
    </Row>
  );
}

function DayMarker({ date, x, width }: DaySpan): ReactElement {
  const today = useToday();
  const pattern = width >= MIN_LABEL_WIDTHS.weekday ? 'weekday' : 'shortWeekday';
  return (
    <G>
      {x > 0 && <Line x1={x} x2={x} y2={CHART_HEIGHT} stroke={colors.border} />}
      {width >= MIN_LABEL_WIDTHS[pattern] && (
        <SvgText
          x={x > 0 ? x + spacing.sm : 0}
          y={CHART_HEIGHT - spacing.xs}
          fontFamily={textStyles.caption.fontFamily}
          fontSize={textStyles.caption.fontSize}
          fill={date === today ? colors.textPrimary : colors.textMuted}
        >
          {formatDayName(date, today, pattern)}
        </SvgText>
      )}
    </G>
  );
}

export function WindChart({
  hours,
  width,
}: {
  hours: HourlyConditions[];
  width: number;
}): ReactElement {
  const chart = computeWindChart(hours, { width, height: PLOT_HEIGHT });
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id="windFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.info} stopOpacity={0.4} />
          <Stop offset="1" stopColor={colors.info} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {chart.days.map((day) => (
        <DayMarker key={day.date} {...day} />
      ))}
      <Line x2={width} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.border} />
      <Path d={chart.windArea} fill="url(#windFill)" />
      <Line x2={width} y1={chart.strongWindY} y2={chart.strongWindY} {...STROKES.strongWind} />
      <Path d={chart.gustLine} fill="none" {...STROKES.gusts} />
      <Path d={chart.windLine} fill="none" {...STROKES.wind} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: 0 },
});
