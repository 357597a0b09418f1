import { countDaysBetween, getGuideDueDate, type IsoDate, type Trip } from '@saltchuck/domain';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { formatDate, formatRelativeDate } from '@/locales/formatDates';
import { i18n } from '@/locales/i18n';

function formatDeadline(dueDate: IsoDate, today: IsoDate): string {
  const date = formatRelativeDate(dueDate, today);
  const remainingDayCount = countDaysBetween(today, dueDate);
  if (remainingDayCount < 0)
    return i18n.t('guide.deadline.overdue', { date, count: -remainingDayCount });
  if (remainingDayCount > 1) return i18n.t('guide.deadline.due', { date });
  return i18n.t('guide.deadline.dueSoon', { day: date, date: formatDate(dueDate, 'monthDay') });
}

/** The due date of a failed or overdue log, followed by the cause of the failure. */
export function GuideDeadline({
  trip,
  failureText,
}: {
  trip: Trip;
  failureText?: string;
}): ReactElement {
  const today = useToday();
  return (
    <Text color="textSecondary">
      <Text variant="strong" color="danger">
        {formatDeadline(getGuideDueDate(trip.date), today)}
      </Text>{' '}
      {failureText}
    </Text>
  );
}
