import { getGuideDueDate } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/useClock';
import { useGuideLog } from '@/hooks/useGuideLog';
import { formatRelativeDate } from '@/locales/formatDates';

import { GUIDE_STATUS_STYLES } from './GuideStatusPill';

function openGuideLog(): void {
  router.push('/guide-log');
}

/** Home's notice of overdue guide logs, or else of failed submissions. */
export function GuideLogNotice(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { overdueTrips, countByStatus } = useGuideLog();
  const [oldestTrip] = overdueTrips;
  if (!oldestTrip) {
    return (
      countByStatus.failed > 0 && (
        <Notice
          {...GUIDE_STATUS_STYLES.failed}
          title={t('guide.failedNotice.title', { count: countByStatus.failed })}
          text={t('guide.failedNotice.text')}
          onPress={openGuideLog}
        />
      )
    );
  }

  const count = overdueTrips.length;
  const date = formatRelativeDate(getGuideDueDate(oldestTrip.date), today);
  return (
    <Notice
      {...GUIDE_STATUS_STYLES.overdue}
      title={t('guide.overdueNotice.title', { count })}
      text={t('guide.overdueNotice.text', { count, date })}
      onPress={openGuideLog}
    />
  );
}
