import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';
import { Skeleton } from '@/components/ui/Skeleton';

/** The first download takes seconds, so its skeleton says what is loading. */
export function DownloadSkeleton(props: ComponentProps<typeof Skeleton>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconLabel icon="cloud-download-outline" label={t('content.firstDownload.progress')} />
      <Skeleton {...props} />
    </>
  );
}
