import { sortBy } from 'es-toolkit/array';

import { countDaysBetween, DAY_MS, type IsoDate } from '../common';
import type { Licence } from './schemas';

const EXPIRY_WARNING_DAY_COUNT = 14;
const MAX_LICENCE_AGE_MS = DAY_MS;

export type LicenceStatus = 'notYetValid' | 'valid' | 'expired';

export function getLicenceStatus(licence: Licence, date: IsoDate): LicenceStatus {
  if (date < licence.validFrom) return 'notYetValid';
  return date <= licence.validTo ? 'valid' : 'expired';
}

/** Returns true when `licence` is valid on `date` and `validTo` is at most 14 days later. */
export function isLicenceEndingSoon(licence: Licence, date: IsoDate): boolean {
  return (
    getLicenceStatus(licence, date) === 'valid' &&
    countDaysBetween(date, licence.validTo) <= EXPIRY_WARNING_DAY_COUNT
  );
}

/** Returns true when `fetchedAt` is more than 24 hours from `now`, which a wrong clock can precede. */
export function isLicenceStale(licence: Licence, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(licence.fetchedAt)) > MAX_LICENCE_AGE_MS;
}

/**
 * Sorts by relevance on `date`: valid licences (latest `validTo` first), then future ones (earliest
 * `validFrom` first), then expired ones (latest `validTo` first).
 */
export function sortLicences(licences: readonly Licence[], date: IsoDate): Licence[] {
  const statusOrder: LicenceStatus[] = ['valid', 'notYetValid', 'expired'];
  return sortBy(licences, [
    (licence) => statusOrder.indexOf(getLicenceStatus(licence, date)),
    ({ validFrom, validTo }) => (date < validFrom ? Date.parse(validFrom) : -Date.parse(validTo)),
    'number',
  ]);
}
