import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadSkeleton } from '@/components/content/DownloadSkeleton';
import { Notice } from '@/components/ui/Notice';
import { useDeviceStore } from '@/hooks/useStores';

const SKELETON_HEIGHTS = [160];

/** Replaces Home's closures before the first download, since no list would read as no closures. */
export function MissingContentNotice(): ReactElement {
  const { t } = useTranslation();
  const refreshStatus = useDeviceStore('content', (state) => state.refreshStatus);
  if (refreshStatus !== 'failed') return <DownloadSkeleton heights={SKELETON_HEIGHTS} />;

  return (
    <Notice
      tone="warning"
      icon="cloud-download-outline"
      title={t('regulations.nearby.notDownloaded')}
      text={t('regulations.nearby.notDownloadedText')}
      onPress={() => router.navigate('/regulations')}
    />
  );
}
