import { getSeason, getSeasonRange, type IsoDate } from '../common';
import type { AggregateLimit } from '../content';
import { countKeptTowardLimit } from '../regulations/aggregateLimits';
import { listKeptCatches } from '../regulations/keptCatches';
import { sumCatches, type CatchTotals } from './catches';
import type { Catch, Trip } from './schemas';

interface SeasonSummaryInput {
  trips: readonly Trip[];
  catchesByTripId: Record<string, Catch[]>;
  aggregateLimits: readonly AggregateLimit[];
  userId: string;
  today: IsoDate;
}

interface SeasonSummary extends CatchTotals {
  tripCount: number;
  /** The first season limit of `aggregateLimits`, and the user's own fish that count toward it. */
  limitProgress?: { limit: AggregateLimit; keptCount: number };
}

export function summarizeSeason(input: SeasonSummaryInput): SeasonSummary {
  const { catchesByTripId, aggregateLimits, userId, today } = input;
  const { start, end } = getSeasonRange(getSeason(today));
  const trips = input.trips.filter(({ date }) => start <= date && date <= end);
  const catches = trips.flatMap(({ id }) => catchesByTripId[id] ?? []);
  const keptCatches = listKeptCatches({ trips, catches, userId, start, end });
  const limit = aggregateLimits.find(({ period }) => period === 'season');
  return {
    tripCount: trips.length,
    ...sumCatches(catches),
    limitProgress: limit && { limit, keptCount: countKeptTowardLimit(limit, keptCatches, today) },
  };
}
