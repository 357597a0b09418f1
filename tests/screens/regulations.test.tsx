import {
  buildAggregateLimit,
  buildArea,
  buildClosure,
  buildContent,
  buildRectangle,
  buildRegulation,
  buildUser,
} from '@saltchuck/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import * as Location from 'expo-location';
import { Linking, RefreshControl } from 'react-native';
import { ClipPath } from 'react-native-svg';

import { LayerShapes } from '@/components/map/LayerShapes';
import { WaterClip } from '@/components/map/WaterClip';
import { ZoomView } from '@/components/ui/ZoomView';
import { launchStores } from '@/tests/support/launchStores';
import { mockPosition } from '@/tests/support/mockPosition';
import { pickChoice } from '@/tests/support/pickChoice';
import { pickDateTime } from '@/tests/support/pickDateTime';
import {
  advanceTime,
  enterText,
  moveAppToForeground,
  pressControl,
  renderApp,
} from '@/tests/support/renderApp';

const reefClosure = buildClosure({
  id: 'reef',
  name: 'Five Finger Reef',
  category: 'rockfishConservation',
  speciesIds: ['lingcod'],
  subareaIds: ['17-1'],
  polygon: buildRectangle({ west: -123.95, south: 49.22, east: -123.85, north: 49.3 }),
  end: '2026-11-30',
  description: 'No hook-and-line fishing.',
});
const clamClosure = buildClosure({
  id: 'clam',
  name: 'Clam biotoxin closure',
  type: 'contamination',
  category: 'biotoxin',
  speciesIds: ['manila-clam'],
  start: '2026-04-01',
  subareaIds: ['17-1'],
});
const content = buildContent({
  updatedAt: '2026-08-12T13:12:00.000Z',
  regulations: [
    buildRegulation({ subareaIds: ['17-1'], dailyLimit: 1, minSizeCm: 62, openTo: '2026-08-31' }),
    buildRegulation({ subareaIds: ['17-1'], dailyLimit: 2, minSizeCm: 62, openFrom: '2026-09-01' }),
    buildRegulation({ subareaIds: ['17-2'], status: 'nonRetention' }),
    buildRegulation({ speciesId: 'coho', wildDailyLimit: 0, notes: 'Barbless hooks only.' }),
    buildRegulation({ speciesId: 'lingcod', dailyLimit: 3 }),
    buildRegulation({ speciesId: 'manila-clam', dailyLimit: 60 }),
  ],
  aggregateLimits: [
    buildAggregateLimit(),
    buildAggregateLimit({
      label: 'Chinook',
      speciesIds: ['chinook'],
      period: 'season',
      maxCount: 10,
    }),
  ],
  closures: [reefClosure, clamClosure],
});

/** By default in Subarea 17-1, 2.2 km south of the reef. */
function buildPosition(overrides = {}) {
  return {
    status: 'located',
    fix: { lat: 49.2, lon: -123.9, accuracyM: 10, ...overrides },
  } as const;
}

function renderRoute(url, options = {}) {
  return renderApp(url, { content, ...options });
}

function expectText(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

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

    expectText('Nanaimo · Gabriola');
  });

  it('reports a failed pull to refresh', async () => {
    const { server } = await renderRoute('/regulations');
    server.network = 'offline';

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expectText('Couldn’t check for new regulations');
  });

  it('asks for a connection on a first launch with no network', async () => {
    await renderRoute('/regulations', { network: 'offline' });

    expectText('Connect once to get the rules');
  });

  it('says on Home that closures are unknown before the first download', async () => {
    await renderApp('/', { network: 'offline' });

    await pressControl('Browse without an account');

    expectText('Closures can’t be checked yet');
  });
});

