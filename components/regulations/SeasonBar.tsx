import {
  addDays,
  countDaysBetween,
  getSeason,
  getSeasonRange,
  type IsoDate,
  type SeasonSegment,
} from '@saltchuck/domain';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useHasMinWidth';
import { formatDate } from '@/locales/formatDates';
import { formatShortStatus } from '@/locales/formatRules';

import { STATUS_STYLES } from './statusStyles';

/** The bar's width per character of a label, in days, on the narrowest phone. */
const DAYS_PER_CHARACTER = 8.5;
const MARKER_WIDTH = 6;

function Segment({ segment, date }: { segment: SeasonSegment; date: IsoDate }): ReactElement {
  const { start, end, status } = segment;
  const dayCount = countDaysBetween(start, end) + 1;
  const daysBeforeMarker = countDaysBetween(start, date);
  const daysAfterMarker = countDaysBetween(date, end);
  const isCurrent = daysBeforeMarker >= 0 && daysAfterMarker >= 0;
  // The current segment's label takes the wider side of the marker.
  const labelDayCount = isCurrent ? Math.max(daysBeforeMarker, daysAfterMarker) : dayCount;
  const alignSelf = daysBeforeMarker > daysAfterMarker ? 'flex-start' : 'flex-end';
  const label = formatShortStatus(status);
  const tone = tones[STATUS_STYLES[status.type].tone];

  return (
    <View style={{ flex: dayCount }}>
      <View
        style={[styles.segment, { backgroundColor: isCurrent ? colors[tone.color] : tone.border }]}
      >
        {labelDayCount >= label.length * DAYS_PER_CHARACTER && (
          <Text
            variant="tab"
            weight="semibold"
            align="center"
            color={isCurrent ? 'background' : 'textPrimary'}
            numberOfLines={1}
            style={{ alignSelf, width: `${(100 * labelDayCount) / dayCount}%` }}
          >
            {label}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Decorative: `SeasonDates` lists the same segments as text. */
export function SeasonBar({
  segments,
  date,
}: {
  segments: SeasonSegment[];
  date: IsoDate;
}): ReactElement {
  const { start, end } = getSeasonRange(getSeason(date));
  const elapsedRatio = (countDaysBetween(start, date) + 0.5) / (countDaysBetween(start, end) + 1);
  const monthNames = range(12).map((index) => formatDate(addDays(start, index * 31), 'shortMonth'));
  const isNarrow = useIsNarrowWindow();
  const currentMonthName = formatDate(date, 'shortMonth');

  return (
    <View aria-hidden style={styles.container}>
      <View>
        <View style={styles.bar}>
          {segments.map((segment) => (
            <Segment key={segment.start} segment={segment} date={date} />
          ))}
        </View>
        <View style={[styles.marker, { left: `${elapsedRatio * 100}%` }]} />
      </View>
      <View style={styles.months}>
        {monthNames.map((name) => (
          <Text
            key={name}
            variant="tab"
            align="center"
            color={name === currentMonthName ? 'textPrimary' : 'textMuted'}
            style={styles.month}
          >
            {isNarrow ? name[0] : name}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xs },
  bar: { height: 28, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.sm },
  segment: { flex: 1, justifyContent: 'center', marginHorizontal: 1 },
  marker: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.white,
  },
  months: { flexDirection: 'row' },
  month: { flexGrow: 1 },
});
