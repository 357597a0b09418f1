import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';

import { IntroCard } from './IntroCard';

export function SignInCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <IntroCard
      picture={<IconTile icon="card-account-details-outline" tone="primary" />}
      title={t('more.signedOut.title')}
      text={t('more.signedOut.text')}
    >
      <Button label={t('account.signIn')} onPress={() => router.push('/welcome')} />
    </IntroCard>
  );
}
