import { isGuideLogOverdue, sumCatches, type Catch, type Trip } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { StatStrip } from '@/components/ui/StatStrip';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useOptionalContent } from '@/hooks/useContent';
import { formatTime } from '@/locales/formatDates';
import { formatLocationName } from '@/locales/formatNames';

import { GuideDeadline } from './GuideDeadline';
import { GuideTripTitle } from './GuideTripTitle';

interface GuideTripSummaryProps {
  trip: Trip;
  catches: Catch[];
  failureText?: string;
}

export function GuideTripSummary({
  trip,
  catches,
  failureText,
}: GuideTripSummaryProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const isOverdue = isGuideLogOverdue(trip, useToday());
  const { kept, released } = sumCatches(catches);
  const start = formatTime(trip.startTime);
  const times = trip.endTime
    ? t('dates.range', { start, end: formatTime(trip.endTime) })
    : t('guide.trip.startedAt', { start });

  return (
    <Card hero="teal">
      <Column gap="md" style={styles.details}>
        <GuideTripTitle trip={trip} subtitle={times} />
        <IconLabel
          variant="body"
          icon="map-marker-outline"
          iconColor="primary"
          label={formatLocationName(content, trip)}
        />
        {(isOverdue || failureText !== undefined) && (
          <GuideDeadline trip={trip} failureText={failureText} />
        )}
      </Column>
      <Divider />
      <StatStrip
        stats={[
          { value: String(trip.anglers), label: t('guide.trip.clients', { count: trip.anglers }) },
          { value: String(kept), label: t('logbook.dispositions.kept') },
          { value: String(released), label: t('logbook.dispositions.released') },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.lg },
});
