import { randomBytes, randomUUID } from 'node:crypto';

import { buildCatch, buildTrip, buildUser, buildUuid } from '@saltchuck/domain/testing';
import { range } from 'es-toolkit/math';
import { collection, doc, getDocs, serverTimestamp, updateDoc } from 'firebase/firestore/lite';

import { createFirestoreLogbookRemote } from '@/services/backend/firestoreLogbookRemote';
import { createFirestoreMediaStore } from '@/services/backend/firestoreMediaStore';
import { downloadPhoto } from '@/services/sync/photoFiles';
import { createSimulatedPhone } from '@/tests/support/simulatedPhone';

import { buildDocument, setUpFirestoreProject, writeDocuments } from '../rules/environment';

const { owner, server } = setUpFirestoreProject('demo-logbook-sync');

const { id: CATCH_ID, tripId: TRIP_ID } = buildCatch();
const getTripPath = (tripId) => `users/user-1/trips/${tripId}`;
const getCatchPath = (catchId) => `users/user-1/catches/${catchId}`;
const openPhones = [];

async function createPhone() {
  const phone = await createSimulatedPhone({
    userId: 'user-1',
    createId: randomUUID,
    logbookRemote: createFirestoreLogbookRemote(() => owner),
    mediaStore: createFirestoreMediaStore(() => owner),
  });
  openPhones.push(phone);
  await phone.syncLogbook();
  return phone;
}

async function createPhoneWithCatch(fields = {}, photoBytes = new Uint8Array([1, 2, 3])) {
  const phone = await createPhone();
  await phone.context.files.writeBytes('photos/photo-1.jpg', photoBytes);
  await phone.saveCatch(buildCatch({ photoKey: 'photo-1.jpg', ...fields }), buildTrip());
  await phone.syncLogbook();
  return phone;
}

async function listDocuments(collectionName) {
  const { docs } = await getDocs(collection(server, 'users/user-1', collectionName));
  return docs.map((snapshot) => snapshot.data());
}

const updateServerFields = (path, fields) =>
  updateDoc(doc(server, path), { ...fields, syncedAt: serverTimestamp() });

beforeEach(() => writeDocuments(server, { 'users/user-1': buildUser() }));
afterEach(() => Promise.all(openPhones.splice(0).map((phone) => phone.close())));

describe('pull', () => {
  it('restores trips, catches and a 250 KB photo on a new phone', async () => {
    const photoBytes = randomBytes(250_000);
    const oldPhone = await createPhoneWithCatch({ lengthCm: 80.5, notes: 'Côté 🎣' }, photoBytes);

    const newPhone = await createPhone();
    const photoUri = await downloadPhoto(newPhone.context, 'photo-1.jpg');

    expect(newPhone.listTrips()).toEqual(oldPhone.listTrips());
    expect(newPhone.listCatches()).toMatchObject([{ lengthCm: 80.5, notes: 'Côté 🎣' }]);
    expect(photoBytes.equals(await newPhone.context.files.readBytes(photoUri))).toBe(true);
  });

  it('returns all 450 catches that share one syncedAt across pages', async () => {
    const catchIds = range(1001, 1451).map(buildUuid);
    await writeDocuments(server, {
      [getTripPath(TRIP_ID)]: buildDocument(buildTrip()),
      ...Object.fromEntries(
        catchIds.map((id) => [getCatchPath(id), buildDocument(buildCatch({ id }))]),
      ),
    });

    const phone = await createPhone();

    expect(phone.listCatches()).toHaveLength(450);
  });

  it('returns nothing after the cursor of the last page', async () => {
    const { remote } = (await createPhoneWithCatch()).context;
    const { cursor } = await remote.pullCatches('user-1');

    expect(await remote.pullCatches('user-1', cursor)).toEqual({
      versions: [],
      hasNextPage: false,
    });
  });

  it('skips malformed documents', async () => {
    await writeDocuments(server, {
      [getTripPath(TRIP_ID)]: buildDocument(buildTrip()),
      [getCatchPath(buildUuid(1000))]: buildDocument(
        buildCatch({ id: buildUuid(1000), count: 'many' }),
      ),
      [getCatchPath(CATCH_ID)]: buildDocument(buildCatch()),
      [getCatchPath(buildUuid(1002))]: buildDocument(
        buildCatch({ id: buildUuid(1002), syncedAt: 'today' }),
      ),
    });

    const phone = await createPhone();

    expect(phone.listCatches()).toMatchObject([{ id: CATCH_ID }]);
    await expect(phone.syncTrip(TRIP_ID)).resolves.toBeUndefined();
  });
});

