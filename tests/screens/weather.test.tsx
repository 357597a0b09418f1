import { buildContent, buildUser, buildWeather } from '@saltchuck/domain/testing';
import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { mockPosition } from '@/tests/support/mockPosition';
import { enterText, pressControl, renderApp } from '@/tests/support/renderApp';

const offNanaimo = { status: 'located', fix: { lat: 49.22, lon: -123.9, accuracyM: 10 } };
const offTofino = { status: 'located', fix: { lat: 49.15, lon: -125.95, accuracyM: 10 } };
const gale = { name: 'Gale warning', locationName: 'Strait of Georgia - north of Nanaimo' };
const content = buildContent({
  places: [
    { name: 'Nanaimo', lat: 49.2, lon: -123.9 },
    { name: 'Tofino', lat: 49.15, lon: -125.92 },
  ],
});

function renderWeather({ url = '/weather', response = {}, ...options } = {}) {
  const getWeather = (position) =>
    buildWeather({ ...position, fetchedAt: new Date().toISOString(), ...response });
  return renderApp(url, { content, position: offNanaimo, handlers: { getWeather }, ...options });
}

async function chooseTofino() {
  await pressControl('Choose a place');
  await enterText('Search the coast', 'tof');
  await pressControl(/Tofino/);
}

describe('Weather', () => {
  it('shows the forecast for the device position', async () => {
    await renderWeather();

    expect(screen.getByText('Off Nanaimo · updated 9:00 a.m.')).toBeOnTheScreen();
    expect(screen.getByText('Next 48 hours')).toBeOnTheScreen();
    expect(screen.getByText('No marine warnings in effect')).toBeOnTheScreen();
    expect(screen.getAllByText('Issued today, 4:00 a.m.')).toHaveLength(2);
  });

  it('shows a warning in its original wording', async () => {
    await renderWeather({ response: { warnings: [gale] } });

    expect(screen.getByText('Gale warning')).toBeOnTheScreen();
    expect(screen.getByText('Strait of Georgia - north of Nanaimo')).toBeOnTheScreen();
  });

  it('distinguishes unfetched warnings from no warnings', async () => {
    await renderWeather({ response: { warnings: undefined } });

    expect(screen.getByText('Couldn’t check for new warnings')).toBeOnTheScreen();
    expect(screen.queryByText('No marine warnings in effect')).toBeNull();
  });

  it('shows a missing wave height as a dash', async () => {
    await renderWeather({
      response: { hourly: [{ time: '2026-08-15T16:00:00.000Z', windKn: 0 }] },
    });

    expect(screen.getByLabelText('Waves: – m')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/Now: Wind 0 knots, gusts – knots, waves – metres/),
    ).toBeOnTheScreen();
  });

  it('requests location permission only after a tap', async () => {
    await renderWeather({ position: { status: 'notAsked' } });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    mockPosition(offNanaimo);
    await pressControl('Use my location');

    expect(screen.getByText('Off Nanaimo · updated 9:00 a.m.')).toBeOnTheScreen();
  });

  it('restores the chosen place after a restart', async () => {
    await renderWeather();
    await chooseTofino();

    await renderWeather({ network: 'offline' });

    expect(screen.getByText('Tofino · as of 9:00 a.m.')).toBeOnTheScreen();
  });

  it('reports a missing cache and recovers on retry', async () => {
    const { server } = await renderWeather({ network: 'offline' });
    expect(screen.getByText('No forecast saved yet')).toBeOnTheScreen();

    server.network = 'online';
    await pressControl('Try again');

    expect(screen.getByText('49.22° N, 123.90° W · updated 9:00 a.m.')).toBeOnTheScreen();
  });
});

describe('Weather with a cached forecast', () => {
  beforeEach(() => renderWeather());

  it('shows the cache while the request is stalled', async () => {
    await renderWeather({ network: 'stalled', now: '2026-08-15T18:00:00.000Z' });

    expect(screen.getByText('Off Nanaimo · as of 9:00 a.m.')).toBeOnTheScreen();
    expect(screen.getByText('A ridge lies offshore.')).toBeOnTheScreen();
    expect(screen.queryByText('No marine warnings in effect')).toBeNull();
  });

  it('drops the past hours of a 20-hour-old cache', async () => {
    await renderWeather({ network: 'offline', now: '2026-08-16T12:00:00.000Z' });

    expect(screen.getByText('Forecast as of yesterday, 9:00 a.m.')).toBeOnTheScreen();
    expect(screen.getByText('Next 28 hours')).toBeOnTheScreen();
  });

  it('reports that a 49-hour-old cache has expired', async () => {
    await renderWeather({ network: 'offline', now: '2026-08-17T17:00:00.000Z' });

    expect(screen.getByText('The saved forecast has run out')).toBeOnTheScreen();
    expect(screen.queryByText('Wind from Northwest')).toBeNull();
  });

  it('keeps the name of the cached location after the device moves', async () => {
    await renderWeather({ network: 'offline', position: offTofino });

    expect(screen.getByText('Off Nanaimo · as of 9:00 a.m.')).toBeOnTheScreen();
    expect(screen.getByText(/a spot 150 km from you/)).toBeOnTheScreen();
  });

  it('does not show the cache for a newly chosen place', async () => {
    await renderWeather({ network: 'offline' });

    await chooseTofino();

    expect(screen.getByText('No forecast saved yet')).toBeOnTheScreen();
  });
});

describe('Home weather strip', () => {
  it('shows cached conditions and warnings with their time', async () => {
    await renderWeather({ response: { warnings: [gale] } });

    await renderWeather({ url: '/', user: buildUser(), network: 'offline' });

    expect(screen.getByRole('button', { name: /Off Nanaimo/ })).toHaveTextContent(
      /14 kn NW.*19 kn.*0\.6 m.*Gale warning.*as of 9:00 a\.m\./,
    );
  });
});
