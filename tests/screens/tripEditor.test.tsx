import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildCatch, buildTrip, buildUser } from '@saltchuck/domain/testing';
import { screen } from '@testing-library/react-native';

import {
  buildPosition,
  CATCH_URL,
  launchApp,
  readServerLogbook,
  TRIP_URL,
} from '../support/logbookScreens';
import { pickChoice } from '../support/pickChoice';
import { pickDateTime } from '../support/pickDateTime';
import { pressControl } from '../support/renderApp';
import { seedLogbook } from '../support/seedLogbook';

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
