import { userSchema, type CallableRequest, type User } from '@saltchuck/domain';
import { once } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { getFailureReason } from '@/services/backend/backendError';
import { createRetryingTask } from '@/services/sync/retryingTask';

import type { StoreContext } from './storeContext';

const ACCOUNT_KEY = 'account';

const storedAccountSchema = z.object({
  user: userSchema,
  /** True while the server has not confirmed the latest change of `enhancedOptIn`. */
  isOptInPending: z.boolean(),
});
type StoredAccount = z.infer<typeof storedAccountSchema>;

export interface AccountState extends StoredAccount {
  /** True when Firebase no longer has this user: nothing syncs until they sign in again. */
  isSignInRequired: boolean;
  load: () => Promise<void>;
  refresh: () => Promise<void>;
  hasUnsyncedChanges: () => boolean;
  /** Takes effect on this phone at once, and on the server at the next successful refresh. */
  setEnhancedOptIn: (enhancedOptIn: boolean) => Promise<void>;
  verifyGuideCertificate: (request: CallableRequest<'verifyGuideCertificate'>) => Promise<void>;
}

export function createAccountStore(
  { services: { backend }, storage, signal }: StoreContext,
  initialUser: User,
): StoreApi<AccountState> {
  return createStore<AccountState>((set, get) => {
    /** Counts local changes, so that a response that predates one is discarded. */
    let changeCount = 0;

    async function saveAccount(account: StoredAccount): Promise<void> {
      changeCount += 1;
      await storage.writeValue(ACCOUNT_KEY, account);
      set(account);
    }

    async function fetchUser(): Promise<User> {
      try {
        return await backend.callFunction('getAccount', {});
      } catch (error) {
        // An erased account has no ID token, so `getAccount` cannot report `accountDeleted`.
        if (getFailureReason(error) === 'unauthenticated') {
          await backend.callFunction('checkAccountDeletion', { userId: initialUser.id });
        }
        throw error;
      }
    }

    const subscribeToAuth = once(() => {
      const unsubscribe = backend.onAuthChange((userId) =>
        set({ isSignInRequired: userId !== initialUser.id }),
      );
      signal.addEventListener('abort', unsubscribe);
    });

    async function syncAccount(): Promise<void> {
      subscribeToAuth();
      const initialChangeCount = changeCount;
      const serverUser = await fetchUser();
      if (changeCount !== initialChangeCount) return;

      const { user, isOptInPending } = get();
      if (isOptInPending) {
        const { enhancedOptIn } = user;
        await backend.setEnhancedOptIn(user.id, enhancedOptIn);
        if (changeCount !== initialChangeCount) return;
        await saveAccount({ user: { ...serverUser, enhancedOptIn }, isOptInPending: false });
      } else if (!isEqual(serverUser, user)) {
        await saveAccount({ user: serverUser, isOptInPending });
      }
    }

    return {
      user: initialUser,
      isOptInPending: false,
      isSignInRequired: false,

      async load() {
        const account = await storage.readValue(ACCOUNT_KEY, storedAccountSchema);
        if (account) set(account);
      },

      refresh: createRetryingTask(syncAccount, signal),
      hasUnsyncedChanges: () => get().isOptInPending,

      async setEnhancedOptIn(enhancedOptIn) {
        await saveAccount({ user: { ...get().user, enhancedOptIn }, isOptInPending: true });
        void get().refresh();
      },

      async verifyGuideCertificate(request) {
        const { role, guideCertNumber } = await backend.callFunction(
          'verifyGuideCertificate',
          request,
        );
        const { user, isOptInPending } = get();
        await saveAccount({ user: { ...user, role, guideCertNumber }, isOptInPending });
      },
    };
  });
}
