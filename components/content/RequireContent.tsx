import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useOptionalContent } from '@/hooks/useContent';
import { useDeviceStore } from '@/hooks/useStores';

import { DownloadSkeleton } from './DownloadSkeleton';

const SKELETON_HEIGHTS = [52, 124, 72, 72, 72, 72];

function FirstDownload(): ReactElement {
  const { t } = useTranslation();
  const { refreshStatus, refresh } = useDeviceStore('content', (state) => state);
  if (refreshStatus !== 'failed') return <DownloadSkeleton heights={SKELETON_HEIGHTS} />;

  return (
    <EmptyState
      picture="cloud-download-outline"
      tone="warning"
      title={t('content.firstDownload.title')}
      text={t('content.firstDownload.text')}
      action={{ icon: 'refresh', label: t('common.tryAgain'), onPress: refresh }}
    />
  );
}

/** Renders `children` once the phone has a release, and until then a screen with `header`. */
export function RequireContent({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactNode {
  const content = useOptionalContent();
  if (content) return children;
  return (
    <Screen header={header}>
      <FirstDownload />
    </Screen>
  );
}
