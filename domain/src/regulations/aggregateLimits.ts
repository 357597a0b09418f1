import { isSubset } from 'es-toolkit/array';

import { listPossibleLocations } from '../areas/locations';
import { getSeason, getSeasonRange, type IsoDate } from '../common';
import type { AggregateLimit, Content } from '../content';
import type { FishingLocation } from '../logbook';
import { sumKeptCatches, type KeptCatch } from './keptCatches';
import type { SpeciesLocation } from './lookup';

/** Returns the subareas of `areaId` that `limit` spans; empty when it spans all of them or none. */
export function getLimitSubareaIds(limit: AggregateLimit, areaId: string): string[] {
  return limit.subareaIds.filter((id) => id.startsWith(`${areaId}-`));
}

/** An unknown subarea counts when the limit spans any part of its area, the stricter reading. */
function spansLocation(limit: AggregateLimit, { areaId, subareaId }: FishingLocation): boolean {
  if (limit.areaIds.includes(areaId)) return true;
  if (subareaId !== undefined) return limit.subareaIds.includes(subareaId);
  return getLimitSubareaIds(limit, areaId).length > 0;
}

/** Returns the combined daily limits and the season limits of a species at a location. */
export function findAggregateLimits(content: Content, query: SpeciesLocation): AggregateLimit[] {
  return content.aggregateLimits.filter(
    (limit) => limit.speciesIds.includes(query.speciesId) && spansLocation(limit, query),
  );
}

/**
 * Like `findAggregateLimits`, without each daily limit that a lower one overrides at the location.
 * Every season limit stays, because earlier catches in other areas can make it the stricter one.
 */
export function findEffectiveLimits(content: Content, query: SpeciesLocation): AggregateLimit[] {
  const limits = findAggregateLimits(content, query);
  const isOverridden = (limit: AggregateLimit): boolean =>
    limit.period === 'day' &&
    limits.some(
      (other) =>
        other.period === 'day' &&
        other.maxCount < limit.maxCount &&
        isSubset(other.speciesIds, limit.speciesIds) &&
        listPossibleLocations(content, query).every((location) => spansLocation(other, location)),
    );
  return limits.filter((limit) => !isOverridden(limit));
}

/** Returns the inclusive range of the day or season that contains `date`. */
export function getLimitPeriodRange(
  period: AggregateLimit['period'],
  date: IsoDate,
): { start: IsoDate; end: IsoDate } {
  return period === 'day' ? { start: date, end: date } : getSeasonRange(getSeason(date));
}

/** Counts toward `limit` in the day or season of `date`. Guided trips hold clients' fish and never count. */
export function countKeptTowardLimit(
  limit: AggregateLimit,
  keptCatches: KeptCatch[],
  date: IsoDate,
): number {
  const { start, end } = getLimitPeriodRange(limit.period, date);
  return sumKeptCatches(
    keptCatches.filter(
      ({ catchRecord, trip, location }) =>
        !trip.guided &&
        start <= trip.date &&
        trip.date <= end &&
        limit.speciesIds.includes(catchRecord.speciesId) &&
        spansLocation(limit, location),
    ),
  );
}
