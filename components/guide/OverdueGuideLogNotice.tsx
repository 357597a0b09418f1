import { getGuideDueDate } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/useClock';
import { useGuideLog } from '@/hooks/useGuideLog';
import { formatRelativeDate } from '@/locales/formatDates';

import { GUIDE_STATUS_STYLES } from './GuideStatusPill';

export function OverdueGuideLogNotice(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { overdueTrips } = useGuideLog();
  const [oldestTrip] = overdueTrips;
  if (!oldestTrip) return null;

  const count = overdueTrips.length;
  const date = formatRelativeDate(getGuideDueDate(oldestTrip.date), today);
  return (
    <Notice
      {...GUIDE_STATUS_STYLES.overdue}
      title={t('guide.overdueNotice.title', { count })}
      text={t('guide.overdueNotice.text', { count, date })}
      onPress={() => router.push('/guide-log')}
    />
  );
}
