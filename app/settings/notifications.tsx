import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireAccount } from '@/components/account/RequireAccount';
import { NotificationsScreen } from '@/components/surveys/NotificationsScreen';
import { StackHeader } from '@/components/ui/Header';

export default function NotificationsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <RequireAccount
      header={<StackHeader title={t('surveys.notifications.title')} />}
      picture="bell-outline"
      title={t('surveys.notifications.signedOut.title')}
      text={t('surveys.notifications.signedOut.text')}
    >
      <NotificationsScreen />
    </RequireAccount>
  );
}
