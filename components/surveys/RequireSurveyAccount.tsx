import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireAccount } from '@/components/account/RequireAccount';
import { StackHeader } from '@/components/ui/Header';

export function RequireSurveyAccount({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <RequireAccount
      header={<StackHeader title={t('surveys.title')} />}
      picture="clipboard-text-outline"
      title={t('surveys.signedOut.title')}
      text={t('surveys.program.text')}
    >
      {children}
    </RequireAccount>
  );
}
