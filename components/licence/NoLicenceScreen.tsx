import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInRequiredNotice } from '@/components/account/SignInRequiredNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAppStore, useUserStore } from '@/hooks/useStores';

import { LicenceHeader } from './LicenceHeader';

/** Opens the form once it is known that the account has no licence on the server either. */
export function NoLicenceScreen(): ReactElement {
  const { t } = useTranslation();
  const restoreStatus = useUserStore('licence', (state) => state.restoreStatus);
  const refreshStores = useAppStore((state) => state.refreshStores);
  if (restoreStatus === 'complete') return <Redirect href="/licence/add" />;

  return (
    <Screen header={<LicenceHeader />}>
      <SignInRequiredNotice />
      {restoreStatus === 'pending' ? (
        <Skeleton heights={[520, 96]} />
      ) : (
        <EmptyState
          tone="warning"
          picture="cloud-off-outline"
          title={t('licence.restoreFailed.title')}
          text={t('licence.restoreFailed.text')}
          action={{ label: t('common.tryAgain'), onPress: refreshStores }}
        />
      )}
    </Screen>
  );
}
