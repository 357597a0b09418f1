import { buildCatch, buildTrip } from '@saltchuck/domain/testing';
import { FieldValue } from 'firebase-admin/firestore';

import { writeUserDocuments } from '../../dev/seed';
import { runScheduledFunction } from '../../dev/stack/scheduler';
import { createSession } from './support';

const CATCH = buildCatch({
  lengthCm: 71,
  lat: 49.236,
  lon: -123.91,
  notes: 'Private',
  photoKey: 'photo.jpg',
  enhanced: { adiposeClipped: 'yes', gear: 'troll', scaleSample: false },
});

let session;
beforeEach(async () => {
  session = await createSession();
  await session.userReference.update({ enhancedOptIn: true });
  const trip = buildTrip({ userId: session.user.id, subareaId: '17-12', syncState: undefined });
  await writeUserDocuments(session.user.id, { trips: [trip], catches: [CATCH] });
});

const shareRecord = () => session.callFunction('shareResearchRecord', { catchId: CATCH.id });
const readCatch = () => session.readDocument('catches', CATCH.id);
const updateCatch = (fields) =>
  session.userReference.collection('catches').doc(CATCH.id).update(fields);

describe('shareResearchRecord', () => {
  it('writes a record without pin, time, notes, photo or identity', async () => {
    const { sharedAt } = await shareRecord();

    expect(await session.readDocument('researchRecords', CATCH.id)).toEqual({
      participantId: expect.stringMatching(/^[0-9a-f]{64}$/),
      date: '2026-08-15',
      areaId: '17',
      subareaId: '17-12',
      speciesId: 'chinook',
      disposition: 'kept',
      count: 1,
      lengthCm: 71,
      adiposeClipped: 'yes',
      gear: 'troll',
      scaleSample: false,
      sharedAt,
    });
  });

  it('sets enhanced.sharedAt, advancing syncedAt but not updatedAt', async () => {
    const { syncedAt } = await readCatch();

    const { sharedAt } = await shareRecord();

    const storedCatch = await readCatch();
    expect(storedCatch).toMatchObject({ ...CATCH, enhanced: { ...CATCH.enhanced, sharedAt } });
    expect(storedCatch.syncedAt.toMillis()).toBeGreaterThan(syncedAt.toMillis());
  });

  it('returns the same sharedAt for an unchanged catch', async () => {
    expect(await shareRecord()).toEqual(await shareRecord());
  });

  it('updates the record after an edit, with sharedAt no earlier than updatedAt', async () => {
    await shareRecord();
    await updateCatch({ lengthCm: 75, updatedAt: '2100-01-01T00:00:00.000Z' });

    expect(await shareRecord()).toEqual({ sharedAt: '2100-01-01T00:00:00.000Z' });
    expect(await session.readCollection('researchRecords')).toMatchObject([{ lengthCm: 75 }]);
  });

  it("updates the record after a trip edit, with sharedAt no earlier than the trip's updatedAt", async () => {
    await shareRecord();
    await session.userReference
      .collection('trips')
      .doc(CATCH.tripId)
      .update({ date: '2026-08-14', updatedAt: '2100-01-01T00:00:00.000Z' });

    await shareRecord();

    expect(await session.readCollection('researchRecords')).toMatchObject([
      { date: '2026-08-14', sharedAt: '2100-01-01T00:00:00.000Z' },
    ]);
  });

  it('refuses after the opt-in is withdrawn', async () => {
    await session.userReference.update({ enhancedOptIn: false });

    await expect(shareRecord()).rejects.toMatchObject({ reason: 'optInRequired' });
  });

  it.each([
    [{ speciesId: 'lingcod' }, 'speciesNotEnhanced'],
    [{ deletedAt: CATCH.updatedAt }, 'recordNotFound'],
  ])('refuses a catch with %j', async (fields, reason) => {
    await updateCatch(fields);

    await expect(shareRecord()).rejects.toMatchObject({ reason });
    expect(await session.readCollection('researchRecords')).toEqual([]);
  });
});

describe('deleteOrphanedResearchRecords', () => {
  beforeEach(shareRecord);

  it('deletes the record of a catch that no longer has enhanced data', async () => {
    await updateCatch({ enhanced: FieldValue.delete() });

    await runScheduledFunction('deleteOrphanedResearchRecords');

    expect(await session.readCollection('researchRecords')).toEqual([]);
  });

  it('keeps the record of an unchanged catch', async () => {
    await runScheduledFunction('deleteOrphanedResearchRecords');

    expect(await session.readCollection('researchRecords')).toHaveLength(1);
  });
});
