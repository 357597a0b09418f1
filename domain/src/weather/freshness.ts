import { HOUR_MS, MINUTE_MS, type IsoInstant } from '../common';
import type { CachedForecast } from './cache';
import type { MarineWarning } from './schemas';

/** Exceeds the app's refetch interval plus the weather function's cache lifetime. */
const MAX_FRESH_AGE_MS = 40 * MINUTE_MS;
const MAX_WARNING_AGE_MS = 48 * HOUR_MS;

/** Only `current` with an empty list means that no warning is in effect. */
export type WarningStatus =
  | { type: 'current' | 'outdated'; warnings: MarineWarning[]; fetchedAt: IsoInstant }
  | { type: 'unknown' };

export function isForecastStale({ conditionsFetchedAt }: CachedForecast, now: Date): boolean {
  return now.getTime() - Date.parse(conditionsFetchedAt) > MAX_FRESH_AGE_MS;
}

export function getWarningStatus(
  { warnings, warningsFetchedAt, fetchedAt }: CachedForecast,
  { now, isReachable }: { now: Date; isReachable: boolean },
): WarningStatus {
  if (!warnings || !warningsFetchedAt) return { type: 'unknown' };
  const ageMs = now.getTime() - Date.parse(warningsFetchedAt);
  if (ageMs > MAX_WARNING_AGE_MS) return { type: 'unknown' };

  const isCurrent = isReachable && warningsFetchedAt === fetchedAt && ageMs <= MAX_FRESH_AGE_MS;
  return { type: isCurrent ? 'current' : 'outdated', warnings, fetchedAt: warningsFetchedAt };
}
