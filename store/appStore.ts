import { userSchema, type CallableRequest, type User } from '@saltchuck/domain';
import { noop } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand';

import { createAccountBackend } from '@/services/backend/accountBackend';
import { getFailureReason } from '@/services/backend/backendError';
import type { Services } from '@/services/services';

import { deduplicateCalls } from './deduplicateCalls';
import { openStoreGroup, type StoreGroup } from './storeGroup';
import { createDeviceStores, createUserStores, type DeviceStates, type UserStates } from './stores';

/** The signed-in user. Launch reads this and never waits for Firebase Auth. */
const SESSION_KEY = 'session';
/** The user whose sign-out is incomplete. The next launch or sign-in resumes it. */
const SIGN_OUT_KEY = 'signOut';

export interface AppState {
  deviceGroup: StoreGroup<DeviceStates>;
  /** Absent while signed out. */
  userGroup?: StoreGroup<UserStates>;
  /** True from an account's erasure until the user continues; nothing is stored meanwhile. */
  isErased: boolean;
  /** True from a signed-in launch until `loadLogbook` resolves. */
  isLogbookLoading: boolean;
  loadLogbook: () => Promise<void>;
  refreshStores: () => Promise<void>;
  dismissWelcome: () => Promise<void>;
  requestSignInCode: (email: string) => Promise<void>;
  signIn: (request: CallableRequest<'verifySignInCode'>) => Promise<void>;
  /** Removes the account's data from the phone, unless some of it is not on the server. */
  signOut: () => Promise<void>;
  /** Erases the phone's data only after the server has recorded the request. */
  deleteAccount: () => Promise<void>;
}

/** Creates the store that owns all others, and loads them from the device's storage. */
export async function loadAppStore(services: Services): Promise<StoreApi<AppState>> {
  const { backend } = services;

  function openDeviceGroup(): Promise<StoreGroup<DeviceStates>> {
    return openStoreGroup('device', services, createDeviceStores);
  }

  function openUserGroup(user: User): Promise<StoreGroup<UserStates>> {
    return openStoreGroup(`users/${user.id}`, services, (context) => {
      const onAccountDeleted = (): void => void eraseLocalData().catch(noop);
      const accountBackend = createAccountBackend(backend, {
        signal: context.signal,
        onAccountDeleted,
      });
      const userContext = { ...context, services: { ...services, backend: accountBackend } };
      return createUserStores(userContext, user, store.getState().deviceGroup.stores);
    });
  }

  /** Resolves once the data is erased: Firebase Auth can wait for the network to sign out. */
  async function completeSignOut(userGroup: StoreGroup<UserStates>): Promise<void> {
    const { storage } = store.getState().deviceGroup.scope;
    await userGroup.close();
    const erasure = userGroup.eraseUnlessLocalOnly();
    Promise.all([erasure, backend.signOut()])
      .then(() => storage.removeValues([SIGN_OUT_KEY]))
      .catch(noop);
    await erasure;
  }

  /** Never rejects, because a failure must not prevent a launch or a sign-in. */
  async function resumeSignOut(): Promise<void> {
    const { storage } = store.getState().deviceGroup.scope;
    const user = await storage.readValue(SIGN_OUT_KEY, userSchema);
    if (user) await openUserGroup(user).then(completeSignOut).catch(noop);
  }

  async function signOut(): Promise<void> {
    const { deviceGroup, userGroup } = store.getState();
    if (!userGroup) return resumeSignOut();
    const { storage } = deviceGroup.scope;
    // A full disk must not prevent a sign-out.
    await storage.writeValue(SIGN_OUT_KEY, userGroup.stores.account.getState().user).catch(noop);
    await storage.removeValues([SESSION_KEY]);
    store.setState({ userGroup: undefined });
    await completeSignOut(userGroup);
  }

  /** Stays true after a failed erasure, which the next refresh then repeats. */
  let isErasurePending = false;

  // The session is erased last, so that the next launch detects the deletion again.
  const eraseLocalData = deduplicateCalls(async () => {
    const { deviceGroup, userGroup } = store.getState();
    isErasurePending = true;
    await Promise.all([userGroup?.close(), deviceGroup.close()]);
    await userGroup?.scope.erase();
    await backend.signOut();
    await deviceGroup.scope.erase();
    store.setState({ deviceGroup: await openDeviceGroup(), userGroup: undefined, isErased: true });
    isErasurePending = false;
  });

  async function refreshStores(): Promise<void> {
    const { deviceGroup, userGroup, isErased } = store.getState();
    if (isErasurePending) await eraseLocalData().catch(noop);
    else if (!isErased) await Promise.all([deviceGroup.refresh(), userGroup?.refresh()]);
  }

  async function dismissWelcome(): Promise<void> {
    store.setState({ isErased: false });
    void refreshStores();
    const { updatePreferences } = store.getState().deviceGroup.stores.preferences.getState();
    // A failed write only shows Welcome again, so it must not fail a sign-in.
    await updatePreferences({ hasDismissedWelcome: true }).catch(noop);
  }

  const deviceGroup = await openDeviceGroup();
  const store: StoreApi<AppState> = createStore<AppState>((set, get) => ({
    deviceGroup,
    isErased: false,
    isLogbookLoading: false,
    refreshStores,
    dismissWelcome,
    signOut,

    async loadLogbook() {
      await get().userGroup?.stores.logbook.getState().loadRecords();
      set({ isLogbookLoading: false });
    },

    async requestSignInCode(email) {
      await backend.callFunction('requestSignInCode', { email });
    },

    async signIn(request) {
      const { customToken, user } = await backend.callFunction('verifySignInCode', request);
      if (get().userGroup?.stores.account.getState().user.id !== user.id) await signOut();
      await backend.signIn(customToken);
      await get().deviceGroup.scope.storage.writeValue(SESSION_KEY, user);
      const userGroup = get().userGroup ?? (await openUserGroup(user));
      await userGroup.stores.logbook.getState().loadRecords();
      set({ userGroup });
      await dismissWelcome();
    },

    async deleteAccount() {
      try {
        await backend.callFunction('requestAccountDeletion', {});
      } catch (error) {
        if (getFailureReason(error) !== 'accountDeleted') throw error;
      }
      await eraseLocalData();
    },
  }));

  const user = await deviceGroup.scope.storage.readValue(SESSION_KEY, userSchema);
  if (user) store.setState({ userGroup: await openUserGroup(user), isLogbookLoading: true });
  else await resumeSignOut();
  return store;
}
