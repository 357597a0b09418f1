import type { HourlyConditions, Weather } from '@saltchuck/domain';
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';

export type Conditions = Pick<Weather, 'current' | 'hourly'>;

const valueSchema = z.number().nullable();
const unitsSchema = z.record(z.string(), z.string());

const responseSchema = z.object({
  current_units: unitsSchema.default({}),
  current: z.object({ time: z.number() }).catchall(valueSchema).optional(),
  hourly_units: unitsSchema,
  hourly: z.object({ time: z.array(z.number()).min(1) }).catchall(z.array(valueSchema)),
});

const VARIABLES = [
  { name: 'wind_speed_10m', unit: 'kn', field: 'windKn' },
  { name: 'wind_gusts_10m', unit: 'kn', field: 'gustKn' },
  { name: 'wind_direction_10m', unit: '°', field: 'windDirectionDegrees' },
  { name: 'precipitation', unit: 'mm', field: 'precipitationMm' },
  { name: 'temperature_2m', unit: '°C', field: 'temperatureC' },
  { name: 'weather_code', unit: 'wmo code', field: 'weatherCode' },
  { name: 'wave_height', unit: 'm', field: 'waveHeightM' },
] as const;

/** Omits a value that is null or is not in the expected unit. */
function convertToConditions(
  epochSeconds: number,
  values: Record<string, number | null | undefined>,
  units: Record<string, string>,
): HourlyConditions {
  const conditions: HourlyConditions = { time: new Date(epochSeconds * 1000).toISOString() };
  for (const { name, unit, field } of VARIABLES) {
    const value = values[name];
    if (typeof value === 'number' && units[name] === unit) conditions[field] = value;
  }
  return conditions;
}

/** Parses a response of the forecast API that was requested with `timeformat=unixtime`. */
export function parseConditions(json: unknown): Conditions {
  const { current, current_units, hourly, hourly_units } = responseSchema.parse(json);
  return {
    current: current && convertToConditions(current.time, current, current_units),
    hourly: hourly.time.map((time, index) => {
      const values = mapValues(hourly, (series) => series[index]);
      return convertToConditions(time, values, hourly_units);
    }),
  };
}

/** Parses a response of the marine API. Some wave models report a land cell as all zeroes. */
export function parseWaves(json: unknown): Conditions {
  const waves = parseConditions(json);
  const hasWaveData = waves.hourly.some(({ waveHeightM = 0 }) => waveHeightM > 0);
  return hasWaveData ? waves : { hourly: [] };
}

/** Joins the hourly values of the two APIs by time. */
export function mergeConditions(forecast?: Conditions, waves?: Conditions): Conditions {
  const conditionsByTime = new Map<string, HourlyConditions>();
  for (const conditions of [forecast, waves].flatMap((source) => source?.hourly ?? [])) {
    conditionsByTime.set(conditions.time, {
      ...conditionsByTime.get(conditions.time),
      ...conditions,
    });
  }
  return {
    current: forecast?.current ? { ...waves?.current, ...forecast.current } : waves?.current,
    hourly: [...conditionsByTime.values()].sort((first, second) =>
      first.time.localeCompare(second.time),
    ),
  };
}
