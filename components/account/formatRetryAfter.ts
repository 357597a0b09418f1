import { i18n } from '@/locales/i18n';
import { BackendError } from '@/services/backend/backendError';

/** Says how long to wait after `error`, whose reason is `rateLimited`. */
export function formatRetryAfter(error: unknown): string {
  const seconds = error instanceof BackendError ? (error.retryAfterSeconds ?? 0) : 0;
  return i18n.t('account.retryAfter', { count: Math.max(1, Math.ceil(seconds / 60)) });
}
