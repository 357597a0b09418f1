import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppStore } from '@/hooks/useStores';

interface SignOutSheetProps {
  hasLocalOnlyData: boolean;
  onCancel: () => void;
}

export function SignOutSheet({ hasLocalOnlyData, onCancel }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { run: signOut, status } = useAsyncAction(useAppStore((state) => state.signOut));
  return (
    <ConfirmSheet
      title={t('more.signOut.title')}
      text={t('more.signOut.text')}
      confirmAction={{
        label: t('more.signOut.action'),
        isLoading: status === 'pending',
        onPress: signOut,
      }}
      onCancel={onCancel}
    >
      {hasLocalOnlyData && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('more.signOut.unsyncedTitle')}
          text={t('more.signOut.unsyncedText')}
        />
      )}
      {status === 'failed' && <Notice tone="danger" title={t('more.signOut.failed')} />}
    </ConfirmSheet>
  );
}
