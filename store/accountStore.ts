import { userSchema, type CallableRequest, type User } from '@saltchuck/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { RefreshStatus, StoreContext } from './storeContext';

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
  refreshStatus: RefreshStatus;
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

    async function syncAccount(): Promise<void> {
      const initialChangeCount = changeCount;
      const { user, isOptInPending } = get();
      const serverUser = await backend.callFunction('getAccount', {});
      if (changeCount !== initialChangeCount) return;

      if (isOptInPending) {
        const { enhancedOptIn } = user;
        await backend.setEnhancedOptIn(user.id, enhancedOptIn);
        if (changeCount !== initialChangeCount) return;
        await saveAccount({ user: { ...serverUser, enhancedOptIn }, isOptInPending: false });
      } else if (JSON.stringify(serverUser) !== JSON.stringify(user)) {
        await saveAccount({ user: serverUser, isOptInPending });
      }
    }

    return {
      user: initialUser,
      isOptInPending: false,
      isSignInRequired: false,
      refreshStatus: 'idle',

      async load() {
        const account = await storage.readValue(ACCOUNT_KEY, storedAccountSchema);
        if (account) set(account);
        const unsubscribe = backend.onAuthChange((userId) =>
          set({ isSignInRequired: userId !== initialUser.id }),
        );
        signal.addEventListener('abort', unsubscribe);
      },

      async refresh() {
        set({ refreshStatus: 'refreshing' });
        try {
          await syncAccount();
          set({ refreshStatus: 'idle' });
        } catch {
          set({ refreshStatus: 'failed' });
        }
      },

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
