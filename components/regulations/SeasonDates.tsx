import {
  findNextChange,
  getSeason,
  getSeasonTimeline,
  type RegulationQuery,
} from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useContent } from '@/hooks/useContent';
import { formatDate, formatRelativeDate, formatSeason } from '@/locales/formatDates';
import { formatStatus } from '@/locales/formatRules';

import { SeasonBar } from './SeasonBar';

/** The open and closed dates of a species in the season of `query.date`, and the next change. */
export function SeasonDates({ query }: { query: RegulationQuery }): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const today = useToday();
  const segments = getSeasonTimeline(content, query);
  const nextChange = findNextChange(content, query);

  return (
    <Column gap="sm">
      <Text variant="label">
        {t('regulations.season.title', { season: formatSeason(getSeason(query.date)) })}
      </Text>
      <SeasonBar segments={segments} date={query.date} />
      <Column gap="xxs">
        {segments.map(({ start, end, status }) => {
          const color = start <= query.date && query.date <= end ? 'textPrimary' : 'textSecondary';
          return (
            <View key={start} accessible style={styles.period}>
              <Text variant="footnote" color={color}>
                {t('dates.range', {
                  start: formatDate(start, 'monthDay'),
                  end: formatDate(end, 'monthDay'),
                })}
              </Text>
              <Text variant="footnote" color={color}>
                {formatStatus(status)}
              </Text>
            </View>
          );
        })}
      </Column>
      <Row>
        <Icon name="calendar-arrow-right" size="md" color="primary" />
        {nextChange ? (
          <Text variant="footnote">
            <Text variant="footnote" weight="semibold" color="textPrimary">
              {t('regulations.season.nextChange', {
                date: formatRelativeDate(nextChange.date, today),
              })}
            </Text>
            {formatStatus(nextChange.status)}
          </Text>
        ) : (
          <Text variant="footnote">{t('regulations.season.noChange')}</Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  period: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
