import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppStore, useUserStore } from '@/hooks/useStores';
import { playHaptic } from '@/services/device/haptics';

function DeletionSheet({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const isSignInRequired = useUserStore('account', (state) => state.isSignInRequired);
  const { run: deleteAccount, status } = useAsyncAction(
    useAppStore((state) => state.deleteAccount),
  );
  const isPending = status === 'pending';

  return (
    <ConfirmSheet
      title={t('more.deletion.confirmTitle')}
      text={t('more.deletion.confirmText')}
      confirmAction={{
        variant: 'danger',
        label: t('more.deletion.confirm'),
        isLoading: isPending,
        onPress: deleteAccount,
      }}
      cancelLabel={t('more.deletion.cancel')}
      // A request in flight cannot be cancelled, so the sheet stays until its outcome is known.
      onCancel={() => !isPending && onCancel()}
    >
      {status === 'failed' && (
        <Notice
          tone="warning"
          title={t('more.deletion.failedTitle')}
          text={isSignInRequired ? t('more.deletion.signInText') : t('more.deletion.failedText')}
        />
      )}
    </ConfirmSheet>
  );
}

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label={t('more.deletion.action')}
        onPress={() => {
          playHaptic('warning');
          setIsConfirming(true);
        }}
      />
      {isConfirming && <DeletionSheet onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
