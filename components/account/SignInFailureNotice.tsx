import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { matchFailureReason } from '@/services/backend/backendError';

import { formatRetryAfter } from './formatRetryAfter';

const EXPLAINED_REASONS = [
  'codeIncorrect',
  'codeExpired',
  'tooManyAttempts',
  'rateLimited',
] as const;

export function SignInFailureNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const reason = matchFailureReason(error, EXPLAINED_REASONS);
  return (
    <Notice
      tone="danger"
      title={t(`account.failures.${reason}.title`)}
      text={
        reason === 'rateLimited' ? formatRetryAfter(error) : t(`account.failures.${reason}.text`)
      }
    />
  );
}
