import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useClock';
import { useContent } from '@/hooks/useContent';
import { useDeviceStore } from '@/hooks/useStores';
import { formatInstant } from '@/locales/formatDates';

export function LastUpdated(): ReactElement {
  const { t } = useTranslation();
  const { updatedAt, source } = useContent();
  const instant = formatInstant(updatedAt, useToday());
  const hasCheckFailed = useDeviceStore('content', (state) => state.refreshStatus === 'failed');
  return (
    <Column gap="xxs">
      <IconLabel
        icon={hasCheckFailed ? 'cloud-off-outline' : 'cloud-check-outline'}
        iconColor={hasCheckFailed ? 'textSecondary' : 'primary'}
        label={t('regulations.lastUpdated', { instant })}
      />
      <IconLabel icon="information-outline" label={source.name} />
    </Column>
  );
}
