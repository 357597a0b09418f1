import { BackendError, type FailureReason } from '@/services/backend/backendError';

export function createFailingHandler(reason: FailureReason, retryAfterSeconds?: number) {
  return () => Promise.reject(new BackendError('test', { reason, retryAfterSeconds }));
}
