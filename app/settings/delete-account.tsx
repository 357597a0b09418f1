import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireAccount } from '@/components/account/RequireAccount';
import { SignInRequiredNotice } from '@/components/account/SignInRequiredNotice';
import { DeleteAccountButton } from '@/components/more/DeleteAccountButton';
import { DeletionScope } from '@/components/more/DeletionScope';
import { IntroCard } from '@/components/more/IntroCard';
import { StackHeader } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

export default function DeleteAccountRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <StackHeader title={t('more.deletion.title')} />;
  return (
    <RequireAccount
      header={header}
      picture="account-remove-outline"
      title={t('more.deletion.signedOutTitle')}
      text={t('more.deletion.signInText')}
    >
      <Screen header={header} footer={<DeleteAccountButton />}>
        <SignInRequiredNotice />
        <IntroCard
          isDanger
          picture={<IconTile icon="trash-can-outline" tone="danger" />}
          title={t('more.deletion.headline')}
          text={t('more.deletion.intro')}
        />
        <DeletionScope />
        <Notice
          tone="info"
          icon="tray-arrow-up"
          title={t('more.deletion.exportFirst')}
          text={t('more.deletion.exportFirstText')}
          onPress={() => router.push('/report')}
        />
      </Screen>
    </RequireAccount>
  );
}
