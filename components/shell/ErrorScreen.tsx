import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        picture="lifebuoy"
        tone="warning"
        title={t('shell.error.title')}
        text={t('shell.error.text')}
        action={{ icon: 'refresh', label: t('common.tryAgain'), onPress: retry }}
      />
    </Screen>
  );
}
