import { findPeakKn, type HourlyConditions } from '@saltchuck/domain';
import { clamp } from 'es-toolkit/math';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { Section } from '@/components/ui/Section';
import { colors, maxFontScales, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { formatWholeNumber } from '@/locales/formatWeather';

import { HourColumn, RowLabelColumn } from './HourColumn';
import { WindOverview } from './WindOverview';

const BASE_COLUMN_WIDTH = 52;
const INITIAL_COLUMN_COUNT = 8;

interface HourlyForecastProps {
  hours: HourlyConditions[];
  present: HourlyConditions | undefined;
}

export function HourlyForecast({ hours, present }: HourlyForecastProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const columnWidth = Math.round(BASE_COLUMN_WIDTH * clamp(fontScale, 1, maxFontScales.body));
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const scrollRef = useRef<Animated.ScrollView>(null);
  const fractionPerPixel = contentWidth > viewportWidth ? 1 / contentWidth : 0;
  const startFraction = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    startFraction.set(contentOffset.x * fractionPerPixel);
  });
  const peakGustKn = findPeakKn(hours, 'gustKn');
  const hasChart = hours.length > 1 && findPeakKn(hours, 'windKn') !== undefined;

  function scrollToFraction(fraction: number): void {
    const columnIndex = Math.round((fraction * contentWidth - viewportWidth / 2) / columnWidth);
    scrollRef.current?.scrollTo({ x: Math.max(columnIndex, 0) * columnWidth });
  }

  const columns = hours.map((hour) => (
    <HourColumn
      key={hour.time}
      conditions={hour}
      isPresent={hour === present}
      today={today}
      minWidth={columnWidth}
    />
  ));

  return (
    <Section
      title={t('weather.hourly.title', { count: hours.length })}
      detail={
        peakGustKn
          ? t('weather.hourly.peakGust', { speed: formatWholeNumber(peakGustKn) })
          : undefined
      }
    >
      <Card>
        {hasChart && (
          <WindOverview
            hours={hours}
            startFraction={startFraction}
            visibleFraction={viewportWidth * fractionPerPixel}
            onTap={scrollToFraction}
          />
        )}
        <View style={styles.table}>
          <RowLabelColumn />
          <Animated.ScrollView
            ref={scrollRef}
            horizontal
            // A partly hidden column would show 25 knots as 5.
            snapToInterval={columnWidth}
            contentContainerStyle={styles.columns}
            onScroll={trackScroll}
            showsHorizontalScrollIndicator={false}
            onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
            onContentSizeChange={(width) => setContentWidth(width)}
          >
            {columns.slice(0, INITIAL_COLUMN_COUNT)}
            <Deferred>{columns.slice(INITIAL_COLUMN_COUNT)}</Deferred>
          </Animated.ScrollView>
          <LinearGradient
            colors={[colors.surfaceTransparent, colors.surface]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.edgeFade}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', paddingVertical: spacing.md },
  columns: { paddingRight: spacing.lg },
  edgeFade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.xxl,
    pointerEvents: 'none',
  },
});
