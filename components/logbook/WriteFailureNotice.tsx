import { LogbookError } from '@saltchuck/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { AsyncAction } from '@/hooks/useAsyncAction';

interface WriteFailureNoticeProps {
  operation: 'save' | 'delete';
  action: Pick<AsyncAction<[]>, 'status' | 'error'>;
}

export function WriteFailureNotice({ operation, action }: WriteFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (action.status !== 'failed') return null;
  const cause = action.error instanceof LogbookError ? 'tripUnavailable' : 'storage';
  return (
    <Notice
      tone="danger"
      title={t(`logbook.writeFailed.${operation}`)}
      text={t(`logbook.writeFailed.${cause}`)}
    />
  );
}
