import { buildCatch, buildTrip, buildUser, buildUuid } from '@saltchuck/domain/testing';

import { BackendError } from '@/services/backend/backendError';
import { launchLogbook } from '@/tests/support/launchLogbook';
import { logbookServer } from '@/tests/support/logbookServer';
import { seedLogbook } from '@/tests/support/seedLogbook';

const { id: CATCH_ID, tripId: TRIP_ID } = buildCatch();

describe('submitGuideLog', () => {
  const submittedAt = '2026-08-15T20:00:00.000Z';
  const submitGuideLog = jest.fn(() => {
    const [trip] = logbookServer.remote.readLogbook('user-1').trips;
    logbookServer.remote.writeLogbook('user-1', {
      trips: [{ ...trip, guideStatus: 'submitted', submittedAt }],
    });
    return { submittedAt };
  });

  async function launchWithUnsyncedEdit() {
    await seedLogbook([buildTrip({ guided: true })], [buildCatch()]);
    const { server, getLogbook } = await launchLogbook({
      network: 'offline',
      handlers: { submitGuideLog },
    });
    await getLogbook().saveCatch(buildCatch({ count: 2 }));
    await getLogbook().refresh();
    server.network = 'online';
    return getLogbook;
  }

  it('syncs the trip first and reports once for a double call', async () => {
    const getLogbook = await launchWithUnsyncedEdit();

    await Promise.all([getLogbook().submitGuideLog(TRIP_ID), getLogbook().submitGuideLog(TRIP_ID)]);

    expect(submitGuideLog).toHaveBeenCalledTimes(1);
    expect(getLogbook().trips).toMatchObject([
      { guideStatus: 'submitted', submittedAt, syncState: 'synced' },
    ]);
  });

  it('stores failed without calling the function when a catch does not sync', async () => {
    const getLogbook = await launchWithUnsyncedEdit();
    logbookServer.remote.refusedIds.add(CATCH_ID);

    await expect(getLogbook().submitGuideLog(TRIP_ID)).rejects.toThrow('not on the server');

    expect(submitGuideLog).not.toHaveBeenCalled();
    expect((await launchLogbook()).getLogbook().trips).toMatchObject([{ guideStatus: 'failed' }]);
  });

  it('rejects when the sync finds a conflict', async () => {
    const getLogbook = await launchWithUnsyncedEdit();
    logbookServer.remote.writeLogbook('user-1', {
      catches: [buildCatch({ count: 3, updatedAt: submittedAt })],
    });

    await expect(getLogbook().submitGuideLog(TRIP_ID)).rejects.toMatchObject({
      reason: 'tripHasConflict',
    });
  });

  it("replaces failed with the server's submitted after a lost response", async () => {
    const getLogbook = await launchWithUnsyncedEdit();
    submitGuideLog.mockImplementationOnce(() => {
      submitGuideLog();
      throw new Error('Response lost');
    });
    await expect(getLogbook().submitGuideLog(TRIP_ID)).rejects.toThrow('Response lost');
    expect(getLogbook().trips).toMatchObject([{ guideStatus: 'failed' }]);

    await getLogbook().refresh();

    expect(getLogbook().trips).toMatchObject([{ guideStatus: 'submitted', syncState: 'synced' }]);
  });
});

describe('research sharing', () => {
  const enhanced = { adiposeClipped: 'yes', gear: 'troll', scaleSample: false };
  const shareResearchRecord = jest.fn(({ catchId }, sharedAt = new Date().toISOString()) => {
    const version = logbookServer.remote
      .readLogbook('user-1')
      .catches.find(({ id }) => id === catchId);
    logbookServer.remote.writeLogbook('user-1', {
      catches: [{ ...version, enhanced: { ...enhanced, sharedAt } }],
    });
    return { sharedAt };
  });
  const launchParticipant = (options) =>
    launchLogbook({
      user: buildUser({ enhancedOptIn: true }),
      handlers: { shareResearchRecord },
      ...options,
    });

  it('shares each catch with enhanced data once', async () => {
    await seedLogbook(
      [buildTrip()],
      [buildCatch({ enhanced }), buildCatch({ id: buildUuid(1002) })],
    );
    const { getLogbook } = await launchParticipant({ now: '2026-08-15T17:00:00.000Z' });
    expect(getLogbook().catches[1].enhanced.sharedAt).toBe('2026-08-15T17:00:00.000Z');

    await getLogbook().refresh();

    expect(shareResearchRecord.mock.calls).toEqual([[{ catchId: CATCH_ID }]]);
  });

  it('shares an offline edit that predates the sharing of the previous version', async () => {
    await seedLogbook([buildTrip()], [buildCatch({ enhanced })]);
    const { getLogbook } = await launchParticipant({
      network: 'offline',
      now: '2026-08-15T17:00:00.000Z',
    });
    await getLogbook().saveCatch(buildCatch({ lengthCm: 70, enhanced }));
    shareResearchRecord({ catchId: CATCH_ID }, '2026-08-15T18:00:00.000Z');

    const { catches } = (await launchParticipant({ now: '2026-08-15T19:00:00.000Z' })).getLogbook();

    expect(catches).toMatchObject([
      { lengthCm: 70, enhanced: { sharedAt: '2026-08-15T19:00:00.000Z' } },
    ]);
  });

  it('shares a catch again after its trip is edited', async () => {
    await seedLogbook([buildTrip()], [buildCatch({ enhanced })]);
    await launchParticipant({ now: '2026-08-15T17:00:00.000Z' });
    const { getLogbook } = await launchParticipant({ now: '2026-08-15T18:00:00.000Z' });

    await getLogbook().saveTrip(buildTrip({ areaId: '18' }));
    await getLogbook().refresh();

    expect(getLogbook().catches[0].enhanced.sharedAt).toBe('2026-08-15T18:00:00.000Z');
  });

  it('syncs a queued catch without sharing it after a withdrawal', async () => {
    const { getLogbook, getAccount, reconnectNetwork } = await launchParticipant({
      network: 'offline',
    });
    await getLogbook().saveCatch(buildCatch({ enhanced }), buildTrip());
    await getAccount().setEnhancedOptIn(false);

    await reconnectNetwork();

    expect(getLogbook().trips).toMatchObject([{ syncState: 'synced' }]);
    expect(shareResearchRecord).not.toHaveBeenCalled();
  });

  it('starts only once the server has confirmed the opt-in', async () => {
    await seedLogbook([buildTrip()], [buildCatch({ enhanced })]);
    const { services, getLogbook, getAccount } = await launchParticipant({
      user: buildUser({ enhancedOptIn: false }),
    });
    services.backend.callFunction = jest
      .fn(services.backend.callFunction)
      .mockRejectedValueOnce(new Error('Service unavailable'));
    await getAccount().setEnhancedOptIn(true);
    await getLogbook().refresh();
    expect(shareResearchRecord).not.toHaveBeenCalled();

    await getAccount().refresh();
    await jest.advanceTimersByTimeAsync(0);

    expect(shareResearchRecord).toHaveBeenCalledTimes(1);
  });

  it('shares the other catches when one is refused', async () => {
    await seedLogbook(
      [buildTrip()],
      [buildCatch({ enhanced }), buildCatch({ id: buildUuid(1002), enhanced })],
    );
    shareResearchRecord.mockRejectedValueOnce(
      new BackendError('shareResearchRecord', { reason: 'speciesNotEnhanced' }),
    );

    const { getLogbook } = await launchParticipant();

    expect(shareResearchRecord).toHaveBeenLastCalledWith({ catchId: buildUuid(1002) });
    expect(getLogbook().syncStatus).toBe('idle');
  });
});
