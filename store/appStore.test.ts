import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildUser } from '@saltchuck/domain/testing';
import { Directory, Paths } from 'expo-file-system';

import { BackendError } from '@/services/backend/backendError';
import { launchStores } from '@/tests/support/launchStores';

const user = buildUser();

function getAccount(appStore) {
  return appStore.getState().userGroup.stores.account.getState();
}

function listFileUris(directory = Paths.document) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : entry.uri));
}

async function listUserKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('users/'));
}

function createRefusingHandler(reason) {
  return () => Promise.reject(new BackendError('test', { reason }));
}

describe('launch', () => {
  it('restores the session while every request is stalled', async () => {
    await launchStores({ user });

    const { appStore } = await launchStores({ network: 'stalled' });

    expect(getAccount(appStore).user.email).toBe('morgan@example.com');
  });

  it('erases the phone when the server reports accountDeleted', async () => {
    await launchStores({ user, handlers: { getAccount: createRefusingHandler('accountDeleted') } });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('stays signed in when the server reports unauthenticated', async () => {
    const { appStore } = await launchStores({
      user,
      handlers: { getAccount: createRefusingHandler('unauthenticated') },
    });

    expect(getAccount(appStore).user.id).toBe('user-1');
  });
});

describe('signOut', () => {
  it('removes the data of an account that is fully synced', async () => {
    const { appStore } = await launchStores({ user });
    await getAccount(appStore).setEnhancedOptIn(true);
    await jest.advanceTimersByTimeAsync(0);

    await appStore.getState().signOut();

    expect(await listUserKeys()).toEqual([]);
  });

  it('keeps the data of an account with an unsynced change', async () => {
    const { appStore } = await launchStores({ user, network: 'offline' });
    await getAccount(appStore).setEnhancedOptIn(true);

    await appStore.getState().signOut();

    expect(await listUserKeys()).toContain('users/user-1/account');
  });
});

describe('deleteAccount', () => {
  it('leaves no key and no file', async () => {
    const { appStore } = await launchStores({ user });

    await appStore.getState().deleteAccount();
    await appStore.getState().refreshStores();

    expect([...(await AsyncStorage.getAllKeys()), ...listFileUris()]).toEqual([]);
  });

  it('erases nothing when the request fails', async () => {
    const { appStore } = await launchStores({ user, network: 'offline' });

    await expect(appStore.getState().deleteAccount()).rejects.toThrow('unreachable');

    expect(await AsyncStorage.getAllKeys()).toContain('device/session');
  });
});

describe('setEnhancedOptIn', () => {
  it('sends a withdrawal made offline at the next launch', async () => {
    const participant = buildUser({ enhancedOptIn: true });
    const { appStore } = await launchStores({ user: participant, network: 'offline' });
    await getAccount(appStore).setEnhancedOptIn(false);

    const { server } = await launchStores({ user: participant });

    expect(server.user.enhancedOptIn).toBe(false);
  });
});
