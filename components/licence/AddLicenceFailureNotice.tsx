import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRetryAfter } from '@/components/account/formatRetryAfter';
import { Notice } from '@/components/ui/Notice';
import { getFailureReason } from '@/services/backend/backendError';

const EXPLAINED_REASONS = [
  'licenceNotFound',
  'upstreamUnavailable',
  'rateLimited',
  'unauthenticated',
] as const;

export function AddLicenceFailureNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const failureReason = getFailureReason(error);
  const reason = EXPLAINED_REASONS.find((other) => other === failureReason) ?? 'unreachable';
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
