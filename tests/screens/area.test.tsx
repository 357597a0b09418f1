import { MINUTE_MS } from '@saltchuck/domain';
import { buildArea, buildClosure } from '@saltchuck/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { ClipPath } from 'react-native-svg';

import { LayerShapes } from '@/components/map/LayerShapes';
import { WaterClip } from '@/components/map/WaterClip';
import { ZoomView } from '@/components/ui/ZoomView';
import { launchStores } from '@/tests/support/launchStores';
import { pickChoice } from '@/tests/support/pickChoice';
import { pickDateTime } from '@/tests/support/pickDateTime';
import { buildPosition, content, expectText, renderRoute } from '@/tests/support/regulationScreens';
import { advanceTime, moveAppToForeground, pressControl } from '@/tests/support/renderApp';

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

  it('reports no fishing closures when every closure is a contamination area', async () => {
    const closures = [buildClosure({ type: 'contamination' })];

    await renderRoute('/area/17', { content: { ...content, closures } });

    expectText('No fishing closures on file');
  });

  it('shows a combined limit while every species is collapsed', async () => {
    await renderRoute('/area/17');

    expectText('All salmon: 4 a day combined');
  });

  it('omits a combined limit whose species are all closed', async () => {
    const closures = [buildClosure({ speciesIds: ['chinook', 'coho', 'pink'] })];
    await renderRoute('/area/17', { content: { ...content, closures } });

    expect(screen.queryByText(/All salmon/)).toBeNull();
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
  it.each(['/area/17', '/area/17/map', '/area/17/closure?closureId=reef'])(
    'is reported at %s after 8 days offline',
    async (url) => {
      await launchStores({ content });

      await renderRoute(url, { network: 'offline', now: '2026-08-23T16:00:00.000Z' });

      expectText('Regulations may be out of date');
    },
  );
});

describe('map', () => {
  async function fireMapLayout() {
    fireEvent(screen.getByTestId('zoom-view'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });
    await advanceTime();
  }

  it('labels a polygon closure with its name', async () => {
    await renderRoute('/area/17/map');

    await fireMapLayout();

    expect(screen.getByTestId('zoom-view')).toHaveTextContent(/Five Finger Reef/);
  });

  it('opens offline after one online visit, with the position drawn', async () => {
    await renderRoute('/area/17/map');

    await renderRoute('/area/17/map', { network: 'offline', position: buildPosition() });
    await fireMapLayout();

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

  it('follows the clock past midnight when opened for the current date', async () => {
    await renderRoute('/area/17', { now: '2026-08-16T06:59:00.000Z' });
    await pressControl('Open map');

    await advanceTime(MINUTE_MS);

    expectText('Closures · Today, Aug 16');
  });

  it('opens on the subarea of the closure in the route', async () => {
    const closures = [buildClosure({ id: 'east', subareaIds: ['17-2'] })];
    await renderRoute('/area/17/map?closureId=east', { content: { ...content, closures } });

    expect(screen.UNSAFE_getByType(ZoomView).props.initialFocus).toMatchObject({ x: 0.75 });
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
});