describe('push', () => {
  it('writes a trip and 60 catches in one transaction', async () => {
    const phone = await createPhone();
    for (const index of range(1001, 1061))
      await phone.saveCatch(buildCatch({ id: buildUuid(index) }), buildTrip());
    const runTripTransaction = jest.spyOn(phone.context.remote, 'runTripTransaction');

    await phone.syncTrip(TRIP_ID);

    expect(runTripTransaction).toHaveBeenCalledTimes(1);
    expect(await listDocuments('catches')).toHaveLength(60);
  });

  it('stores one record without a conflict after a lost response and another edit', async () => {
    const phone = await createPhone();
    await phone.saveCatch(buildCatch({ count: 1 }), buildTrip());
    const { runTripTransaction } = phone.context.remote;
    jest
      .spyOn(phone.context.remote, 'runTripTransaction')
      .mockImplementationOnce(async (userId, transaction) => {
        await runTripTransaction(userId, transaction);
        throw new Error('Response lost');
      });
    await expect(phone.syncTrip(TRIP_ID)).rejects.toThrow('Response lost');

    await phone.saveCatch(buildCatch({ count: 2 }));
    await phone.syncLogbook();

    expect(await listDocuments('catches')).toMatchObject([{ count: 2 }]);
    expect(phone.listTrips()).toMatchObject([{ syncState: 'synced' }]);
  });

  it('syncs the other trips when the rules refuse one', async () => {
    const phone = await createPhone();
    await phone.saveTrip(buildTrip({ id: buildUuid(1), guided: true }));
    await phone.saveTrip(buildTrip({ id: buildUuid(2) }));

    await phone.syncLogbook();

    expect(phone.listTrips()).toMatchObject([{ syncState: 'local' }, { syncState: 'synced' }]);
  });

  it('leaves a malformed document unchanged and syncs the other catches', async () => {
    const phone = await createPhoneWithCatch();
    await updateServerFields(getCatchPath(CATCH_ID), { disposition: 'tagged' });
    await phone.saveCatch(buildCatch({ count: 2 }));
    await phone.saveCatch(buildCatch({ id: buildUuid(1002), count: 3 }));

    await phone.syncLogbook();

    expect(await listDocuments('catches')).toMatchObject([
      { disposition: 'tagged', count: 1 },
      { count: 3 },
    ]);
  });

  it('keeps the sharedAt that the server wrote during an offline edit', async () => {
    const enhanced = { adiposeClipped: 'no', gear: 'jig', scaleSample: true };
    const sharedAt = '2026-08-16T00:00:00.000Z';
    const phone = await createPhoneWithCatch({ enhanced });
    await phone.saveCatch(buildCatch({ count: 2, enhanced }));
    await updateServerFields(getCatchPath(CATCH_ID), { 'enhanced.sharedAt': sharedAt });

    await phone.syncTrip(TRIP_ID);

    expect(await listDocuments('catches')).toMatchObject([{ count: 2, enhanced: { sharedAt } }]);
  });

  it('keeps a new catch as an orphan when its trip was submitted elsewhere', async () => {
    const phone = await createPhoneWithCatch();
    await phone.saveCatch(buildCatch({ id: buildUuid(1002) }));
    await updateServerFields(getTripPath(TRIP_ID), {
      guideStatus: 'submitted',
      submittedAt: '2026-08-16T00:00:00.000Z',
    });

    await phone.syncLogbook();

    expect(phone.listConflicts()).toMatchObject([
      { tripStatus: 'submitted', orphanedCatches: [{ id: buildUuid(1002) }] },
    ]);
  });

  it('leaves only tombstones after a trip is deleted', async () => {
    const phone = await createPhoneWithCatch();
    expect(await listDocuments('photos')).toHaveLength(1);

    await phone.deleteTrip(TRIP_ID);
    await phone.syncLogbook();

    const documents = [...(await listDocuments('trips')), ...(await listDocuments('catches'))];
    expect(documents.map((document) => Object.keys(document).sort())).toEqual([
      ['deletedAt', 'id', 'syncedAt', 'updatedAt', 'userId'],
      ['deletedAt', 'id', 'syncedAt', 'tripId', 'updatedAt'],
    ]);
    expect(await listDocuments('photos')).toEqual([]);
  });
});
