import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  buildAggregateLimit,
  buildCatch,
  buildClosure,
  buildContent,
  buildTrip,
  buildUser,
  buildUuid,
} from '@saltchuck/domain/testing';
import { screen } from '@testing-library/react-native';

import {
  buildPosition,
  CATCH_URL,
  launchApp,
  readServerLogbook,
  TRIP_URL,
} from '../support/logbookScreens';
import { logbookServer } from '../support/logbookServer';
import { pickChoice } from '../support/pickChoice';
import { pickDateTime } from '../support/pickDateTime';
import { advanceTime, enterText, moveAppToForeground, pressControl } from '../support/renderApp';
import { seedLogbook } from '../support/seedLogbook';

describe('season limit notice on a saved catch', () => {
  it('is absent from a catch that was kept before the limit was exceeded', async () => {
    const aprilTrip = buildTrip({ id: buildUuid(2), date: '2026-04-10' });
    await seedLogbook(
      [aprilTrip, buildTrip()],
      [
        buildCatch({ id: buildUuid(1002), tripId: aprilTrip.id, speciesId: 'chinook' }),
        buildCatch({ speciesId: 'chinook' }),
      ],
    );
    const aggregateLimits = [buildAggregateLimit({ period: 'season', maxCount: 1 })];
    await launchApp('/catch-log', { content: buildContent({ aggregateLimits }) });

    await pressControl(/Apr/);

    expect(screen.getAllByRole('button', { name: /Chinook/ })).toHaveLength(2);
    expect(screen.getAllByText('Over the season limit')).toHaveLength(1);
  });
});

