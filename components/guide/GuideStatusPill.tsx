import { getGuideDueDate, getGuideStatus, isGuideLogOverdue, type Trip } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useToday } from '@/hooks/useClock';
import { formatRelativeDate } from '@/locales/formatDates';

export const GUIDE_STATUS_STYLES = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  due: { tone: 'warning', icon: 'clock-outline' },
  overdue: { tone: 'danger', icon: 'clock-alert-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  submitted: { tone: 'primary', icon: 'lock' },
} as const;

export function GuideStatusPill({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const guideStatus = getGuideStatus(trip, today);
  const status = guideStatus === 'due' && isGuideLogOverdue(trip, today) ? 'overdue' : guideStatus;
  const label =
    status === 'due'
      ? t('guide.dueOn', { date: formatRelativeDate(getGuideDueDate(trip.date), today) })
      : t(`guide.statuses.${status}`);
  return <Pill {...GUIDE_STATUS_STYLES[status]} label={label} />;
}
