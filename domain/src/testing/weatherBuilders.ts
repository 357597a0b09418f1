import type { Weather } from '..';
import { HOUR_MS } from '../common';
import { DEFAULT_INSTANT } from './defaultInstant';

/** Builds a response with every source and 48 equal hours, from the hour of `fetchedAt`. */
export function buildWeather(overrides: Partial<Weather> = {}): Weather {
  const { fetchedAt = DEFAULT_INSTANT } = overrides;
  const startMs = new Date(fetchedAt).setUTCMinutes(0, 0, 0);
  const conditions = { windKn: 14, gustKn: 19, windDirectionDegrees: 315, waveHeightM: 0.6 };
  return {
    lat: 49.22,
    lon: -123.9,
    fetchedAt,
    hourly: Array.from({ length: 48 }, (_, index) => ({
      ...conditions,
      precipitationMm: 0,
      time: new Date(startMs + index * HOUR_MS).toISOString(),
    })),
    marineForecast: {
      areaName: 'Strait of Georgia',
      issuedAt: '2026-08-15T11:00:00.000Z',
      locations: [{ name: 'Strait of Georgia', text: 'Wind northwest 15 knots.' }],
    },
    warnings: [],
    synopsis: 'A ridge lies offshore.',
    synopsisIssued: '2026-08-15T11:00:00.000Z',
    ...overrides,
  };
}
