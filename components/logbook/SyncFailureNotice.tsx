import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useUserStore } from '@/hooks/useStores';

/** Stays visible during a retry, so that the list does not move at each attempt. */
export function SyncFailureNotice(): ReactNode {
  const { t } = useTranslation();
  const syncStatus = useUserStore('logbook', (state) => state.syncStatus);
  const refresh = useUserStore('logbook', (state) => state.refresh);
  const [settledStatus, setSettledStatus] = useState(syncStatus);
  if (syncStatus !== 'syncing' && syncStatus !== settledStatus) setSettledStatus(syncStatus);
  if (settledStatus !== 'failed') return null;

  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      title={t('logbook.syncFailed.title')}
      text={t('logbook.syncFailed.text')}
      trailing={
        <IconButton
          icon="refresh"
          label={t('logbook.syncFailed.retry')}
          isDisabled={syncStatus === 'syncing'}
          onPress={refresh}
        />
      }
    />
  );
}
