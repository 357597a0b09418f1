import { getFisheryDate } from '@saltchuck/domain';

import {
  createUniqueCertificateNumber,
  seedGuideAccount,
  writeUserDocuments,
} from '../../dev/seed';
import { injectError, injectTimeout, listReports, resetFaults } from '../../dev/servers/client';
import { createSession, waitUntil } from './support';

describe('verifyGuideCertificate', () => {
  const verifyCertificate = (session, number, surname = 'tanaka') =>
    session.callFunction('verifyGuideCertificate', { number, surname });

  it('grants the guide role', async () => {
    const session = await createSession();
    const number = createUniqueCertificateNumber();

    const user = await verifyCertificate(session, number);

    expect(user).toMatchObject({ role: 'guide', guideCertNumber: number });
    expect(await session.callFunction('getAccount')).toEqual(user);
  });

  it('refuses a wrong surname', async () => {
    const session = await createSession();

    await expect(
      verifyCertificate(session, createUniqueCertificateNumber(), 'Reid'),
    ).rejects.toMatchObject({ reason: 'certificateNotFound' });
    expect(await session.callFunction('getAccount')).toMatchObject({ role: 'angler' });
  });

  it('refuses a certificate that is bound to another account', async () => {
    const { user } = await seedGuideAccount();

    await expect(
      verifyCertificate(await createSession(), user.guideCertNumber),
    ).rejects.toMatchObject({ reason: 'certificateInUse' });
  });

  it.each([
    ['requested deletion', (holder) => holder.callFunction('requestAccountDeletion')],
    [
      'verified another one',
      (holder) => verifyCertificate(holder, createUniqueCertificateNumber()),
    ],
  ])('rebinds a certificate whose holder has %s', async (_description, releaseCertificate) => {
    const holder = await createSession(seedGuideAccount);
    await releaseCertificate(holder);

    const user = await verifyCertificate(await createSession(), holder.user.guideCertNumber);

    expect(user.role).toBe('guide');
  });
});

describe('submitGuideLog', () => {
  let session;
  let trip;
  beforeEach(async () => {
    session = await createSession(seedGuideAccount);
    trip = session.trips[0];
  });

  const submitTrip = () => session.callFunction('submitGuideLog', { tripId: trip.id });
  const readTrip = () => session.readDocument('trips', trip.id);
  const updateTrip = (fields) =>
    writeUserDocuments(session.user.id, { trips: [{ ...trip, ...fields }] });

  it('locks the trip, advancing syncedAt but not updatedAt', async () => {
    const { syncedAt } = await readTrip();

    const { submittedAt } = await submitTrip();

    const storedTrip = await readTrip();
    expect(storedTrip).toMatchObject({
      guideStatus: 'submitted',
      submittedAt,
      updatedAt: trip.updatedAt,
    });
    expect(storedTrip.syncedAt.toMillis()).toBeGreaterThan(syncedAt.toMillis());
  });

  it('reports the undeleted catches without pin or notes', async () => {
    const [chinook, crab] = session.catches;
    await writeUserDocuments(session.user.id, {
      catches: [
        { ...chinook, lat: 49.8, lon: -124.93, notes: 'Private' },
        { id: crab.id, tripId: trip.id, updatedAt: crab.updatedAt, deletedAt: crab.updatedAt },
      ],
    });

    await submitTrip();

    const [report] = await listReports(trip.id);
    expect(report.guideCertNumber).toBe(session.user.guideCertNumber);
    expect(report.catches.map(({ speciesId }) => speciesId).sort()).toEqual([
      'chinook',
      'kelp-greenling',
    ]);
    expect(JSON.stringify(report)).not.toMatch(/Private|-124\.93/);
  });

  it('accepts a trip without catches', async () => {
    trip = session.trips[1];
    await updateTrip({ clientLicenceNumbers: ['2654028713'] });

    await submitTrip();

    expect(await listReports(trip.id)).toMatchObject([{ catches: [] }]);
  });

  it('reports once for concurrent and repeated submissions', async () => {
    const [firstResponse, secondResponse] = await Promise.all([submitTrip(), submitTrip()]);

    expect([secondResponse, await submitTrip()]).toEqual([firstResponse, firstResponse]);
    expect(await listReports(trip.id)).toHaveLength(1);
  });

  it.each([
    ['an error', false],
    ['a lost response', true],
  ])(
    'leaves the trip unlocked after %s and reports once on retry',
    async (_description, afterProcessing) => {
      await injectError({ service: 'reporting', match: trip.id, afterProcessing });
      await expect(submitTrip()).rejects.toMatchObject({ reason: 'upstreamUnavailable' });
      expect(await readTrip()).toMatchObject({ guideStatus: 'draft' });

      await resetFaults(trip.id);
      await submitTrip();

      expect(await readTrip()).toMatchObject({ guideStatus: 'submitted' });
      expect(await listReports(trip.id)).toHaveLength(1);
    },
  );

  it('does not lock a trip edited during the request, and replaces its report on retry', async () => {
    await injectTimeout({ service: 'reporting', match: trip.id, afterProcessing: true });
    const submission = submitTrip().catch((error) => error);
    await waitUntil(async () => (await listReports(trip.id)).length > 0);
    await updateTrip({ anglers: 6 });
    await resetFaults(trip.id);

    expect(await submission).toMatchObject({ reason: 'tripNotSubmittable' });
    expect(await readTrip()).toMatchObject({ guideStatus: 'draft' });
    await submitTrip();
    expect(await listReports(trip.id)).toMatchObject([{ anglers: 6 }]);
  });

  it.each([
    ['has no client licence', { clientLicenceNumbers: [] }, 'tripNotSubmittable'],
    ['is not guided', { guided: false }, 'tripNotSubmittable'],
    [
      'is under way',
      { date: getFisheryDate(new Date()), endTime: undefined },
      'tripNotSubmittable',
    ],
    ['is deleted', { deletedAt: '2026-08-15T16:00:00.000Z' }, 'recordNotFound'],
  ])('refuses a trip that %s', async (_description, fields, reason) => {
    await updateTrip(fields);

    await expect(submitTrip()).rejects.toMatchObject({ reason });
    expect(await listReports(trip.id)).toEqual([]);
  });

  it('refuses an angler', async () => {
    session = await createSession();

    await expect(submitTrip()).rejects.toMatchObject({ reason: 'guideRoleRequired' });
  });
});
