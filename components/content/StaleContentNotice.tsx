import { countDaysBetween, getFisheryDate, isContentStale } from '@saltchuck/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useClock';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useDeviceStore } from '@/hooks/useStores';
import { formatDate } from '@/locales/formatDates';

/** Belongs on every screen that shows a rule. Renders nothing while the content is fresh. */
export function StaleContentNotice(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const refreshContent = useContentRefresh();
  const { release, refreshStatus } = useDeviceStore('content', (state) => state);
  if (!release || !isContentStale(release.checkedAt, now)) return null;

  const checkedDate = getFisheryDate(new Date(release.checkedAt));
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('content.stale.title')}
      text={t('content.stale.text', {
        date: formatDate(checkedDate, 'monthDay'),
        dayCount: countDaysBetween(checkedDate, getFisheryDate(now)),
      })}
      trailing={
        <IconButton
          icon="refresh"
          color="warning"
          label={t('content.stale.refresh')}
          isDisabled={refreshStatus === 'refreshing'}
          onPress={refreshContent}
        />
      }
    />
  );
}
