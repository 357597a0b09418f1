import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildCatch, buildTrip, buildUser, buildUuid } from '@saltchuck/domain/testing';
import { ZodError } from 'zod';

import { launchLogbook } from '@/tests/support/launchLogbook';
import { logbookServer } from '@/tests/support/logbookServer';
import { seedLogbook } from '@/tests/support/seedLogbook';

import { loadAppStore } from './appStore';

const { id: CATCH_ID, tripId: TRIP_ID } = buildCatch();
const TRIP_KEY = `users/user-1/trips/${TRIP_ID}`;
const olderTrip = buildTrip({ id: buildUuid(2), date: '2026-08-01' });
const olderCatch = buildCatch({ id: buildUuid(1002), tripId: olderTrip.id });

const listWrittenLogbookKeys = () =>
  jest
    .mocked(AsyncStorage.setItem)
    .mock.calls.map(([key]) => key)
    .filter((key) => /\/(trips|pullCheckpoints)\//.test(key));

describe('before the records are loaded', () => {
  it('keeps an unsynced trip at sign-out', async () => {
    const { getLogbook, services } = await launchLogbook({ network: 'stalled' });
    await getLogbook().saveTrip(buildTrip());
    const restartedAppStore = await loadAppStore(services);

    await restartedAppStore.getState().signOut();

    expect(await AsyncStorage.getAllKeys()).toContain(TRIP_KEY);
  });
});

describe('saving', () => {
  it('stores a catch and its new trip in one write while every request hangs', async () => {
    const { getLogbook } = await launchLogbook({ network: 'stalled' });

    await getLogbook().saveCatch(buildCatch({ speciesId: 'lingcod', lengthCm: 80 }), buildTrip());

    const { trips, catches } = (await launchLogbook({ network: 'stalled' })).getLogbook();
    expect(listWrittenLogbookKeys()).toEqual([TRIP_KEY]);
    expect(trips).toMatchObject([{ id: TRIP_ID, syncState: 'local' }]);
    expect(catches).toMatchObject([{ speciesId: 'lingcod', lengthCm: 80 }]);
  });

  it('orders catches of the same minute by updatedAt', async () => {
    await seedLogbook(
      [buildTrip()],
      [
        buildCatch({ notes: 'late', updatedAt: '2026-08-15T16:00:40.000Z' }),
        buildCatch({ id: buildUuid(1002), notes: 'early', updatedAt: '2026-08-15T16:00:10.000Z' }),
      ],
    );

    const { catches } = (await launchLogbook()).getLogbook();

    expect(catches.map(({ notes }) => notes)).toEqual(['late', 'early']);
  });

  it('keeps concurrent saves to one trip, newest first', async () => {
    await seedLogbook([olderTrip]);
    const { getLogbook } = await launchLogbook();

    await Promise.all([
      getLogbook().saveCatch(
        buildCatch({ time: '2026-08-15T15:00:00.000Z', notes: 'late' }),
        buildTrip(),
      ),
      getLogbook().saveCatch(
        buildCatch({ id: buildUuid(1002), time: '2026-08-15T14:00:00.000Z', notes: 'early' }),
        buildTrip(),
      ),
    ]);

    expect(getLogbook().trips).toMatchObject([{ date: '2026-08-15' }, { date: '2026-08-01' }]);
    expect(getLogbook().catchesByTripId[TRIP_ID]).toMatchObject([
      { notes: 'late' },
      { notes: 'early' },
    ]);
  });

  it('preserves the identity of other trips and their catch lists', async () => {
    await seedLogbook([buildTrip(), olderTrip], [olderCatch]);
    const { getLogbook } = await launchLogbook();
    const { trips, catchesByTripId } = getLogbook();

    await getLogbook().saveCatch(buildCatch());
    await getLogbook().refresh();

    expect(getLogbook().trips[1]).toBe(trips[1]);
    expect(getLogbook().catchesByTripId[olderTrip.id]).toBe(catchesByTripId[olderTrip.id]);
  });

  it('advances updatedAt when the clock goes back', async () => {
    await seedLogbook([buildTrip({ updatedAt: '2026-08-15T20:00:00.000Z' })]);
    const { getLogbook } = await launchLogbook({ now: '2026-08-15T16:00:00.000Z' });

    await getLogbook().saveTrip(buildTrip({ anglers: 2 }));

    expect(getLogbook().trips[0].updatedAt).toBe('2026-08-15T20:00:00.001Z');
  });

  it('ignores server-only fields in its argument', async () => {
    const { getLogbook } = await launchLogbook({ network: 'offline' });

    await getLogbook().saveTrip(
      buildTrip({
        userId: 'user-2',
        guideStatus: 'submitted',
        submittedAt: '2026-08-15T16:00:00.000Z',
      }),
    );

    expect(getLogbook().trips).toEqual([buildTrip({ userId: 'user-1', guideStatus: 'draft' })]);
  });

  it('rejects with the state unchanged when the write fails', async () => {
    const { getLogbook } = await launchLogbook();
    const state = getLogbook();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(state.saveCatch(buildCatch(), buildTrip())).rejects.toThrow('SQLITE_FULL');

    expect(getLogbook()).toBe(state);
  });

  it('creates no trip for an invalid catch', async () => {
    const { getLogbook } = await launchLogbook();

    await expect(
      getLogbook().saveCatch(buildCatch({ count: 1.5 }), buildTrip()),
    ).rejects.toBeInstanceOf(ZodError);

    expect(getLogbook().trips).toEqual([]);
  });

  it('rejects a catch whose trip does not exist', async () => {
    const { getLogbook } = await launchLogbook();

    await expect(getLogbook().saveCatch(buildCatch())).rejects.toMatchObject({
      reason: 'tripNotFound',
    });
  });

  it('rejects a change of tripId', async () => {
    await seedLogbook([buildTrip(), olderTrip], [olderCatch]);
    const { getLogbook } = await launchLogbook();

    await expect(getLogbook().saveCatch({ ...olderCatch, tripId: TRIP_ID })).rejects.toThrow(
      `expected ${olderTrip.id}`,
    );
  });

  it.each([
    ['saveTrip', buildTrip({ anglers: 2 })],
    ['saveCatch', buildCatch({ count: 2 })],
    ['deleteTrip', TRIP_ID],
    ['deleteCatch', CATCH_ID],
  ])('rejects %s on a submitted trip', async (actionName, argument) => {
    await seedLogbook([buildTrip({ guideStatus: 'submitted' })], [buildCatch()]);
    const { getLogbook } = await launchLogbook();

    await expect(getLogbook()[actionName](argument)).rejects.toMatchObject({
      reason: 'tripSubmitted',
    });
  });
});

describe('launch', () => {
  beforeEach(async () => {
    await seedLogbook([buildTrip(), olderTrip], [buildCatch(), olderCatch]);
    await launchLogbook();
  });

  it('writes nothing when the server has no changes', async () => {
    jest.mocked(AsyncStorage.setItem).mockClear();

    await launchLogbook();

    expect(listWrittenLogbookKeys()).toEqual([]);
  });

  it('shows the other trips, and keeps and reports a truncated value', async () => {
    await AsyncStorage.setItem(TRIP_KEY, '{"formatVersion":1,"val');

    const { getLogbook } = await launchLogbook({ network: 'offline' });

    expect(getLogbook()).toMatchObject({ trips: [{ id: olderTrip.id }], unreadableTripCount: 1 });
    const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(items.map(([, text]) => text)).toContain('{"formatVersion":1,"val');
  });

  it('restores an unreadable trip from the server, also after a further restart', async () => {
    await AsyncStorage.setItem(TRIP_KEY, '{');
    await launchLogbook({ network: 'offline' });

    const { getLogbook } = await launchLogbook();

    expect(getLogbook()).toMatchObject({
      catches: [buildCatch(), olderCatch],
      unreadableTripCount: 0,
    });
  });
});

describe('sign-out', () => {
  async function signOutWithUnsyncedCatch() {
    const { appStore, getLogbook } = await launchLogbook({ network: 'offline' });
    await getLogbook().saveCatch(buildCatch(), buildTrip());
    await appStore.getState().signOut();
  }

  it('keeps unsynced records for the next sign-in', async () => {
    await signOutWithUnsyncedCatch();

    await launchLogbook();

    expect(logbookServer.remote.readLogbook('user-1').catches).toEqual([buildCatch()]);
  });

  it('neither shows nor uploads them under another account', async () => {
    await signOutWithUnsyncedCatch();
    const runTripTransaction = jest.spyOn(logbookServer.remote, 'runTripTransaction');

    const { getLogbook } = await launchLogbook({ user: buildUser({ id: 'user-2' }) });

    expect(getLogbook().trips).toEqual([]);
    expect(runTripTransaction).not.toHaveBeenCalled();
  });
});
