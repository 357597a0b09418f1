import { randomUUID } from 'node:crypto';

import { buildCatch, buildTrip, buildUuid } from '@saltchuck/domain/testing';

import { createLogbookServices, logbookServer } from '@/tests/support/logbookServer';
import { createSimulatedPhone } from '@/tests/support/simulatedPhone';

import { importPhoto } from './photoFiles';

const { id: TRIP_ID, userId: USER_ID } = buildTrip();

let firstPhone;
let secondPhone;

function createPhone() {
  const services = createLogbookServices((request) => request());
  return createSimulatedPhone({ userId: USER_ID, createId: randomUUID, ...services });
}

async function syncPhones() {
  for (const phone of [firstPhone, secondPhone, firstPhone]) await phone.syncLogbook();
}

function submitTripOnServer(trip) {
  const trips = [{ ...trip, guideStatus: 'submitted', submittedAt: trip.updatedAt }];
  logbookServer.remote.writeLogbook(USER_ID, { trips });
}

/** Saves a catch on each phone, then makes both orphans by submitting their trip. */
async function createOrphans(firstFields = {}, secondFields = firstFields) {
  await firstPhone.saveCatch(buildCatch(firstFields));
  await secondPhone.saveCatch(buildCatch(secondFields));
  submitTripOnServer(buildTrip());
  await syncPhones();
}

async function moveOrphansOnBothPhones() {
  await firstPhone.moveOrphanedCatches(TRIP_ID);
  await secondPhone.moveOrphanedCatches(TRIP_ID);
  await syncPhones();
}

const listNewTrips = (phone) => phone.listTrips().filter(({ id }) => id !== TRIP_ID);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-08-15T18:00:00.000Z') });
  firstPhone = await createPhone();
  secondPhone = await createPhone();
  await firstPhone.saveTrip(buildTrip());
  await syncPhones();
});

describe('moveOrphanedCatches on two phones', () => {
  it('stores one trip and one catch for the same orphan', async () => {
    await createOrphans();

    await moveOrphansOnBothPhones();

    expect(listNewTrips(secondPhone)).toMatchObject([{ syncState: 'synced' }]);
    expect(secondPhone.listCatches()).toHaveLength(1);
  });

  it('keeps different versions of the orphan as a conflict of one catch', async () => {
    await createOrphans({ count: 2 }, { count: 3 });

    await moveOrphansOnBothPhones();

    expect(secondPhone.listCatches()).toMatchObject([{ count: 2 }]);
    expect(secondPhone.listConflicts()).toMatchObject([
      { versionConflicts: [{ other: { count: 3 } }] },
    ]);
  });

  it('does not copy an orphan that the other phone moved and submitted', async () => {
    await createOrphans();
    await firstPhone.moveOrphanedCatches(TRIP_ID);
    await syncPhones();
    submitTripOnServer(listNewTrips(firstPhone)[0]);
    await syncPhones();

    await secondPhone.moveOrphanedCatches(TRIP_ID);

    expect(secondPhone.listCatches()).toHaveLength(1);
    expect(secondPhone.listConflicts()).toEqual([]);
  });

  it("creates a further trip when the other phone's new trip is deleted", async () => {
    await createOrphans({}, { id: buildUuid(1002), speciesId: 'coho' });
    await firstPhone.moveOrphanedCatches(TRIP_ID);
    await firstPhone.deleteTrip(listNewTrips(firstPhone)[0].id);
    await syncPhones();

    await secondPhone.moveOrphanedCatches(TRIP_ID);

    expect(secondPhone.listCatches()).toMatchObject([{ speciesId: 'coho' }]);
  });

  it('uploads the photo of an orphan that a phone without the file moved first', async () => {
    const photoKey = await importPhoto(secondPhone.context, 'camera.jpg');
    await createOrphans({ photoKey });
    await firstPhone.moveOrphanedCatches(TRIP_ID);
    await syncPhones();

    await secondPhone.moveOrphanedCatches(TRIP_ID);
    await syncPhones();

    expect([...logbookServer.mediaStore.fileByKey.keys()]).toEqual([
      `users/user-1/photos/${photoKey}`,
    ]);
  });
});
