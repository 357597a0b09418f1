import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRetryAfter } from '@/components/account/formatRetryAfter';
import { Notice } from '@/components/ui/Notice';
import { matchFailureReason } from '@/services/backend/backendError';

const EXPLAINED_REASONS = [
  'licenceNotFound',
  'upstreamUnavailable',
  'rateLimited',
  'unauthenticated',
] as const;

export function AddLicenceFailureNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const reason = matchFailureReason(error, EXPLAINED_REASONS);
  return (
    <Notice
      tone={reason === 'licenceNotFound' ? 'danger' : 'warning'}
      title={t(`licence.form.failures.${reason}.title`)}
      text={
        reason === 'rateLimited'
          ? formatRetryAfter(error)
          : t(`licence.form.failures.${reason}.text`)
      }
      onPress={reason === 'unauthenticated' ? () => router.push('/welcome') : undefined}
    />
  );
}
