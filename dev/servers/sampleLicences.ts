import {
  addDays,
  getFisheryDate,
  getSeason,
  getSeasonRange,
  type IsoDate,
  type Licence,
  type LicenceDetails,
} from '@saltchuck/domain';

export interface LicenceRecord
  extends
    LicenceDetails,
    Pick<Licence, 'holderName' | 'validFrom' | 'validTo' | 'stampPurchased'> {}

type Validity = Pick<Licence, 'validFrom' | 'validTo'>;

export const SAMPLE_DATE_OF_BIRTH = '1984-06-12';

/** The licensing stand-in accepts every number that matches `pattern`, so spares never run out. */
export const SAMPLE_CERTIFICATES = {
  pattern: /^CTAG\d{4,}$/,
  surname: 'Tanaka',
  seededNumber: 'CTAG1042',
  spareNumber: 'CTAG2001',
};

function getAnnualValidity(today: IsoDate, seasonOffset: number): Validity {
  const startYear = Number(getSeason(today).slice(0, 4)) + seasonOffset;
  const { start, end } = getSeasonRange(getSeason(`${startYear}-04-01`));
  return { validFrom: start, validTo: end };
}

/** Starts today, or earlier when it would otherwise extend into the next season. */
function getShortValidity(today: IsoDate, dayCount: number): Validity {
  const seasonEnd = getAnnualValidity(today, 0).validTo;
  const lastDate = addDays(today, dayCount - 1);
  const validTo = lastDate < seasonEnd ? lastDate : seasonEnd;
  return { validFrom: addDays(validTo, 1 - dayCount), validTo };
}

function buildRecord(
  number: string,
  givenName: string,
  surname: string,
  validity: Validity,
): LicenceRecord {
  const holderName = `${givenName} ${surname}`;
  return {
    number,
    surname,
    dateOfBirth: SAMPLE_DATE_OF_BIRTH,
    holderName,
    ...validity,
    stampPurchased: true,
  };
}

type SampleName =
  | 'valid'
  | 'lastSeason'
  | 'twoSeasonsAgo'
  | 'nextSeason'
  | 'noArtwork'
  | 'noStamp'
  | 'accentedName'
  | 'endingSoon'
  | 'oneDay'
  | 'threeDay'
  | 'fiveDay'
  | 'guide';

export function getSampleLicences(
  today: IsoDate = getFisheryDate(new Date()),
): Record<SampleName, LicenceRecord> {
  const thisSeason = getAnnualValidity(today, 0);
  const endingSoon = { ...thisSeason, validTo: getShortValidity(today, 10).validTo };
  return {
    valid: buildRecord('2648109357', 'Morgan', 'Reid', thisSeason),
    lastSeason: buildRecord('2531774082', 'Morgan', 'Reid', getAnnualValidity(today, -1)),
    twoSeasonsAgo: buildRecord('2419650736', 'Morgan', 'Reid', getAnnualValidity(today, -2)),
    nextSeason: buildRecord('2750283914', 'Morgan', 'Reid', getAnnualValidity(today, 1)),
    noArtwork: buildRecord('2862017455', 'Morgan', 'Reid', getAnnualValidity(today, 2)),
    noStamp: { ...buildRecord('2603918246', 'Casey', "O'Neil", thisSeason), stampPurchased: false },
    accentedName: buildRecord('2677402518', 'Amélie', 'Côté', thisSeason),
    endingSoon: buildRecord('2615530879', 'Priya', 'Sandhu', endingSoon),
    oneDay: buildRecord('2690846101', 'Jordan', 'Wong', getShortValidity(today, 1)),
    threeDay: buildRecord('2690846103', 'Jordan', 'Wong', getShortValidity(today, 3)),
    fiveDay: buildRecord('2690846105', 'Jordan', 'Wong', getShortValidity(today, 5)),
    guide: buildRecord('2622745390', 'Dana', SAMPLE_CERTIFICATES.surname, thisSeason),
  };
}

/** Returns the licensing service's response body for `record`. */
export function convertToIssuedLicence(
  record: LicenceRecord,
): Omit<Licence, 'userId' | 'fetchedAt'> {
  const { surname, dateOfBirth, ...fields } = record;
  const stampSeason = getSeason(record.validFrom);
  return {
    ...fields,
    id: `licence-${record.number}`,
    stampSeason,
    verificationCode: `TWSFL-${stampSeason}-${record.number}`,
  };
}
