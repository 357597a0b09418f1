import { findPeakKn, type HourlyConditions } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useDerivedValue,
  useScrollOffset,
} from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { formatWholeNumber } from '@/locales/formatWeather';

import { HourColumn, RowLabelColumn } from './HourColumn';
import { WindOverview } from './WindOverview';

interface HourlyForecastProps {
  hours: HourlyConditions[];
  present: HourlyConditions | undefined;
}

export function HourlyForecast({ hours, present }: HourlyForecastProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const fractionPerPixel = contentWidth > viewportWidth ? 1 / contentWidth : 0;
  const startFraction = useDerivedValue(() => scrollOffset.get() * fractionPerPixel);
  const peakGustKn = findPeakKn(hours, 'gustKn');
  const hasChart = hours.length > 1 && findPeakKn(hours, 'windKn') !== undefined;

  function scrollToFraction(fraction: number): void {
    scrollRef.current?.scrollTo({ x: Math.max(fraction * contentWidth - viewportWidth / 2, 0) });
  }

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
            showsHorizontalScrollIndicator={false}
            onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
            onContentSizeChange={(width) => setContentWidth(width)}
          >
            {hours.map((hour) => (
              <HourColumn
                key={hour.time}
                conditions={hour}
                isPresent={hour === present}
                today={today}
              />
            ))}
          </Animated.ScrollView>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', paddingVertical: spacing.md },
});
