import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireAccount } from '@/components/account/RequireAccount';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsGuide } from '@/hooks/useIsGuide';

interface RequireGuideProps {
  header: ReactNode;
  children: ReactNode;
}

/** `RequireAccount`, with the text that tells a guide what signing in gives. */
export function RequireGuideAccount(props: RequireGuideProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RequireAccount
      picture="ship-wheel"
      title={t('guide.signedOut.title')}
      text={t('guide.signedOut.text')}
      {...props}
    />
  );
}

function RequireGuideRole({ header, children }: RequireGuideProps): ReactNode {
  const { t } = useTranslation();
  const isGuide = useIsGuide();
  if (isGuide) return children;

  return (
    <Screen header={header}>
      <EmptyState
        picture="certificate-outline"
        title={t('guide.notGuide.title')}
        text={t('guide.notGuide.text')}
        action={{
          label: t('guide.notGuide.action'),
          onPress: () => router.push('/settings/guide-certificate'),
        }}
      />
    </Screen>
  );
}

/** Renders `children` for a verified guide, and otherwise a screen that says how to become one. */
export function RequireGuide({ header, children }: RequireGuideProps): ReactElement {
  return (
    <RequireGuideAccount header={header}>
      <RequireGuideRole header={header}>{children}</RequireGuideRole>
    </RequireGuideAccount>
  );
}
