export { getLicenceCatchRecord, type LicenceCatchRecord, type SeasonTotal } from './catchRecord';
export {
  documentNumberSchema,
  licenceDetailsSchema,
  licenceSchema,
  surnameSchema,
  type Licence,
  type LicenceDetails,
} from './schemas';
export {
  findStampedLicence,
  findStampImageUrl,
  getStampStatus,
  hasStampOnDate,
  type StampStatus,
} from './stamps';
export {
  getLicenceStatus,
  isLicenceEndingSoon,
  isLicenceStale,
  sortLicences,
  type LicenceStatus,
} from './status';
