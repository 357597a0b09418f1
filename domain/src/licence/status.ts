import type { IsoDate } from '../common';
import type { Licence } from './schemas';

export type LicenceStatus = 'notYetValid' | 'valid' | 'expired';

export function getLicenceStatus(licence: Licence, date: IsoDate): LicenceStatus {
  if (date < licence.validFrom) return 'notYetValid';
  return date <= licence.validTo ? 'valid' : 'expired';
}
