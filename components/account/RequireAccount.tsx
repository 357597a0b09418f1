import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsSignedIn } from '@/hooks/useStores';

interface RequireAccountProps extends Omit<ComponentProps<typeof EmptyState>, 'action'> {
  header: ReactNode;
  children: ReactNode;
}

/** Renders `children` while signed in, and otherwise a screen that says what signing in gives. */
export function RequireAccount({
  header,
  children,
  ...emptyStateProps
}: RequireAccountProps): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  if (isSignedIn) return children;

  return (
    <Screen header={header}>
      <EmptyState
        {...emptyStateProps}
        action={{ label: t('account.signIn'), onPress: () => router.push('/welcome') }}
      />
    </Screen>
  );
}
