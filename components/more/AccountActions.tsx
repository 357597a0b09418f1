import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useUserGroup } from '@/hooks/useUserGroup';

import { SignOutSheet } from './SignOutSheet';

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const userGroup = useUserGroup();
  const [signOutPrompt, setSignOutPrompt] = useState<{ hasLocalOnlyData: boolean }>();

  async function openSignOutPrompt(): Promise<void> {
    // Storage that cannot be read may hold unsynced records.
    setSignOutPrompt({ hasLocalOnlyData: await userGroup.hasLocalOnlyData().catch(() => true) });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="logout"
          iconColor="textSecondary"
          title={t('more.signOut.action')}
          endIcon={null}
          onPress={openSignOutPrompt}
        />
        <ListRow
          icon="trash-can-outline"
          iconColor="danger"
          title={t('more.deletion.action')}
          titleColor="danger"
          endIcon={null}
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
      {signOutPrompt && (
        <SignOutSheet {...signOutPrompt} onCancel={() => setSignOutPrompt(undefined)} />
      )}
    </>
  );
}
