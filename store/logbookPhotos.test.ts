import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildCatch, buildTrip, buildUuid } from '@saltchuck/domain/testing';
import { delay } from 'es-toolkit/promise';
import { File, Paths } from 'expo-file-system';

import { documentFileStore } from '@/services/device/fileStore';
import { launchLogbook } from '@/tests/support/launchLogbook';
import { logbookServer } from '@/tests/support/logbookServer';
import { seedLogbook } from '@/tests/support/seedLogbook';

import { SYNC_DELAY_MS } from './logbookStore';

const TRIP_ID = buildTrip().id;

const listServerPhotoKeys = () =>
  [...logbookServer.mediaStore.fileByKey.keys()].map((key) =>
    key.replace('users/user-1/photos/', ''),
  );
const listLocalPhotoKeys = async () =>
  (await documentFileStore.listFiles('users/user-1/photos')).map(({ name }) => name);

/** Imports a file from the picker's cache, then purges that file. */
async function importPickedPhoto(logbook) {
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.create();
  pickedFile.write(new Uint8Array([1, 2, 3]));
  const photoKey = await logbook.importPhoto(pickedFile.uri);
  pickedFile.delete();
  return photoKey;
}

async function saveCatchWithPhoto(logbook, fields = {}) {
  const photoKey = await importPickedPhoto(logbook);
  await logbook.saveCatch(buildCatch({ ...fields, photoKey }), buildTrip());
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  return photoKey;
}

function delayNextUpload(delayMs) {
  const { put } = logbookServer.mediaStore;
  jest
    .spyOn(logbookServer.mediaStore, 'put')
    .mockImplementationOnce((key, file) => delay(delayMs).then(() => put(key, file)));
}

it("uploads after a restart and after the picker's cache is purged", async () => {
  const photoKey = await saveCatchWithPhoto(
    (await launchLogbook({ network: 'offline' })).getLogbook(),
  );
  const { getLogbook, reconnectNetwork } = await launchLogbook({ network: 'offline' });
  expect(getLogbook().photoStatusByKey).toEqual({ [photoKey]: 'queued' });

  await reconnectNetwork();

  expect([...logbookServer.mediaStore.fileByKey.get(`users/user-1/photos/${photoKey}`)]).toEqual([
    1, 2, 3,
  ]);
  expect(getLogbook().photoStatusByKey).toEqual({});
});

it('stores no URI, so the document directory can move', async () => {
  const { getLogbook } = await launchLogbook({ network: 'offline' });

  const photoKey = await saveCatchWithPhoto(getLogbook());

  expect(await AsyncStorage.getItem(`users/user-1/trips/${TRIP_ID}`)).not.toContain('file:');
  expect(await getLogbook().getPhotoUri(photoKey)).toBe(
    `${Paths.document.uri}users/user-1/photos/${photoKey}`,
  );
});

it('fails an upload after 20 s and retries it', async () => {
  const { getLogbook } = await launchLogbook();
  delayNextUpload(60_000);
  const photoKey = await saveCatchWithPhoto(getLogbook());

  await jest.advanceTimersByTimeAsync(19_999);
  expect(getLogbook().photoStatusByKey[photoKey]).toBe('uploading');
  await jest.advanceTimersByTimeAsync(1);
  expect(getLogbook().photoStatusByKey[photoKey]).toBe('failed');
  await jest.advanceTimersByTimeAsync(5_000);
  expect(listServerPhotoKeys()).toEqual([photoKey]);
});

it('syncs everything else when one photo is refused', async () => {
  const { getLogbook, reconnectNetwork } = await launchLogbook({ network: 'offline' });
  await saveCatchWithPhoto(getLogbook());
  const secondPhotoKey = await saveCatchWithPhoto(getLogbook(), { id: buildUuid(1002) });
  jest.spyOn(logbookServer.mediaStore, 'put').mockRejectedValueOnce(new Error('permission-denied'));

  await reconnectNetwork();

  expect(listServerPhotoKeys()).toEqual([secondPhotoKey]);
  expect(getLogbook().trips).toMatchObject([{ syncState: 'synced' }]);
  expect(await getLogbook().hasUnsyncedChanges()).toBe(true);
});

it('deletes a replaced photo on the phone and the server', async () => {
  const { getLogbook } = await launchLogbook();
  await saveCatchWithPhoto(getLogbook());

  const newPhotoKey = await saveCatchWithPhoto(getLogbook());

  expect(await listLocalPhotoKeys()).toEqual([newPhotoKey]);
  expect(listServerPhotoKeys()).toEqual([newPhotoKey]);
});

it('deletes the photo of a trip that is deleted during the upload', async () => {
  const { getLogbook } = await launchLogbook();
  delayNextUpload(10_000);
  await saveCatchWithPhoto(getLogbook());

  await getLogbook().deleteTrip(TRIP_ID);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await listLocalPhotoKeys()).toEqual([]);
  expect(listServerPhotoKeys()).toEqual([]);
});

it('discards only a photo that no catch refers to', async () => {
  const logbook = (await launchLogbook({ network: 'offline' })).getLogbook();
  const savedPhotoKey = await saveCatchWithPhoto(logbook);

  await logbook.discardPhoto(await importPickedPhoto(logbook));
  await logbook.discardPhoto(savedPhotoKey);

  expect(await listLocalPhotoKeys()).toEqual([savedPhotoKey]);
});

it('downloads a photo once and then returns it offline', async () => {
  await seedLogbook([buildTrip()], [buildCatch({ photoKey: 'photo-1.jpg' })]);
  await logbookServer.mediaStore.put('users/user-1/photos/photo-1.jpg', new Uint8Array([4, 5]));
  const { server, getLogbook } = await launchLogbook();

  await getLogbook().getPhotoUri('photo-1.jpg');
  server.network = 'offline';

  expect([...(await new File(await getLogbook().getPhotoUri('photo-1.jpg')).bytes())]).toEqual([
    4, 5,
  ]);
});

it("keeps an orphan's photo and uploads it after the move", async () => {
  const deletedAt = '2026-08-15T17:00:00.000Z';
  await seedLogbook([buildTrip()]);
  const { getLogbook, reconnectNetwork } = await launchLogbook({ network: 'offline' });
  const photoKey = await saveCatchWithPhoto(getLogbook());
  logbookServer.remote.writeLogbook('user-1', {
    trips: [{ id: TRIP_ID, userId: 'user-1', updatedAt: deletedAt, deletedAt }],
  });
  await reconnectNetwork();

  await getLogbook().moveOrphanedCatches(TRIP_ID);
  await getLogbook().refresh();

  expect(getLogbook().catches).toMatchObject([{ photoKey }]);
  expect(listServerPhotoKeys()).toEqual([photoKey]);
});

it('leaves no key or file and sends nothing when the account is deleted during a push', async () => {
  const { runTripTransaction } = logbookServer.remote;
  jest
    .spyOn(logbookServer.remote, 'runTripTransaction')
    .mockImplementation((userId, transaction) =>
      delay(1_000).then(() => runTripTransaction(userId, transaction)),
    );
  const { appStore, getLogbook } = await launchLogbook();
  await saveCatchWithPhoto(getLogbook());

  await appStore.getState().deleteAccount();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await listLocalPhotoKeys()).toEqual([]);
  expect(logbookServer.remote.readLogbook('user-1')).toEqual({ trips: [], catches: [] });
  expect(listServerPhotoKeys()).toEqual([]);
});
