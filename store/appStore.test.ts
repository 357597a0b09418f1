import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildUser } from '@saltchuck/domain/testing';
import { noop } from 'es-toolkit/function';
import { Directory, Paths } from 'expo-file-system';

import { documentFileStore } from '@/services/device/fileStore';
import { createFailingHandler } from '@/tests/support/createFailingHandler';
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

describe('launch', () => {
  it('restores the session while every request is stalled', async () => {
    await launchStores({ user });

    const { appStore } = await launchStores({ network: 'stalled' });

    expect(getAccount(appStore).user.email).toBe('morgan@example.com');
  });

  it('erases the phone when the server reports accountDeleted', async () => {
    await launchStores({ user, handlers: { getAccount: createFailingHandler('accountDeleted') } });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('erases the phone of a deleted account that no longer has an ID token', async () => {
    await launchStores({
      user,
      handlers: {
        getAccount: createFailingHandler('unauthenticated'),
        checkAccountDeletion: createFailingHandler('accountDeleted'),
      },
    });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('stays signed in when the server reports unauthenticated', async () => {
    const { appStore } = await launchStores({
      user,
      handlers: {
        getAccount: createFailingHandler('unauthenticated'),
        checkAccountDeletion: () => ({}),
      },
    });

    expect(getAccount(appStore).user.id).toBe('user-1');
  });

  it('restores the session when the image directory is unreadable', async () => {
    jest.spyOn(documentFileStore, 'listFiles').mockRejectedValueOnce(new Error('EIO'));

    const { appStore } = await launchStores({ user });

    expect(getAccount(appStore).user.id).toBe('user-1');
  });
});

describe('signIn', () => {
  it('resolves when only the preferences cannot be stored', async () => {
    const { appStore, server } = await launchStores();
    server.user = user;
    const setItem = jest.mocked(AsyncStorage.setItem);
    setItem
      .mockImplementationOnce(setItem.getMockImplementation())
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await appStore.getState().signIn({ email: user.email, code: '123456' });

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

  it('removes the data while Firebase Auth is stalled', async () => {
    const { appStore, services } = await launchStores({ user });
    await getAccount(appStore).setEnhancedOptIn(true);
    await jest.advanceTimersByTimeAsync(0);
    jest.spyOn(services.backend, 'signOut').mockReturnValue(new Promise(noop));

    void appStore.getState().signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(await listUserKeys()).toEqual([]);
  });

  it('removes the data at the next launch when the process ends during the removal', async () => {
    const { appStore } = await launchStores({ user });
    await getAccount(appStore).setEnhancedOptIn(true);
    await jest.advanceTimersByTimeAsync(0);
    jest.spyOn(documentFileStore, 'deleteDirectory').mockReturnValueOnce(new Promise(noop));
    void appStore.getState().signOut();
    await jest.advanceTimersByTimeAsync(0);

    await launchStores();

    expect(await listUserKeys()).toEqual([]);
  });

  it('leaves no value that holds the e-mail address', async () => {
    const { appStore } = await launchStores({ user });

    await appStore.getState().signOut();
    await jest.advanceTimersByTimeAsync(0);

    const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(items)).not.toContain(user.email);
  });

  it('signs out of Firebase when the data cannot be removed', async () => {
    const { appStore, services } = await launchStores({ user });
    const signOut = jest.spyOn(services.backend, 'signOut');
    jest.spyOn(documentFileStore, 'deleteDirectory').mockRejectedValueOnce(new Error('EIO'));

    await expect(appStore.getState().signOut()).rejects.toThrow('EIO');

    expect(signOut).toHaveBeenCalled();
  });
});

describe('after a sign-out that failed to remove the data', () => {
  async function failSignOut() {
    const phone = await launchStores({ user });
    await getAccount(phone.appStore).setEnhancedOptIn(true);
    await jest.advanceTimersByTimeAsync(0);
    jest.spyOn(documentFileStore, 'deleteDirectory').mockRejectedValueOnce(new Error('EIO'));
    await expect(phone.appStore.getState().signOut()).rejects.toThrow('EIO');
    return phone;
  }

  it('removes the data when another user signs in', async () => {
    const { appStore, server } = await failSignOut();
    server.user = buildUser({ id: 'user-2', email: 'sam@example.com' });

    await appStore.getState().signIn({ email: 'sam@example.com', code: '123456' });

    expect(await listUserKeys()).not.toContain('users/user-1/account');
  });

  it('launches signed out when the data cannot be read', async () => {
    await failSignOut();
    const getAllKeys = jest.mocked(AsyncStorage.getAllKeys);
    // The first call lists the device's content.
    getAllKeys
      .mockImplementationOnce(getAllKeys.getMockImplementation())
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    const { appStore } = await launchStores();

    expect(appStore.getState().userGroup).toBeUndefined();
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

  it('completes a failed erasure at the next refresh, also offline', async () => {
    const { appStore, server } = await launchStores({ user });
    jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(appStore.getState().deleteAccount()).rejects.toThrow('SQLITE_FULL');
    server.network = 'offline';

    await appStore.getState().refreshStores();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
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

  it('retries a failed withdrawal after 5 s', async () => {
    const participant = buildUser({ enhancedOptIn: true });
    const { appStore, server } = await launchStores({ user: participant, network: 'offline' });
    await getAccount(appStore).setEnhancedOptIn(false);
    await jest.advanceTimersByTimeAsync(0);
    server.network = 'online';

    await jest.advanceTimersByTimeAsync(5_000);

    expect(server.user.enhancedOptIn).toBe(false);
  });
});
