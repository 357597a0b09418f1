import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireAccount } from '@/components/account/RequireAccount';

export function RequireLogbook(props: { header: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <RequireAccount
      picture="notebook-outline"
      title={t('logbook.signedOut.title')}
      text={t('logbook.signedOut.text')}
      {...props}
    />
  );
}
