import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { WriteFailureNotice } from './WriteFailureNotice';

export interface DeleteSheetProps {
  title: string;
  text: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

export function DeleteSheet({ title, text, onDelete, onClose }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const deleteAction = useAsyncAction(() => onDelete().then(onClose));
  return (
    <ConfirmSheet
      title={title}
      text={text}
      confirmAction={{
        variant: 'danger',
        label: t('common.delete'),
        isLoading: deleteAction.status === 'pending',
        onPress: deleteAction.run,
      }}
      onCancel={onClose}
    >
      <WriteFailureNotice operation="delete" action={deleteAction} />
    </ConfirmSheet>
  );
}