describe('area detection', () => {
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

describe('Area Detail', () => {
  it('shows every variant with its subareas when the subarea is unknown', async () => {
    await renderRoute('/area/17?subareaId=18-1');

    expect(screen.getByRole('button', { name: /Chinook/, expanded: false })).toHaveTextContent(
      /1 a day, min 62 cm17\u20111Release only17\u20112/,
    );
  });

  it('applies the selected subarea and date', async () => {
    await renderRoute('/area/17');

    await pickChoice('Subarea', '17-1');
    await pickDateTime('Date', '2026-09-01');

    expectText('2 a day, min 62 cm');
    expectText('Rules on file for Sep 1, 2026');
  });

  it('expands the species of the route with its aggregate limits and next change', async () => {
    await renderRoute('/area/17?subareaId=17-1&speciesId=chinook');

    expectText('All salmon: 4 a day combined');
    expectText('Chinook: 10 a season');
    expectText('Apr 1 – Aug 31');
    expectText('Next change Sep 1: 2 a day, min 62 cm');
  });

  it.each(['/area/17', '/area/17?speciesId=coho'])(
    'shows the wild limit and the notes at %s',
    async (url) => {
      await renderRoute(url);

      expectText('Hatchery fish only');
      expectText('Barbless hooks only.');
    },
  );

  it('shows a warning and no limit for a bivalve in a contaminated subarea', async () => {
    await renderRoute('/area/17?subareaId=17-1&speciesId=manila-clam');

    expectText('Don’t harvest Manila clam where it’s contaminated.');
    expect(screen.queryByText(/60/, { includeHiddenElements: true })).toBeNull();
  });

  it('shows the data age and the official check for an open bivalve', async () => {
    await renderRoute('/area/17?subareaId=17-2');

    expectText(/Shellfish data is 3 days old/);
    expect(screen.getByRole('link', { name: 'Check DFO’s shellfish map' })).toBeOnTheScreen();
  });

  it('warns when the device is inside a polygon closure', async () => {
    await renderRoute('/area/17?subareaId=17-1', { position: buildPosition({ lat: 49.25 }) });

    expectText('You’re inside a closure for lingcod');
  });

  it('lists a closure as upcoming before its start', async () => {
    await renderRoute('/area/17?date=2026-05-31');

    expectText('Upcoming closures');
    expectText('Jun 1 – Nov 30, 2026');
  });

  it('collapses 30 closures to 3 until expanded', async () => {
    const closures = range(30).map((index) => buildClosure({ id: `reef-${index}`, name: 'Reef' }));
    await renderRoute('/area/17', { content: { ...content, closures } });
    expect(screen.getAllByText('Reef')).toHaveLength(3);

    await pressControl('Show all 30');

    expect(screen.getAllByText('Reef')).toHaveLength(30);
  });

  it('marks only the closure that arrived with the last update as new', async () => {
    const { server } = await renderRoute('/area/17');
    server.content = { ...content, closures: [...content.closures, buildClosure()] };

    await moveAppToForeground();

    expect(screen.getAllByText('New')).toHaveLength(1);
  });

  it.each(['/area/99', '/area/17/closure?closureId=removed'])(
    'shows the not-found screen at %s',
    async (url) => {
      await renderRoute(url);

      expectText('That page isn’t here');
    },
  );
});

describe('stale content', () => {
  it.each(['/regulations', '/area/17', '/area/17/map', '/area/17/closure?closureId=reef'])(
    'is reported at %s after 8 days offline',
    async (url) => {
      await launchStores({ content });

      await renderRoute(url, { network: 'offline', now: '2026-08-23T16:00:00.000Z' });

      expectText('Regulations may be out of date');
    },
  );
});

describe('map', () => {
  it('opens offline after one online visit, with the position drawn', async () => {
    await renderRoute('/area/17/map');

    await renderRoute('/area/17/map', { network: 'offline', position: buildPosition() });
    fireEvent(screen.getByTestId('zoom-view'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });
    await advanceTime();

    expect(screen.getByLabelText('Boundary map of Area 17')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  });

  it.each([
    ['clips subarea shading to mapWaterPath', 'M0 0l9 0 0 9z', 1],
    ['draws subarea shading unclipped without mapWaterPath', undefined, 0],
  ])('%s', async (_title, mapWaterPath, expectedClipCount) => {
    await renderRoute('/area/17', {
      content: { ...content, areas: [buildArea({ mapWaterPath })] },
    });

    const clippedLayers = screen.UNSAFE_getByType(WaterClip).findAllByType(LayerShapes);
    expect(clippedLayers.map(({ props }) => props.layer)).toEqual(['subareaContamination']);
    expect(screen.UNSAFE_queryAllByType(ClipPath)).toHaveLength(expectedClipCount);
  });

  it('hides a saved image that a newer release has replaced', async () => {
    const { server, services } = await renderRoute('/area/17/map');
    jest.spyOn(services.backend, 'downloadImage').mockRejectedValue(new Error('timeout'));
    server.content = {
      ...content,
      areas: [buildArea({ mapImageUrl: 'map-17.ffffffffffffffff.webp' })],
    };

    await moveAppToForeground();

    expectText('This map isn’t saved yet');
  });

  it('names the subarea and the closures at a tapped position', async () => {
    await renderRoute('/area/17/map');

    act(() => screen.UNSAFE_getByType(ZoomView).props.onTap({ x: 0.2, y: 0.5 }));

    expectText('Subarea 17-1');
    expectText('Five Finger Reef');
  });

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

  it('saves the map of the detected area for offline use', async () => {
    await renderRoute('/', { user, position: buildPosition() });

    await renderRoute('/area/17/map', { user, network: 'offline' });

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  it('omits closures beyond 10 km', async () => {
    await renderRoute('/', { user, position: buildPosition({ lon: -123.55 }) });

    expectText('No closures on file near you');
  });
});
