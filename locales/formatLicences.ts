import { countDaysBetween, type IsoDate, type Licence } from '@saltchuck/domain';

import { formatDateRange, formatSeason } from './formatDates';
import { i18n } from './i18n';

/** Formats `number` in groups of four characters: "2648 1093 57". */
export function formatLicenceNumber(number: string): string {
  return number.replace(/(.{4})(?=.)/g, '$1 ');
}

/** Returns the shortest label that distinguishes `licence` in `licences`: season, dates or number. */
export function formatLicenceLabel(licence: Licence, licences: readonly Licence[]): string {
  const { id, stampSeason, validFrom, validTo, number } = licence;
  const sameSeasonLicences = licences.filter(
    (other) => other.id !== id && other.stampSeason === stampSeason,
  );
  if (sameSeasonLicences.length === 0) return formatSeason(stampSeason);

  const period = formatDateRange(validFrom, validTo);
  const isPeriodShared = sameSeasonLicences.some(
    (other) => other.validFrom === validFrom && other.validTo === validTo,
  );
  return isPeriodShared
    ? i18n.t('licence.chipWithNumber', { period, digits: number.slice(-4) })
    : period;
}

/** Formats the days left on a valid licence: "Ends today", "Ends tomorrow" or "Ends in 9 days". */
export function formatRemainingDays(licence: Licence, today: IsoDate): string {
  const count = countDaysBetween(today, licence.validTo);
  return count === 0 ? i18n.t('licence.endsToday') : i18n.t('licence.endsIn', { count });
}
