import { getSeason, normalizeName, type IsoDate, type Season } from '../common';
import type { Content } from '../content';
import type { Licence } from './schemas';

export type StampStatus = 'purchased' | 'expired' | 'notPurchased';

export function findStampImageUrl(content: Content, season: Season): string | undefined {
  return content.stamps.find((stamp) => stamp.season === season)?.imageUrl;
}

/**
 * Returns the licence that carries the stamp for `licence`. A stamp lasts its whole season, so this
 * can be another of `licences` with the same holder and `stampSeason`.
 */
export function findStampedLicence(
  licence: Licence,
  licences: readonly Licence[],
): Licence | undefined {
  return [licence, ...licences].find(
    ({ stampPurchased, stampSeason, holderName }) =>
      stampPurchased &&
      stampSeason === licence.stampSeason &&
      normalizeName(holderName) === normalizeName(licence.holderName),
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
