import type { Trip } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/locales/formatDates';

import { GuideStatusPill } from './GuideStatusPill';

export function GuideTripTitle({ trip, subtitle }: { trip: Trip; subtitle: string }): ReactElement {
  return (
    <Row wrap justify="space-between">
      <Column gap="xxs" style={styles.texts}>
        <Text variant="headline">{formatDate(trip.date, 'weekdayMonthDay')}</Text>
        <Text variant="footnote">{subtitle}</Text>
      </Column>
      <GuideStatusPill trip={trip} />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1 },
});
