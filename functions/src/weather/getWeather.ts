import { MINUTE_MS, weatherSchema, type Position, type Weather } from '@saltchuck/domain';

import { definePublicCallable } from '../common/callable';
import { weatherCache } from '../common/collections';
import { hashKey, hourlyLimitPerIp } from '../common/parameters';
import { enforceRateLimit } from '../common/rateLimit';
import { createRefusal } from '../common/refusals';
import { callUpstream } from '../common/upstream';
import { mergeConditions } from './parseOpenMeteo';
import { fetchConditions, fetchMarineArea, fetchSynopsis, fetchWaves } from './sources';

const CELLS_PER_DEGREE = 20;
const COMPLETE_RESULT_TTL_MS = 15 * MINUTE_MS;
const PARTIAL_RESULT_TTL_MS = MINUTE_MS;

function roundToCell(degrees: number): number {
  return Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
}

function getValue<Value>(result: PromiseSettledResult<Value>): Value | undefined {
  return result.status === 'fulfilled' ? result.value : undefined;
}

async function fetchWeather(cell: Position): Promise<{ weather: Weather; isComplete: boolean }> {
  const results = await Promise.allSettled([
    callUpstream('the Open-Meteo forecast API', (signal) => fetchConditions(cell, signal)),
    callUpstream('the Open-Meteo marine API', (signal) => fetchWaves(cell, signal)),
    callUpstream("Environment Canada's marine forecasts", (signal) =>
      fetchMarineArea(cell, signal),
    ),
    callUpstream("Environment Canada's bulletins", fetchSynopsis),
  ]);
  if (results.every(({ status }) => status === 'rejected')) {
    throw createRefusal('upstreamUnavailable', 'Every weather source failed');
  }
  const [conditions, waves, marineArea, synopsis] = results;
  const weather = {
    ...cell,
    fetchedAt: new Date().toISOString(),
    ...mergeConditions(getValue(conditions), getValue(waves)),
    ...getValue(marineArea),
    ...getValue(synopsis),
  };
  return { weather, isComplete: results.every(({ status }) => status === 'fulfilled') };
}

/** Responds with the requested position. The cache and the providers see only its grid cell. */
export const getWeather = definePublicCallable(
  'getWeather',
  { secrets: [hashKey] },
  async (position, { ipAddress }) => {
    const cell = { lat: roundToCell(position.lat), lon: roundToCell(position.lon) };
    const cacheEntry = await weatherCache.doc(`${cell.lat},${cell.lon}`).get();
    if (cacheEntry.exists && Date.parse(cacheEntry.get('expiresAt')) > Date.now()) {
      return { ...weatherSchema.parse(cacheEntry.get('weather')), ...position };
    }

    // Protects the providers' daily quotas, so only a cache miss counts.
    await enforceRateLimit('weatherByIp', ipAddress, hourlyLimitPerIp.value());
    const { weather, isComplete } = await fetchWeather(cell);
    const ttlMs = isComplete ? COMPLETE_RESULT_TTL_MS : PARTIAL_RESULT_TTL_MS;
    await cacheEntry.ref.set({ weather, expiresAt: new Date(Date.now() + ttlMs).toISOString() });
    return { ...weather, ...position };
  },
);
