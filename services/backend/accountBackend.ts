import type { Backend } from './backend';
import { BackendError, getFailureReason } from './backendError';

interface AccountBackendOptions {
  /** Aborted on sign-out, after which a call could carry the next user's ID token. */
  signal: AbortSignal;
  onAccountDeleted: () => void;
}

/** Restricts `backend` to one signed-in account and watches for that account's deletion. */
export function createAccountBackend(
  backend: Backend,
  { signal, onAccountDeleted }: AccountBackendOptions,
): Backend {
  return {
    ...backend,
    async callFunction(name, request) {
      if (signal.aborted) throw new BackendError(name, { reason: 'unauthenticated' });
      try {
        return await backend.callFunction(name, request);
      } catch (error) {
        if (getFailureReason(error) === 'accountDeleted' && !signal.aborted) onAccountDeleted();
        throw error;
      }
    },
  };
}
