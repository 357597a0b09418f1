import { getSeason, normalizeName, type IsoDate, type Season } from '../common';
import type { Content } from '../content';
import type { Licence } from './schemas';
import { sortLicences } from './status';

export type StampStatus = 'purchased' | 'expired' | 'notPurchased';

export function findStampImageUrl(content: Content, season: Season): string | undefined {
  return content.stamps.find((stamp) => stamp.season === season)?.imageUrl;
}

/** A stamp covers its holder, and nobody else, on every licence of its season. */
function hasStampFor(licence: Licence, holderName: string, season: Season): boolean {
  return (
    licence.stampPurchased &&
    licence.stampSeason === season &&
    normalizeName(licence.holderName) === normalizeName(holderName)
  );
}

/** Returns the licence that carries the stamp for `licence`: itself, or another of `licences`. */
export function findStampedLicence(
  licence: Licence,
  licences: readonly Licence[],
): Licence | undefined {
  return [licence, ...licences].find((candidate) =>
    hasStampFor(candidate, licence.holderName, licence.stampSeason),
  );
}

/** Tests the holder of the licence that `sortLicences` ranks first on `date`, which Home shows. */
export function hasStampOnDate(licences: readonly Licence[], date: IsoDate): boolean {
  const [currentLicence] = sortLicences(licences, date);
  if (!currentLicence) return false;
  return licences.some((licence) =>
    hasStampFor(licence, currentLicence.holderName, getSeason(date)),
  );
}

export function getStampStatus(
  licence: Licence,
  licences: readonly Licence[],
  date: IsoDate,
): StampStatus {
  if (!findStampedLicence(licence, licences)) return 'notPurchased';
  return licence.stampSeason < getSeason(date) ? 'expired' : 'purchased';
}
