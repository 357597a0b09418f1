import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUserStore } from '@/hooks/useStores';
import { formatLicenceNumber } from '@/locales/formatLicences';
import { formatList } from '@/locales/formatNames';

export function RevokedLicenceNotice(): ReactNode {
  const { t } = useTranslation();
  const revokedNumbers = useUserStore('licence', (state) => state.revokedNumbers);
  const dismissAction = useAsyncAction(
    useUserStore('licence', (state) => state.dismissRevokedNumbers),
  );
  if (revokedNumbers.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title={t('licence.revoked.title')}
      text={t('licence.revoked.text', {
        count: revokedNumbers.length,
        numbers: formatList(revokedNumbers.map(formatLicenceNumber)),
      })}
      trailing={<IconButton icon="close" label={t('common.dismiss')} onPress={dismissAction.run} />}
    />
  );
}
