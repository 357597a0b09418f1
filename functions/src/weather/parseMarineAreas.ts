import {
  measureProximity,
  polygonGeometrySchema,
  type MarineForecast,
  type MarineWarning,
  type Position,
  type Weather,
} from '@saltchuck/domain';
import { compact, minBy } from 'es-toolkit/array';
import { z } from 'zod';

import { findInletMouth } from './inlets';

export type MarineAreaWeather = Pick<Weather, 'marineForecast' | 'warnings'>;

/** Inlets have no polygon, and the longest reach this far from one. */
const MAX_AREA_DISTANCE_KM = 150;

/** The collection is experimental, and has served names both as strings and as `{ en, fr }`. */
const textSchema = z.union([z.string(), z.object({ en: z.string() }).transform(({ en }) => en)]);

const collectionSchema = z.object({
  features: z.array(
    z.object({ geometry: polygonGeometrySchema.nullable(), properties: z.unknown() }),
  ),
});

const forecastLocationSchema = z.object({
  name: textSchema.nullish(),
  weatherCondition: z.object({
    periodOfCoverage: textSchema.nullish(),
    wind: textSchema.nullish(),
    weatherVisibility: textSchema.nullish(),
    airTemperature: textSchema.nullish(),
    freezingSpray: textSchema.nullish(),
  }),
});

const warningLocationSchema = z.object({
  name: textSchema.nullish(),
  events: z.array(z.object({ name: textSchema, status: textSchema })),
});

const areaSchema = z.object({
  area: z.object({ value: textSchema }),
  regularForecast: z.object({
    issuedDatetimeUTC: z.iso.datetime(),
    locations: z.array(forecastLocationSchema),
  }),
  warnings: z.object({ locations: z.array(warningLocationSchema) }).optional(),
});
type MarineArea = z.infer<typeof areaSchema>;

function getForecast({ area, regularForecast }: MarineArea): MarineForecast {
  return {
    areaName: area.value,
    issuedAt: new Date(regularForecast.issuedDatetimeUTC).toISOString(),
    locations: regularForecast.locations.map(({ name, weatherCondition }) => ({
      name: name ?? area.value,
      text: compact(Object.values(weatherCondition)).join(' '),
    })),
  };
}

function getWarnings({ area, warnings }: MarineArea): MarineWarning[] | undefined {
  return warnings?.locations.flatMap((location) =>
    location.events
      .filter(({ status }) => status.toUpperCase() !== 'ENDED')
      .map(({ name }) => ({ name, locationName: location.name ?? area.value })),
  );
}

/** Reads the area nearest to `position` from a `marineweather-realtime` feature collection. */
export function parseMarineAreas(json: unknown, position: Position): MarineAreaWeather {
  const origin = findInletMouth(position) ?? position;
  const candidates = collectionSchema.parse(json).features.flatMap(({ geometry, properties }) => {
    const proximity = geometry && measureProximity([geometry], origin, MAX_AREA_DISTANCE_KM);
    return proximity ? [{ properties, distanceKm: proximity.distanceKm }] : [];
  });
  const nearest = minBy(candidates, ({ distanceKm }) => distanceKm);
  if (!nearest) return {};

  const area = areaSchema.parse(nearest.properties);
  return { marineForecast: getForecast(area), warnings: getWarnings(area) };
}
