import { uniq, without } from 'es-toolkit/array';

import type { AggregateLimit } from '../content';
import { countKeptTowardLimit, getLimitSubareaIds } from '../regulations';
import { sumKeptCatches, type KeptCatch } from '../regulations/keptCatches';
import type { RegulationTerms, SpeciesRule, SubareaRule } from '../regulations/status';
import { getCatchOrigin } from './origin';
import { findStrictestLimit } from './strictestRule';
import type { CatchNotice } from './types';

/** A `kg` limit is not counted, and `retentionProhibited` already reports a rule that is not open. */
function getCountedTerms(rule: SpeciesRule): RegulationTerms | undefined {
  return rule.type === 'open' && rule.terms.limitUnit === 'count' ? rule.terms : undefined;
}

/** `dayCatches` are the kept catches of the candidate's species and date, the candidate included. */
export function checkDailyLimit(
  subareaRules: SubareaRule[],
  candidate: KeptCatch,
  dayCatches: KeptCatch[],
): CatchNotice | undefined {
  const strictest = findStrictestLimit(subareaRules, (rule) => getCountedTerms(rule)?.dailyLimit);
  if (!strictest) return undefined;
  const warning = { severity: 'warning', ...strictest } as const;
  const { areaId } = candidate.location;

  const areaCount = sumKeptCatches(dayCatches.filter(({ location }) => location.areaId === areaId));
  if (areaCount > strictest.limit) {
    const { anglers, guided } = candidate.trip;
    return {
      type: 'dailyLimit',
      ...warning,
      keptCount: areaCount,
      hasSeveralAnglers: anglers > 1,
      isWithinPartyLimit: guided && areaCount <= anglers * strictest.limit,
    };
  }

  const personalCatches = dayCatches.filter(({ trip }) => !trip.guided);
  const keptCount = sumKeptCatches(personalCatches);
  if (candidate.trip.guided || keptCount <= strictest.limit) return undefined;
  const areaIds = uniq(personalCatches.map(({ location }) => location.areaId));
  return {
    type: 'crossAreaDailyLimit',
    ...warning,
    keptCount,
    otherAreaIds: without(areaIds, areaId),
  };
}

/** Counts wild fish of every area, since moving to another area does not reset a daily limit. */
export function checkWildLimit(
  subareaRules: SubareaRule[],
  candidate: KeptCatch,
  dayCatches: KeptCatch[],
): CatchNotice | undefined {
  const isCounted = ({ trip, catchRecord }: KeptCatch): boolean =>
    !trip.guided && getCatchOrigin(catchRecord) === 'wild';
  if (!isCounted(candidate)) return undefined;

  const strictest = findStrictestLimit(
    subareaRules,
    (rule) => getCountedTerms(rule)?.wildDailyLimit,
  );
  const keptCount = sumKeptCatches(dayCatches.filter(isCounted));
  if (!strictest || keptCount <= strictest.limit) return undefined;
  return { type: 'wildLimit', severity: 'warning', keptCount, ...strictest };
}

export function checkAggregateLimit(
  limit: AggregateLimit,
  { trip, location }: KeptCatch,
  keptCatches: KeptCatch[],
): CatchNotice | undefined {
  if (trip.guided) return undefined;
  const keptCount = countKeptTowardLimit(limit, keptCatches, trip.date);
  if (keptCount <= limit.maxCount) return undefined;
  return {
    type: limit.period === 'day' ? 'aggregateLimit' : 'seasonLimit',
    severity: 'warning',
    label: limit.label,
    keptCount,
    limit: limit.maxCount,
    subareaIds: location.subareaId === undefined ? getLimitSubareaIds(limit, location.areaId) : [],
  };
}
