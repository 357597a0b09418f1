import { findPeakKn, type HourlyConditions } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Column } from '@/components/ui/Layout';
import { colors, radii, spacing } from '@/constants/theme';
import { formatWholeNumber } from '@/locales/formatWeather';

import { CHART_HEIGHT, PLOT_HEIGHT, WindChart, WindChartLegend } from './WindChart';

/** Each fraction is 0..1 of the time span of `hours`. */
interface WindOverviewProps {
  hours: HourlyConditions[];
  startFraction: SharedValue<number>;
  visibleFraction: number;
  onTap: (fraction: number) => void;
}

/** The wind chart, with a highlight over the hours that the table below it shows. */
export function WindOverview({
  hours,
  startFraction,
  visibleFraction,
  onTap,
}: WindOverviewProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const highlightStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: startFraction.get() * width }],
  }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onTap(x / width));

  return (
    <Column gap="sm" style={styles.overview}>
      <WindChartLegend />
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="img"
          aria-label={t('weather.hourly.chartLabel', {
            wind: formatWholeNumber(findPeakKn(hours, 'windKn')),
            gust: formatWholeNumber(findPeakKn(hours, 'gustKn')),
          })}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.chart}
        >
          <Animated.View
            style={[styles.highlight, { width: visibleFraction * width }, highlightStyle]}
          />
          <WindChart hours={hours} width={width} />
        </View>
      </GestureDetector>
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: {
    paddingHorizontal: spacing.row,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
  highlight: {
    position: 'absolute',
    height: PLOT_HEIGHT,
    borderRadius: radii.sm,
    backgroundColor: colors.border,
  },
});
