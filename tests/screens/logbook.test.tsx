import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  buildAggregateLimit,
  buildCatch,
  buildClosure,
  buildContent,
  buildTrip,
  buildUuid,
} from '@saltchuck/domain/testing';
import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/logbookScreens';
import { advanceTime, pressControl } from '../support/renderApp';
import { seedLogbook } from '../support/seedLogbook';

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
