import { DAY_MS, HOUR_MS, measureProximity, type Position } from '@saltchuck/domain';
import { buildRectangle } from '@saltchuck/domain/testing';
import { clamp, round } from 'es-toolkit/math';

import { MARINE_AREAS } from './marineAreas';

/** Open-Meteo's variable names, each with the unit that `simulateWeather` returns it in. */
export const UNITS = {
  temperature_2m: '°C',
  weather_code: 'wmo code',
  wind_speed_10m: 'kn',
  wind_gusts_10m: 'kn',
  wind_direction_10m: '°',
  precipitation: 'mm',
  wave_height: 'm',
};

interface SimulatedWeather extends Record<Exclude<keyof typeof UNITS, 'wave_height'>, number> {
  /** Null inland, as in Open-Meteo's responses. */
  wave_height: number | null;
}

const SEA_POLYGONS = MARINE_AREAS.map(({ bounds }) => buildRectangle(bounds));
const MAX_SEA_DISTANCE_KM = 50;

const WMO_CODES = { mainlyClear: 1, partlyCloudy: 2, overcast: 3, slightRain: 61 };

function sampleSine(epochMs: number, periodMs: number, phase: number): number {
  return Math.sin((2 * Math.PI * epochMs) / periodMs + phase);
}

function getWeatherCode(frontStrength: number, precipitationMm: number): number {
  if (precipitationMm > 0) return WMO_CODES.slightRain;
  if (frontStrength > 0.1) return WMO_CODES.overcast;
  return frontStrength > -0.6 ? WMO_CODES.partlyCloudy : WMO_CODES.mainlyClear;
}

/**
 * A deterministic model in which a front with southeast wind and rain passes every 62 hours.
 * Wind and waves increase towards the open coast in the west.
 */
export function simulateWeather({ lat, lon }: Position, epochMs: number): SimulatedWeather {
  const exposure = clamp((-123.5 - lon) / 3, 0, 1);
  const frontStrength = sampleSine(epochMs, 62 * HOUR_MS, (lat - lon) / 3);
  const dailyCycle = sampleSine(epochMs, DAY_MS, 2);
  const annualCycle = sampleSine(epochMs, 365.25 * DAY_MS, -1.9);
  const variation = sampleSine(epochMs, 7 * HOUR_MS, lat * 9);
  const windKn = (12 + 7 * frontStrength + 2 * dailyCycle + variation) * (1 + 0.7 * exposure);
  const precipitation = round(Math.max(0, frontStrength - 0.6) * 4, 1);
  const isInland = !measureProximity(SEA_POLYGONS, { lat, lon }, MAX_SEA_DISTANCE_KM);
  return {
    temperature_2m: round(11 + 6 * annualCycle + 2 * dailyCycle - 0.6 * (lat - 49), 1),
    weather_code: getWeatherCode(frontStrength, precipitation),
    wind_speed_10m: round(windKn, 1),
    wind_gusts_10m: round(windKn * 1.3 + 2, 1),
    wind_direction_10m: Math.round(225 - 90 * clamp(3 * frontStrength, -1, 1) + 8 * variation),
    precipitation,
    wave_height: isInland ? null : round(0.04 * windKn + 1.5 * exposure, 2),
  };
}