describe('trips', () => {
  it('moves the times of a trip and its catches to a new date', async () => {
    await seedLogbook([buildTrip()], [buildCatch()]);
    await launchApp(TRIP_URL);

    await pickDateTime('Date', '2026-08-10');
    await pressControl('Save trip');

    expect(await readServerLogbook()).toMatchObject({
      trips: [{ date: '2026-08-10', startTime: '2026-08-10T13:00:00.000Z' }],
      catches: [{ time: '2026-08-10T16:00:00.000Z' }],
    });
  });

  it.each([TRIP_URL, CATCH_URL])('opens %s once a sync restores the record', async (url) => {
    await seedLogbook([buildTrip()], [buildCatch()]);
    await AsyncStorage.clear();

    await launchApp(url);

    expect(screen.getByRole('button', { name: /^Save/ })).toBeOnTheScreen();
  });

  it('clears the subarea when the area changes', async () => {
    await seedLogbook([buildTrip({ subareaId: '17-1' })]);
    await launchApp(TRIP_URL);

    await pickChoice('Area', '18');
    await pressControl('Save trip');

    expect(screen.getByText('Area 18 · No catch')).toBeOnTheScreen();
  });

  it('shows a field error for an end time before the start time', async () => {
    await seedLogbook([buildTrip()]);
    await launchApp(TRIP_URL);

    await pickDateTime('End time', '05:00');
    await pressControl('Save trip');

    expect(screen.getByText('The end time can’t be before the start time.')).toBeOnTheScreen();
  });

  it.each([
    ['guide', true],
    ['angler', false],
  ] as const)('saves a guided=true link for role %s with guided %s', async (role, guided) => {
    await launchApp('/trip/new?guided=true', {
      user: buildUser({ role }),
      position: buildPosition(49.2, -123.9),
    });

    await pressControl('Save trip');

    expect((await readServerLogbook()).trips).toMatchObject([{ guided, subareaId: '17-1' }]);
  });

  it.each([
    ['Delete trip', TRIP_URL, 0],
    ['Delete catch', CATCH_URL, 1],
  ])('deletes the catch after "%s" is confirmed', async (buttonName, url, tripCount) => {
    await seedLogbook([buildTrip()], [buildCatch()]);
    await launchApp(url);

    await pressControl(buttonName);
    await pressControl('Delete');

    expect((await readServerLogbook()).catches).toEqual([]);
    expect((await readServerLogbook()).trips).toHaveLength(tripCount);
  });

  it('ends the trip under way from the bar above the tabs', async () => {
    await seedLogbook([buildTrip()]);
    await launchApp('/');

    await pressControl(/Trip under way/);
    await pressControl('End trip');

    expect(screen.queryByText('Trip under way')).toBeNull();
    expect((await readServerLogbook()).trips).toMatchObject([
      { endTime: '2026-08-15T16:00:00.000Z' },
    ]);
  });

  it.each([TRIP_URL, CATCH_URL, `/catch/new?tripId=${buildTrip().id}`])(
    'is read-only at %s once submitted',
    async (url) => {
      await seedLogbook([buildTrip({ guided: true, guideStatus: 'submitted' })], [buildCatch()]);
      await launchApp(url);

      expect(screen.getByText('Submitted in your guide log')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
    },
  );
});

describe('catch log', () => {
  it('expands a trip to its catches and their notices', async () => {
    await seedLogbook([buildTrip({ date: '2026-08-12' })], [buildCatch({ speciesId: 'coho' })]);
    await launchApp('/catch-log', { content: buildContent({ closures: [buildClosure()] }) });
    expect(screen.queryByText('Coho')).toBeNull();

    await pressControl(/Area 17, Nanaimo/);

    expect(screen.getByText('Closed to coho at this spot')).toBeOnTheScreen();
  });

  it('replaces the skeleton with the empty state after 3 s of a stalled sync', async () => {
    await launchApp('/catch-log', { network: 'stalled' });
    expect(screen.queryByText('No trips yet')).toBeNull();

    await advanceTime(3000);

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  it('reports an unreadable trip and a failed sync, and lists the other trips', async () => {
    await seedLogbook([buildTrip(), buildTrip({ id: buildUuid(2), areaId: '18' })]);
    const storageKey = (await AsyncStorage.getAllKeys()).find((key) => key.endsWith(buildUuid(1)));
    await AsyncStorage.setItem(storageKey!, '{"formatVersion":1,"val');

    await launchApp('/catch-log', { network: 'offline' });

    expect(screen.getByText('1 trip couldn’t be read')).toBeOnTheScreen();
    expect(screen.getByText('Can’t sync right now')).toBeOnTheScreen();
    expect(screen.getByText('Area 18')).toBeOnTheScreen();
  });
});

describe('conflict review', () => {
  const updatedAt = '2026-08-15T17:00:00.000Z';

  /** Sets the length to 70 cm offline while another phone writes `remoteChanges`. */
  async function openConflict(
    remoteChanges: Parameters<typeof logbookServer.remote.writeLogbook>[1],
  ) {
    await seedLogbook([buildTrip()], [buildCatch()]);
    await launchApp(CATCH_URL, { network: 'offline' });
    await enterText('Length', '70');
    await pressControl('Save catch');
    logbookServer.remote.writeLogbook('user-1', remoteChanges);
    await launchApp('/catch-log', { now: '2026-08-15T18:00:00.000Z' });
    await pressControl(/Changed on two phones/);
  }

  it.each([
    ['Keep this version', 90],
    ['Use this version', 70],
  ])('resolves "%s" to lengthCm %d', async (buttonName, lengthCm) => {
    await openConflict({ catches: [buildCatch({ lengthCm: 90, updatedAt })] });
    expect(screen.getAllByText(/^(70|90) cm$/)).toHaveLength(2);

    await pressControl(buttonName);

    expect(screen.getByText('Nothing left to review')).toBeOnTheScreen();
    expect((await readServerLogbook()).catches).toMatchObject([{ lengthCm }]);
  });

  it('moves an unsynced catch of a deleted trip to a new trip', async () => {
    const deletion = { updatedAt, deletedAt: updatedAt };
    const { id, tripId } = buildCatch();
    await openConflict({
      trips: [{ id: tripId, userId: 'user-1', ...deletion }],
      catches: [{ id, tripId, ...deletion }],
    });

    await pressControl('Move to a new trip');

    expect(await readServerLogbook()).toMatchObject({
      trips: [{ areaId: '17' }],
      catches: [{ lengthCm: 70 }],
    });
  });
});

describe('a version that is pulled while its editor is open', () => {
  const updatedAt = '2026-08-15T16:00:01.000Z';

  async function pullChanges(changes) {
    logbookServer.remote.writeLogbook('user-1', changes);
    await moveAppToForeground();
  }

  beforeEach(() => seedLogbook([buildTrip()], [buildCatch()]));

  it('conflicts with the saved catch', async () => {
    await launchApp(CATCH_URL);
    await pullChanges({ catches: [buildCatch({ lengthCm: 90, updatedAt })] });

    await enterText('Length', '70');
    await pressControl('Save catch');

    await launchApp('/catch-log');
    expect(screen.getByText(/Changed on two phones/)).toBeOnTheScreen();
  });

  it('conflicts with the saved trip', async () => {
    await launchApp(TRIP_URL);
    await pullChanges({ trips: [buildTrip({ anglers: 3, updatedAt })] });

    await pressControl('Save trip');

    await launchApp('/catch-log');
    expect(screen.getByText(/Changed on two phones/)).toBeOnTheScreen();
  });
});
