import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useUserStore } from '@/hooks/useStores';

export function SignInRequiredNotice(): ReactNode {
  const { t } = useTranslation();
  const isSignInRequired = useUserStore('account', (state) => state.isSignInRequired);
  if (!isSignInRequired) return null;

  return (
    <Notice
      tone="warning"
      icon="account-alert"
      title={t('account.signInRequired.title')}
      text={t('account.signInRequired.text')}
      onPress={() => router.push('/welcome')}
    />
  );
}
