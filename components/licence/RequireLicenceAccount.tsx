import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireAccount } from '@/components/account/RequireAccount';

import { LicenceHeader } from './LicenceHeader';
import { StampCollage } from './StampCollage';

export function RequireLicenceAccount({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <RequireAccount
      header={<LicenceHeader />}
      picture={<StampCollage />}
      title={t('licence.signedOut.title')}
      text={t('licence.signedOut.text')}
    >
      {children}
    </RequireAccount>
  );
}
