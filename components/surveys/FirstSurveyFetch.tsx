import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useUserStore } from '@/hooks/useStores';

const SKELETON_HEIGHTS = [360, 68];

/** Shown in place of the surveys until this phone has fetched them once. */
export function FirstSurveyFetch(): ReactElement {
  const { t } = useTranslation();
  const { refreshStatus, refresh } = useUserStore('survey', (state) => state);
  if (refreshStatus !== 'failed') return <Skeleton heights={SKELETON_HEIGHTS} />;

  return (
    <EmptyState
      picture="cloud-off-outline"
      tone="warning"
      title={t('surveys.unavailable.title')}
      text={t('surveys.unavailable.text')}
      action={{ icon: 'refresh', label: t('common.tryAgain'), onPress: refresh }}
    />
  );
}
