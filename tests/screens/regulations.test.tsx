import { buildArea, buildUser } from '@saltchuck/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, RefreshControl } from 'react-native';

import { launchStores } from '@/tests/support/launchStores';
import { mockPosition } from '@/tests/support/mockPosition';
import { buildPosition, content, expectText, renderRoute } from '@/tests/support/regulationScreens';
import {
  advanceTime,
  enterText,
  moveAppToForeground,
  pressControl,
  renderApp,
} from '@/tests/support/renderApp';

describe('area list', () => {
  it('shows closure counts, the publication time and the source', async () => {
    await renderRoute('/regulations');

    expectText('2 closures');
    expectText('Last updated Aug 12, 6:12 a.m.');
    expectText('Test source');
  });

  it('opens the subarea that a search names', async () => {
    await renderRoute('/regulations');

    await enterText('Search area or place', '17-1');
    await pressControl(/Subarea 17-1/);

    expectText('1 a day, min 62 cm');
  });

  it('names the alias that a search matches', async () => {
    const areas = [buildArea({ name: 'Nanaimo', aliases: ['Gabriola'] })];
    await renderRoute('/regulations', { content: { ...content, areas } });

    await enterText('Search area or place', 'gabriola');

    expectText('Includes Gabriola');
  });

  it('reports a failed pull to refresh', async () => {
    const { server } = await renderRoute('/regulations');
    server.network = 'offline';

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expectText('Couldn’t check for new regulations');
  });

  it('reports a failed refresh of stale content', async () => {
    await launchStores({ content });
    await renderRoute('/regulations', { network: 'offline', now: '2026-08-23T16:00:00.000Z' });

    await pressControl('Check for new regulations');

    expectText('Couldn’t check for new regulations');
  });

  it('asks for a connection on a first launch with no network', async () => {
    await renderRoute('/regulations', { network: 'offline' });

    expectText('Connect once to get the rules');
  });
});

describe('area detection', () => {
  it('draws the position on the thumbnail of the detected area', async () => {
    await renderRoute('/regulations', { position: buildPosition() });

    expect(screen.getByLabelText('Your position', { hidden: true })).toBeOnTheScreen();
  });

  it('requests permission only on a tap, then opens the limits of the detected subarea', async () => {
    await renderRoute('/regulations');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    mockPosition(buildPosition());

    await pressControl('Near me');

    expectText('1 a day, min 62 cm');
  });

  it.each([
    ['Location is turned off', { status: 'disabled' }],
    ['Couldn’t find your position', { status: 'noFix' }],
    ['You’re outside B.C. tidal waters', buildPosition({ lat: 43.6, lon: -79.4 })],
    ['Your position is only accurate to 3 km.', buildPosition({ lon: -123.77, accuracyM: 3000 })],
  ])('shows "%s"', async (expected, position) => {
    await renderRoute('/regulations', { position });

    expectText(expected);
  });

  it('links to settings when permission is denied', async () => {
    await renderRoute('/regulations', { position: { status: 'denied' } });

    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('offers both candidates near a boundary and opens neither', async () => {
    const { getPathname } = await renderRoute('/regulations');
    mockPosition(buildPosition({ lon: -123.7505 }));

    await pressControl('Near me');

    expect(getPathname()).toBe('/regulations');
    expect(screen.getAllByRole('button', { name: /^Subarea 17-[12]$/ })).toHaveLength(2);
  });
});

describe('offline maps', () => {
  it('saves all maps on a retry after a failure', async () => {
    const { server } = await renderRoute('/regulations');
    server.network = 'offline';
    await pressControl('Offline maps');
    await pressControl('Save all maps');
    expectText('Some maps didn’t save');
    server.network = 'online';

    await pressControl('Save all maps');

    expectText('All maps saved');
  });

  it('shows progress while maps download', async () => {
    const { server } = await renderRoute('/regulations');
    server.network = 'stalled';

    await pressControl('Offline maps');
    await pressControl('Save all maps');

    expectText('0 of 2 saved · 0.4 MB to go');
    expect(screen.getByRole('progressbar', { name: 'Maps saved' })).toHaveAccessibilityValue({
      now: 0,
      max: 2,
    });
  });
});

describe('nearby closures on Home', () => {
  const user = buildUser();

  it('lists the containing closure first, then the distance to the next', async () => {
    await renderRoute('/', { user, position: buildPosition() });

    const [first, second] = screen.getAllByRole('button', { name: /biotoxin|Five Finger/ });

    expect(first).toHaveTextContent(/You’re inside this closureIt applies to Manila clam\./);
    expect(second).toHaveTextContent(/Closed · lingcod2\.2 kmNorth/);
  });

  it('opens the description, dates and extent of a closure', async () => {
    await renderRoute('/', { user, position: buildPosition() });

    await pressControl(/Five Finger Reef/);

    expectText('No hook-and-line fishing.');
    expectText('Jun 1 – Nov 30, 2026');
    expectText('Part of Subarea 17-1');
  });

  it('saves the map of the detected area when the network returns', async () => {
    await launchStores({ content, user });
    const { server } = await renderRoute('/', {
      user,
      position: buildPosition(),
      network: 'offline',
    });
    server.network = 'online';
    await moveAppToForeground();

    await renderRoute('/area/17/map', { user, network: 'offline' });

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  it('omits closures beyond 10 km', async () => {
    await renderRoute('/', { user, position: buildPosition({ lon: -123.55 }) });

    expectText('No closures on file near you');
  });

  it('says on Home that closures are unknown before the first download', async () => {
    await renderApp('/', { network: 'offline' });

    await pressControl('Browse without an account');

    expectText('Closures can’t be checked yet');
  });
});
