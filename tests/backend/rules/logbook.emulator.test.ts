import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  MAX_ANGLER_COUNT,
  MAX_CATCH_COUNT,
  MAX_DEPTH_M,
  MAX_HATCHERY_MARK_LENGTH,
  MAX_LENGTH_CM,
  MAX_NOTES_LENGTH,
  MAX_WEIGHT_KG,
} from '@saltchuck/domain';
import { buildCatch, buildTrip, buildUser, buildUuid } from '@saltchuck/domain/testing';
import { deleteDoc, doc, Timestamp } from 'firebase/firestore/lite';

import { buildDocument, setUpFirestoreProject, writeDocuments } from './environment';

const { owner, server } = setUpFirestoreProject('demo-rules-logbook');

const INSTANT = '2026-08-15T18:00:00.000Z';
const { id: CATCH_ID, tripId: TRIP_ID } = buildCatch();
const TRIP_PATH = `users/user-1/trips/${TRIP_ID}`;
const CATCH_PATH = `users/user-1/catches/${CATCH_ID}`;
const ENHANCED = { adiposeClipped: 'yes', gear: 'troll', scaleSample: false };
const TRIP_TOMBSTONE = { id: TRIP_ID, userId: 'user-1', updatedAt: INSTANT, deletedAt: INSTANT };
const CATCH_TOMBSTONE = { id: CATCH_ID, tripId: TRIP_ID, updatedAt: INSTANT, deletedAt: INSTANT };

const writeTrip = (client, trip) => writeDocuments(client, { [TRIP_PATH]: buildDocument(trip) });
const writeCatch = (client, record) =>
  writeDocuments(client, { [CATCH_PATH]: buildDocument(record) });

beforeEach(() =>
  writeDocuments(server, { 'users/user-1': buildUser({ role: 'angler', enhancedOptIn: false }) }),
);

describe('trips', () => {
  it('accepts a guided trip from a guide with every field at its maximum', async () => {
    await writeDocuments(server, { 'users/user-1': buildUser({ role: 'guide' }) });
    const trip = buildTrip({
      subareaId: '17-12',
      endTime: INSTANT,
      anglers: MAX_ANGLER_COUNT,
      guided: true,
      clientLicenceNumbers: Array(MAX_ANGLER_COUNT).fill('1'.repeat(32)),
      guideStatus: 'failed',
    });

    await assertSucceeds(writeTrip(owner, trip));
    await assertSucceeds(writeTrip(owner, { ...trip, updatedAt: INSTANT }));
  });

  it.each([
    { guided: true },
    { guideStatus: 'submitted' },
    { submittedAt: INSTANT },
    { userId: 'user-2' },
    { id: buildUuid(2) },
    { syncedAt: new Timestamp(4_000_000_000, 0) },
    { syncedAt: undefined },
    { updatedAt: 'yesterday' },
    { date: '2026-13-01' },
    { date: undefined },
    { areaId: 17 },
    { subareaId: '' },
    { startTime: '2026-08-15' },
    { endTime: null },
    { anglers: 0 },
    { anglers: MAX_ANGLER_COUNT + 1 },
    { guided: 'no' },
    { clientLicenceNumbers: '2648109357' },
    { clientLicenceNumbers: [2648109357] },
    { clientLicenceNumbers: ['1'.repeat(33)] },
    { deletedAt: INSTANT },
    { unknownField: 1 },
  ])('refuses to create or update a trip with %p', async (fields) => {
    await assertFails(writeTrip(owner, buildTrip(fields)));
    await writeTrip(owner, buildTrip());
    await assertFails(writeTrip(owner, buildTrip(fields)));
  });
});

