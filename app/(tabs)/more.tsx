import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInRequiredNotice } from '@/components/account/SignInRequiredNotice';
import { AboutRow } from '@/components/more/AboutRow';
import { AccountActions } from '@/components/more/AccountActions';
import { ProfileCard } from '@/components/more/ProfileCard';
import { SettingsSection } from '@/components/more/SettingsSection';
import { SignInCard } from '@/components/more/SignInCard';
import { ToolsSection } from '@/components/more/ToolsSection';
import { TabHeader } from '@/components/ui/Header';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useIsGuide } from '@/hooks/useIsGuide';
import { useIsSignedIn } from '@/hooks/useStores';

function SignedInMenu(): ReactElement {
  const isGuide = useIsGuide();
  return (
    <>
      <ProfileCard />
      <SignInRequiredNotice />
      <ToolsSection isGuide={isGuide} />
      <SettingsSection />
      <AccountActions />
    </>
  );
}

function SignedOutMenu(): ReactElement {
  return (
    <>
      <SignInCard />
      <ToolsSection />
      <RowGroup>
        <AboutRow />
      </RowGroup>
    </>
  );
}

export default function MoreRoute(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen header={<TabHeader title={t('shell.tabs.more')} />}>
      {isSignedIn ? <SignedInMenu /> : <SignedOutMenu />}
    </Screen>
  );
}
