import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailForm } from '@/components/account/EmailForm';
import { WelcomeScene } from '@/components/account/WelcomeScene';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useCloseSignIn } from '@/hooks/useCloseSignIn';
import { useAppStore, useIsSignedIn } from '@/hooks/useStores';

export default function WelcomeRoute(): ReactElement {
  const { t } = useTranslation();
  const { isErased, dismissWelcome } = useAppStore((state) => state);
  const isSignedIn = useIsSignedIn();
  const closeSignIn = useCloseSignIn();

  function skipSignIn(): void {
    void dismissWelcome();
    closeSignIn();
  }

  return (
    <Screen>
      <WelcomeScene />
      {isErased && (
        <Notice
          tone="primary"
          title={t('account.welcome.erasedTitle')}
          text={t('account.welcome.erasedText')}
        />
      )}
      <EmailForm onCodeSent={(email) => router.push({ pathname: '/code', params: { email } })} />
      <Button
        variant="plain"
        label={isSignedIn ? t('common.cancel') : t('account.welcome.browse')}
        onPress={skipSignIn}
      />
    </Screen>
  );
}
