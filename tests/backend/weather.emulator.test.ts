import { adminFirestore } from '../../dev/seed';
import { injectError, injectTimeout, resetFaults } from '../../dev/servers/client';
import { callFunction } from './support';

// No other test requests this grid cell in Hecate Strait.
const POSITION = { lat: 53.01, lon: -130.74 };
const OPEN_METEO_MATCH = 'latitude=53&longitude=-130.75';
const MARINE_AREAS_MATCH = 'bbox=-133.25%2C51.5';
const cacheReference = adminFirestore.doc('weatherCache/53,-130.75');

const getWeather = (position = POSITION) => callFunction('getWeather', position);

async function readCacheTtlMinutes() {
  const { weather, expiresAt } = (await cacheReference.get()).data();
  return Math.round((Date.parse(expiresAt) - Date.parse(weather.fetchedAt)) / 60_000);
}

beforeEach(() => cacheReference.delete());
afterEach(() => Promise.all([resetFaults(OPEN_METEO_MATCH), resetFaults(MARINE_AREAS_MATCH)]));

describe('getWeather', () => {
  it('combines the four sources', async () => {
    const weather = await getWeather();

    expect(weather).toMatchObject({
      ...POSITION,
      current: { temperatureC: expect.any(Number), waveHeightM: expect.any(Number) },
      marineForecast: { areaName: 'Hecate Strait' },
      warnings: expect.any(Array),
      synopsis: expect.stringMatching(/^At .* frontal system/),
      synopsisIssued: weather.marineForecast.issuedAt,
    });
    expect(weather.hourly).toHaveLength(49);
  });

  it('serves another position in the grid cell from the cache for 15 minutes', async () => {
    const { fetchedAt } = await getWeather();

    expect(await getWeather({ lat: 52.99, lon: -130.76 })).toMatchObject({ lat: 52.99, fetchedAt });
    expect(await readCacheTtlMinutes()).toBe(15);
  });

  it('refetches after the cache entry has expired', async () => {
    const { fetchedAt } = await getWeather();
    await cacheReference.update({ expiresAt: fetchedAt });

    expect((await getWeather()).fetchedAt).not.toBe(fetchedAt);
  });

  it('omits warnings that could not be fetched, and caches that for one minute', async () => {
    await injectError({ service: 'marineAreas', match: MARINE_AREAS_MATCH });

    const weather = await getWeather();

    expect(weather).not.toHaveProperty('warnings');
    expect(weather.hourly).toHaveLength(49);
    expect(await readCacheTtlMinutes()).toBe(1);
  });

  it('omits only the wave heights when their source times out', async () => {
    await injectTimeout({ service: 'waves', match: OPEN_METEO_MATCH });

    const { hourly } = await getWeather();

    expect(hourly[0]).toHaveProperty('windKn');
    expect(hourly[0]).not.toHaveProperty('waveHeightM');
  });
});
