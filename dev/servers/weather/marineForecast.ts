import { getCompassDirection, HOUR_MS, type Position } from '@saltchuck/domain';
import { buildRectangle } from '@saltchuck/domain/testing';
import { range } from 'es-toolkit/math';

import type { MarineArea } from './marineAreas';
import { simulateWeather } from './simulation';

const COVERAGE_HOUR_COUNT = 24;
const WARNING_THRESHOLDS = [
  { name: 'Gale warning', minWindKn: 34 },
  { name: 'Strong wind warning', minWindKn: 20 },
];

function describeWind(position: Position, epochMs: number): string {
  const weather = simulateWeather(position, epochMs);
  const speedKn = Math.round(weather.wind_speed_10m / 5) * 5;
  if (speedKn < 10) return 'light';
  const direction = getCompassDirection(weather.wind_direction_10m);
  return `${direction} ${speedKn - 5} to ${speedKn + 5} knots`;
}

function buildLocationForecast(
  position: Position,
  issuedAtMs: number,
): { weatherCondition: object; events: object[] } {
  const hours = range(COVERAGE_HOUR_COUNT).map((hour) =>
    simulateWeather(position, issuedAtMs + hour * HOUR_MS),
  );
  const peakWindKn = Math.max(...hours.map((weather) => weather.wind_speed_10m));
  const warning = WARNING_THRESHOLDS.find(({ minWindKn }) => peakWindKn >= minWindKn);
  const hasRain = hours.some(({ precipitation }) => precipitation > 0);
  const winds = new Set(
    [0, 12, 23].map((hour) => describeWind(position, issuedAtMs + hour * HOUR_MS)),
  );
  return {
    weatherCondition: {
      periodOfCoverage: { en: 'Today Tonight and Tomorrow.' },
      wind: { en: `Wind ${[...winds].join(' then becoming ')}.` },
      weatherVisibility: hasRain ? { en: 'Periods of rain.' } : undefined,
    },
    events: warning
      ? [{ name: { en: warning.name }, type: { en: 'warning' }, status: { en: 'IN EFFECT' } }]
      : [],
  };
}

/** Builds a feature of the `marineweather-realtime` collection, without its French text. */
export function buildMarineFeature(area: MarineArea, issuedAt: Date): object {
  const { west, south, east, north } = area.bounds;
  const locations = (area.partNames ?? [area.name]).map((name, index, names) => {
    const fraction = (index + 0.5) / names.length;
    const position = {
      lat: north + (south - north) * fraction,
      lon: west + (east - west) * fraction,
    };
    return { name: { en: name }, ...buildLocationForecast(position, issuedAt.getTime()) };
  });
  return {
    type: 'Feature',
    id: area.siteCode,
    geometry: buildRectangle(area.bounds),
    properties: {
      area: { region: { en: 'Pacific Coast' }, value: { en: area.name } },
      regularForecast: {
        issuedDatetimeUTC: issuedAt.toISOString(),
        locations: locations.map(({ name, weatherCondition }) => ({
          name: area.partNames && name,
          weatherCondition,
        })),
      },
      warnings: {
        locations: locations
          .filter(({ events }) => events.length > 0)
          .map(({ name, events }) => ({ name, events })),
      },
    },
  };
}
