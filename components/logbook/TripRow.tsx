import { isTripUnderWay, sumCatches, type IsoDate, type Trip } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useOptionalContent } from '@/hooks/useContent';
import { useUserStore } from '@/hooks/useStores';
import { useTripCatches } from '@/hooks/useTrip';
import { formatDate, formatTime } from '@/locales/formatDates';
import { formatCatchTotals, joinDetails, preventBreaksAtDashes } from '@/locales/formatLogbook';
import { formatLocationName } from '@/locales/formatNames';

/** With less width than this for the text, the sync state moves below it. */
const MIN_TEXT_WIDTH = 112;

const SYNC_STATE_STYLES = {
  local: { icon: 'cloud-upload-outline', color: 'warning' },
  synced: { icon: 'cloud-check-outline', color: 'textSecondary' },
  conflict: { icon: 'sync-alert', color: 'warning' },
} as const;

function DateTile({ date, isToday }: { date: IsoDate; isToday: boolean }): ReactElement {
  const { color, tint } = tones[isToday ? 'primary' : 'neutral'];
  return (
    <View style={[styles.dateTile, { backgroundColor: tint }]}>
      <Text variant="caption" color={color}>
        {formatDate(date, 'shortMonth')}
      </Text>
      <Text variant="headline" color={isToday ? color : 'textPrimary'}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

interface TripRowProps {
  trip: Trip;
  isExpanded: boolean;
  onPress: () => void;
}

export function TripRow({ trip, isExpanded, onPress }: TripRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const content = useOptionalContent();
  const { fontScale } = useWindowDimensions();
  const catches = useTripCatches(trip.id);
  const hasQueuedPhoto = useUserStore('logbook', ({ photoStatusByKey }) =>
    catches.some(({ photoKey }) => photoKey !== undefined && photoKey in photoStatusByKey),
  );
  const syncState = trip.syncState === 'synced' && hasQueuedPhoto ? 'local' : trip.syncState;
  const summary = isTripUnderWay(trip, today)
    ? t('logbook.since', { time: formatTime(trip.startTime) })
    : formatCatchTotals(sumCatches(catches));

  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.row, isExpanded && styles.expandedRow]}
    >
      <DateTile date={trip.date} isToday={trip.date === today} />
      <Row fill wrap gap="xs">
        <Column gap="xxs" style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="strong">{preventBreaksAtDashes(formatLocationName(content, trip))}</Text>
          <Text variant="footnote">
            {joinDetails([trip.guided && t('logbook.guided'), summary])}
          </Text>
        </Column>
        <IconLabel
          {...SYNC_STATE_STYLES[syncState]}
          weight="medium"
          label={t(`logbook.syncStates.${syncState}`)}
        />
      </Row>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="md" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.row,
  },
  expandedRow: { backgroundColor: colors.surfaceRaised },
  dateTile: { minWidth: 44, alignItems: 'center', padding: 3, borderRadius: radii.md },
  texts: { flexGrow: 1, flexShrink: 1 },
});
