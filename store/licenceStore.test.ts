import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildContent, buildLicence, buildUser } from '@saltchuck/domain/testing';

import { BackendError } from '@/services/backend/backendError';
import { launchStores, type PhoneOptions } from '@/tests/support/launchStores';

const licence = buildLicence({ id: 'licence-1', fetchedAt: '2026-08-15T16:00:00.000Z' });
const newerLicence = { ...licence, fetchedAt: '2026-08-17T16:00:00.000Z' };
const details = { number: '2648109357', surname: 'Reid', dateOfBirth: '1984-06-12' };

async function launchLicenceStore(options: PhoneOptions = {}) {
  const phone = await launchStores({ user: buildUser(), licences: [licence], ...options });
  phone.server.handlers = {
    linkLicence: () => newerLicence,
    unlinkLicence: () => ({}),
    ...phone.server.handlers,
  };
  const { userGroup, deviceGroup } = phone.appStore.getState();
  return { ...phone, ...deviceGroup.stores, getState: userGroup!.stores.licence.getState };
}

function createDeferred<Value>() {
  let resolve!: (value: Value | Promise<Value>) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function rejectWithReason(reason) {
  return Promise.reject(new BackendError('test', { reason }));
}

describe('refresh', () => {
  it("restores the server's licences and persists them", async () => {
    await launchLicenceStore();

    const { getState } = await launchLicenceStore({ network: 'offline' });

    expect(getState()).toMatchObject({ licences: [licence], restoreStatus: 'complete' });
  });

  it.each([
    ['2026-08-16T15:59:00.000Z', licence],
    ['2026-08-16T16:01:00.000Z', newerLicence],
  ])('at %s fetches only a copy older than 24 hours', async (now, expected) => {
    const handlers = { refreshLicence: () => newerLicence };

    const { getState } = await launchLicenceStore({ now, handlers });

    expect(getState().licences).toEqual([expected]);
  });

  it('does not overwrite a newer copy with a stale list', async () => {
    const { getState, server } = await launchLicenceStore({ licences: [newerLicence] });
    server.licences = [licence];

    await getState().refresh();

    expect(getState().licences).toEqual([newerLicence]);
  });

  it.each([
    ['unreachable', [licence], []],
    ['upstreamUnavailable', [licence], []],
    ['rateLimited', [licence], []],
    ['unauthenticated', [licence], []],
    ['recordNotFound', [], []],
    ['licenceNotFound', [], ['2648109357']],
  ])(
    'persists the outcome of %s for an unlisted licence',
    async (reason, licences, revokedNumbers) => {
      await launchLicenceStore();
      await launchLicenceStore({
        licences: [],
        handlers: { refreshLicence: () => rejectWithReason(reason) },
      });

      const { getState } = await launchLicenceStore({ network: 'offline' });

      expect(getState()).toMatchObject({ licences, revokedNumbers });
    },
  );

  it('keeps the cached licence when the storage write fails', async () => {
    const { getState } = await launchLicenceStore({
      handlers: { refreshLicence: () => newerLicence },
    });
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

    await getState().refreshLicence('licence-1');

    expect(getState()).toMatchObject({
      licences: [licence],
      refreshStatusById: { 'licence-1': 'failed' },
    });
  });
});

describe('late responses', () => {
  it('discards a list requested before a removal', async () => {
    const { getState, server } = await launchLicenceStore();
    const response = createDeferred();
    Object.assign(server, { licences: response.promise });
    const pendingRefresh = getState().refresh();

    await getState().removeLicence('licence-1');
    response.resolve([licence]);
    await pendingRefresh;

    expect(getState().licences).toEqual([]);
  });

  it('discards a licence requested before its removal', async () => {
    const response = createDeferred<typeof licence>();
    const { getState } = await launchLicenceStore({
      handlers: { refreshLicence: () => response.promise },
    });
    const pendingRefresh = getState().refreshLicence('licence-1');

    await getState().removeLicence('licence-1');
    response.resolve(newerLicence);
    await pendingRefresh;

    expect(getState().licences).toEqual([]);
  });

  it('discards a refusal requested before the licence was added again', async () => {
    const response = createDeferred<typeof licence>();
    const { getState } = await launchLicenceStore({
      handlers: { refreshLicence: () => response.promise },
    });
    const pendingRefresh = getState().refreshLicence('licence-1');

    await getState().addLicence(details);
    response.resolve(rejectWithReason('recordNotFound'));
    await pendingRefresh;

    expect(getState().licences).toEqual([newerLicence]);
  });
});

describe('addLicence', () => {
  it('saves a stamp image that is missing from the phone', async () => {
    const { getState, images } = await launchLicenceStore({ licences: [] });
    images.setState({ savedImageByName: {} });

    await getState().addLicence(details);
    await jest.advanceTimersByTimeAsync(0);

    expect(Object.keys(images.getState().savedImageByName)).toEqual(['stamp-2026-27']);
  });

  it('saves a stamp image that the cached content does not list', async () => {
    const content = buildContent({ stamps: [] });
    const { getState, images, server } = await launchLicenceStore({ licences: [], content });
    server.content = buildContent();

    await getState().addLicence(details);
    await jest.advanceTimersByTimeAsync(0);

    expect(images.getState().savedImageByName).toHaveProperty('stamp-2026-27');
  });
});
