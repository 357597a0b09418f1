import CheapRuler from 'cheap-ruler';
import { z } from 'zod';

import { isoInstantSchema, type Position } from '../common';
import { listRemainingHours } from './hours';
import { weatherSchema, type Weather } from './schemas';

/** About the height of one cell of the weather function's grid. */
export const SAME_LOCATION_RADIUS_KM = 5;

/** The latest response for one location, completed with what earlier responses supplied. */
export const cachedForecastSchema = weatherSchema.extend({
  /** Absent for the device's position. */
  placeName: z.string().optional(),
  /** When `current` and `hourly` were fetched. */
  conditionsFetchedAt: isoInstantSchema,
  warningsFetchedAt: isoInstantSchema.optional(),
});
export type CachedForecast = z.infer<typeof cachedForecastSchema>;

export type ForecastLocation = Pick<CachedForecast, 'lat' | 'lon' | 'placeName'>;

export function measureDistanceKm(from: Position, to: Position): number {
  return new CheapRuler(from.lat).distance([from.lon, from.lat], [to.lon, to.lat]);
}

export function isSameForecastLocation(first: ForecastLocation, second: ForecastLocation): boolean {
  return (
    first.placeName === second.placeName &&
    measureDistanceKm(first, second) <= SAME_LOCATION_RADIUS_KM
  );
}

function hasWindForecast({ hourly }: Weather, now: Date): boolean {
  return listRemainingHours(hourly, now).some(({ windKn }) => windKn !== undefined);
}

/** Fills each source that `response` lacks from a `cached` forecast for the same location. */
export function mergeForecast(
  cached: CachedForecast | undefined,
  response: Weather & ForecastLocation,
): CachedForecast {
  // One synopsis covers the whole coast, so it is kept at any distance.
  const { synopsis, synopsisIssued } = cached && !response.synopsis ? cached : response;
  const latest: CachedForecast = {
    ...response,
    synopsis,
    synopsisIssued,
    conditionsFetchedAt: response.fetchedAt,
    warningsFetchedAt: response.warnings && response.fetchedAt,
  };
  if (!cached || !isSameForecastLocation(cached, response)) return latest;

  const now = new Date(response.fetchedAt);
  const { current, hourly, conditionsFetchedAt } =
    !hasWindForecast(latest, now) && hasWindForecast(cached, now) ? cached : latest;
  const { warnings, warningsFetchedAt } = latest.warnings ? latest : cached;
  return {
    ...latest,
    current,
    hourly,
    conditionsFetchedAt,
    warnings,
    warningsFetchedAt,
    marineForecast: latest.marineForecast ?? cached.marineForecast,
  };
}
