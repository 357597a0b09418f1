import type { SpeciesRule, SubareaRule } from '../regulations/status';

interface StrictestLimit {
  limit: number;
  subareaIds: string[];
}

/** Returns the subareas whose rule matches `predicate`, or none when every rule does. */
export function findAffectedSubareaIds(
  subareaRules: SubareaRule[],
  predicate: (rule: SpeciesRule) => boolean,
): string[] {
  const matches = subareaRules.filter(({ rule }) => predicate(rule));
  if (matches.length === subareaRules.length) return [];
  return matches.flatMap(({ subareaId }) => subareaId ?? []);
}

/** Returns the strictest limit that `getLimit` reads from any rule, and where it applies. */
export function findStrictestLimit(
  subareaRules: SubareaRule[],
  getLimit: (rule: SpeciesRule) => number | undefined,
  selectStrictest: (...limits: number[]) => number = Math.min,
): StrictestLimit | undefined {
  const limits = subareaRules.flatMap(({ rule }) => getLimit(rule) ?? []);
  if (limits.length === 0) return undefined;
  const limit = selectStrictest(...limits);
  const subareaIds = findAffectedSubareaIds(subareaRules, (rule) => getLimit(rule) === limit);
  return { limit, subareaIds };
}