describe('catches', () => {
  beforeEach(() => writeTrip(server, buildTrip()));

  it('accepts every field at its maximum', async () => {
    const record = buildCatch({
      count: MAX_CATCH_COUNT,
      lengthCm: MAX_LENGTH_CM,
      weightKg: MAX_WEIGHT_KG,
      lat: 90,
      lon: 180,
      areaId: '17',
      subareaId: '17-12',
      origin: 'hatchery',
      photoKey: `${buildUuid(5)}.jpg`,
      notes: 'é'.repeat(MAX_NOTES_LENGTH),
      enhanced: {
        ...ENHANCED,
        hatcheryMark: 'é'.repeat(MAX_HATCHERY_MARK_LENGTH),
        depthM: MAX_DEPTH_M,
      },
    });

    await assertSucceeds(writeCatch(owner, record));
    await assertSucceeds(writeCatch(owner, { ...record, updatedAt: INSTANT }));
  });

  it.each([
    { id: buildUuid(2) },
    { tripId: buildUuid(2) },
    { syncedAt: undefined },
    { speciesId: '' },
    { disposition: 'lost' },
    { count: 0 },
    { count: 1.5 },
    { count: MAX_CATCH_COUNT + 1 },
    { lengthCm: 0.5 },
    { lengthCm: MAX_LENGTH_CM + 1 },
    { weightKg: 0 },
    { weightKg: '3' },
    { weightKg: MAX_WEIGHT_KG + 1 },
    { time: '09:00' },
    { lat: 91 },
    { lon: NaN },
    { areaId: 17 },
    { origin: 'farmed' },
    { photoKey: '../session' },
    { notes: undefined },
    { enhanced: { ...ENHANCED, gear: 'net' } },
    { enhanced: { ...ENHANCED, depthM: MAX_DEPTH_M + 1 } },
    { enhanced: { ...ENHANCED, unknownField: 1 } },
    { enhanced: { ...ENHANCED, sharedAt: INSTANT } },
    { enhanced: { ...ENHANCED, sharedAt: null } },
    { deletedAt: INSTANT },
    { unknownField: 1 },
  ])('refuses to create or update a catch with %o', async (fields) => {
    await assertFails(writeCatch(owner, buildCatch(fields)));
    await writeCatch(owner, buildCatch());
    await assertFails(writeCatch(owner, buildCatch(fields)));
  });

  it('refuses notes above the maximum length', async () => {
    await assertFails(writeCatch(owner, buildCatch({ notes: 'a'.repeat(MAX_NOTES_LENGTH + 1) })));
  });

  it('refuses a change of tripId', async () => {
    await writeCatch(server, buildCatch({ tripId: buildUuid(2) }));

    await assertFails(writeCatch(owner, buildCatch()));
  });

  describe('shared before the opt-in was withdrawn', () => {
    const enhanced = { ...ENHANCED, sharedAt: INSTANT };

    beforeEach(() => writeCatch(server, buildCatch({ enhanced })));

    it('accepts an edit that keeps sharedAt', async () => {
      await assertSucceeds(writeCatch(owner, buildCatch({ count: 2, enhanced })));
    });

    it('accepts the removal of the enhanced data', async () => {
      await assertSucceeds(writeCatch(owner, buildCatch()));
    });

    it.each([undefined, '2030-01-01T00:00:00.000Z'])('refuses sharedAt %p', async (sharedAt) => {
      await assertFails(writeCatch(owner, buildCatch({ enhanced: { ...enhanced, sharedAt } })));
    });
  });
});

describe('deletion', () => {
  beforeEach(() => Promise.all([writeTrip(server, buildTrip()), writeCatch(server, buildCatch())]));

  it('accepts the tombstones of a trip and its catch in one commit', async () => {
    await assertSucceeds(
      writeDocuments(owner, {
        [TRIP_PATH]: buildDocument(TRIP_TOMBSTONE),
        [CATCH_PATH]: buildDocument(CATCH_TOMBSTONE),
      }),
    );
  });

  it('refuses a live catch on a deleted trip', async () => {
    await writeTrip(owner, TRIP_TOMBSTONE);

    await assertFails(writeCatch(owner, buildCatch()));
  });

  it('refuses to remove a document', async () => {
    await assertFails(deleteDoc(doc(owner, TRIP_PATH)));
    await assertFails(deleteDoc(doc(owner, CATCH_PATH)));
  });
});

describe('submitted trip', () => {
  beforeEach(() =>
    writeTrip(server, buildTrip({ guideStatus: 'submitted', submittedAt: INSTANT })),
  );

  it('refuses an edit or a tombstone of the trip', async () => {
    await assertFails(writeTrip(owner, buildTrip({ guideStatus: 'draft' })));
    await assertFails(writeTrip(owner, TRIP_TOMBSTONE));
  });

  it('refuses a new catch', async () => {
    await assertFails(writeCatch(owner, buildCatch()));
  });

  it('refuses an edit or a tombstone of a catch', async () => {
    await writeCatch(server, buildCatch());

    await assertFails(writeCatch(owner, buildCatch({ count: 2 })));
    await assertFails(writeCatch(owner, CATCH_TOMBSTONE));
  });
});
