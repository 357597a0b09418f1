import type { SpeciesRule, SubareaRule } from '../regulations/status';
import { findAffectedSubareaIds, findStrictestLimit } from './strictestRule';
import type { CatchNotice, ProhibitionReason } from './types';

/** Strictest first. */
const PROHIBITION_REASONS: ProhibitionReason[] = ['closed', 'outOfSeason', 'nonRetention'];

function prohibitsRetention(rule: SpeciesRule): boolean {
  return PROHIBITION_REASONS.some((reason) => reason === rule.type);
}

export function checkRetention(subareaRules: SubareaRule[]): CatchNotice | undefined {
  const reason = PROHIBITION_REASONS.find((type) =>
    subareaRules.some(({ rule }) => rule.type === type),
  );
  if (!reason) return undefined;
  // Naming only the closed subareas would imply that a fish can be kept in the release-only ones.
  const subareaIds = findAffectedSubareaIds(subareaRules, prohibitsRetention);
  return { type: 'retentionProhibited', severity: 'danger', reason, subareaIds };
}

export function checkRuleOnFile(subareaRules: SubareaRule[]): CatchNotice | undefined {
  if (subareaRules.every(({ rule }) => rule.type !== 'noRule')) return undefined;
  const subareaIds = findAffectedSubareaIds(subareaRules, ({ type }) => type === 'noRule');
  return { type: 'regulationMissing', severity: 'warning', subareaIds };
}

export function checkMinSize(
  subareaRules: SubareaRule[],
  lengthCm: number | undefined,
): CatchNotice | undefined {
  const strictest = findStrictestLimit(
    subareaRules,
    (rule) => ('terms' in rule ? rule.terms.minSizeCm : undefined),
    Math.max,
  );
  if (!strictest || !lengthCm || lengthCm >= strictest.limit) return undefined;
  const { limit: minSizeCm, subareaIds } = strictest;
  return { type: 'undersize', severity: 'warning', lengthCm, minSizeCm, subareaIds };
}

export function checkMaxSize(
  subareaRules: SubareaRule[],
  lengthCm: number | undefined,
): CatchNotice | undefined {
  const strictest = findStrictestLimit(subareaRules, (rule) =>
    'terms' in rule ? rule.terms.maxSizeCm : undefined,
  );
  if (!strictest || !lengthCm || lengthCm <= strictest.limit) return undefined;
  const { limit: maxSizeCm, subareaIds } = strictest;
  return { type: 'oversize', severity: 'warning', lengthCm, maxSizeCm, subareaIds };
}
