import type { IsoDate } from '@saltchuck/domain';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { colors, radii, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import type { LogbookRowData } from '@/hooks/useLogbookItems';
import { formatDate } from '@/locales/formatDates';

import { CATCH_ROW_TEXT_INSET } from './CatchRow';
import { SavedCatchRow } from './SavedCatchRow';
import { TripActions } from './TripActions';
import { TripRow } from './TripRow';

function SectionRow({ date, catchCount }: { date: IsoDate; catchCount: number }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const monthAndYear = formatDate(date, 'monthYear');
  const monthTitle =
    monthAndYear === formatDate(today, 'monthYear')
      ? t('logbook.sections.currentMonth', { month: formatDate(date, 'month') })
      : monthAndYear;
  return (
    <View style={styles.section}>
      <Section
        title={date === today ? t('logbook.sections.today') : monthTitle}
        detail={t('logbook.sections.catchCount', { count: catchCount })}
      />
    </View>
  );
}

interface CardSegmentProps {
  isFirst?: boolean;
  isLast?: boolean;
  dividerInset?: number;
  children: ReactNode;
}

function CardSegment({ isFirst, isLast, dividerInset, children }: CardSegmentProps): ReactElement {
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

type LogbookRowProps = LogbookRowData & { onToggle: (tripId: string, isExpanded: boolean) => void };

export const LogbookRow = memo(function LogbookRow(row: LogbookRowProps): ReactElement {
  switch (row.type) {
    case 'section':
      return <SectionRow date={row.date} catchCount={row.catchCount} />;
    case 'trip':
      return (
        <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
          <TripRow
            trip={row.trip}
            isExpanded={row.isExpanded}
            onPress={() => row.onToggle(row.trip.id, !row.isExpanded)}
          />
        </CardSegment>
      );
    case 'catch':
      return (
        <CardSegment dividerInset={row.isFirstOfTrip ? 0 : CATCH_ROW_TEXT_INSET}>
          <SavedCatchRow catchRecord={row.catchRecord} trip={row.trip} />
        </CardSegment>
      );
    case 'actions':
      return (
        <CardSegment isLast={row.isLast}>
          <TripActions trip={row.trip} />
        </CardSegment>
      );
  }
});

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  segment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
