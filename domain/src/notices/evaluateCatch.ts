import { compact, partition } from 'es-toolkit/array';

import { detectArea } from '../areas';
import { getSeason, positionSchema, type Position } from '../common';
import { findSpecies, type Content } from '../content';
import { hasStampOnDate, type Licence } from '../licence';
import { getCatchLocation, type Catch, type FishingLocation, type Trip } from '../logbook';
import { findAggregateLimits, listKeptCatches, type RegulationQuery } from '../regulations';
import { getLimitPeriodRange } from '../regulations/aggregateLimits';
import { listSubareaRules } from '../regulations/status';
import { checkClosures, checkContamination } from './closureNotices';
import { checkAggregateLimit, checkDailyLimit, checkWildLimit } from './countNotices';
import { checkMaxSize, checkMinSize, checkRetention, checkRuleOnFile } from './ruleNotices';
import type { CatchNotice } from './types';

export interface CatchEvaluationInput {
  content: Content;
  licences: readonly Licence[];
  /** Must include the trip of `candidateCatch`, saved or not. */
  trips: readonly Trip[];
  /** May include the saved version of `candidateCatch`, which is then ignored. */
  catches: readonly Catch[];
  candidateCatch: Catch;
}

/** Fills an unknown subarea from `pin`. The pin never changes the area. */
function refineLocation(
  content: Content,
  location: FishingLocation,
  pin: Position | undefined,
): FishingLocation {
  if (!pin || location.subareaId !== undefined) return location;
  const pinLocation = detectArea(content, pin);
  return pinLocation?.areaId === location.areaId ? pinLocation : location;
}

function checkStamp(
  { content, licences, candidateCatch }: CatchEvaluationInput,
  trip: Trip,
): CatchNotice | undefined {
  const isSalmon = findSpecies(content, candidateCatch.speciesId)?.group === 'salmon';
  // Clients keep fish under their own stamps, not the guide's.
  if (!isSalmon || trip.guided) return undefined;
  const userLicences = licences.filter(({ userId }) => userId === trip.userId);
  if (hasStampOnDate(userLicences, trip.date)) return undefined;
  return { type: 'stampRequired', severity: 'warning', season: getSeason(trip.date) };
}

function checkKeptCatch(
  input: CatchEvaluationInput,
  trip: Trip,
  query: RegulationQuery,
): CatchNotice[] {
  const { content, trips, catches, candidateCatch } = input;
  const subareaRules = listSubareaRules(content, query);
  const aggregateLimits = findAggregateLimits(content, query);

  const hasSeasonLimit = aggregateLimits.some(({ period }) => period === 'season');
  const dateRange = getLimitPeriodRange(hasSeasonLimit ? 'season' : 'day', trip.date);
  const candidate = { catchRecord: candidateCatch, trip, location: query };
  const keptCatches = listKeptCatches({ trips, catches, userId: trip.userId, ...dateRange })
    .filter(({ catchRecord }) => catchRecord.id !== candidateCatch.id)
    .concat(candidate);
  const dayCatches = keptCatches.filter(
    (kept) => kept.trip.date === trip.date && kept.catchRecord.speciesId === query.speciesId,
  );

  return compact([
    checkRetention(subareaRules),
    checkDailyLimit(subareaRules, candidate, dayCatches),
    ...aggregateLimits.map((limit) => checkAggregateLimit(limit, candidate, keptCatches)),
    checkWildLimit(subareaRules, candidate, dayCatches),
    checkMinSize(subareaRules, candidateCatch.lengthCm),
    checkMaxSize(subareaRules, candidateCatch.lengthCm),
    checkStamp(input, trip),
    checkRuleOnFile(subareaRules),
  ]);
}

/** Returns the notices for `candidateCatch` under the rules of its trip's date, danger first. */
export function evaluateCatch(input: CatchEvaluationInput): CatchNotice[] {
  const { content, trips, candidateCatch } = input;
  const { tripId, speciesId, disposition } = candidateCatch;
  const trip = trips.find(({ id }) => id === tripId);
  if (!trip) throw new Error(`trips has no trip with candidateCatch.tripId "${tripId}"`);
  if (trip.deletedAt || candidateCatch.deletedAt) return [];

  const pin = positionSchema.safeParse(candidateCatch).data;
  const location = refineLocation(content, getCatchLocation(candidateCatch, trip), pin);
  const query = { ...location, speciesId, date: trip.date };
  const notices = compact([
    checkClosures(content, query, pin),
    checkContamination(content, query, pin),
    ...(disposition === 'kept' ? checkKeptCatch(input, trip, query) : []),
  ]);
  return partition(notices, ({ severity }) => severity === 'danger').flat();
}
