import { buildLicence } from '../testing/builders';
import { getLicenceStatus, isLicenceEndingSoon, isLicenceStale, sortLicences } from './status';

describe('getLicenceStatus', () => {
  it.each([
    ['2026-03-31', 'notYetValid'],
    ['2026-04-01', 'valid'],
    ['2027-03-31', 'valid'],
    ['2027-04-01', 'expired'],
  ])('on %s returns %s', (date, expected) => {
    const licence = buildLicence({ validFrom: '2026-04-01', validTo: '2027-03-31' });

    expect(getLicenceStatus(licence, date)).toBe(expected);
  });
});

describe('isLicenceEndingSoon', () => {
  it.each([
    ['2027-03-16', false],
    ['2027-03-17', true],
    ['2027-03-31', true],
    ['2027-04-01', false],
  ])('on %s returns %s', (date, expected) => {
    expect(isLicenceEndingSoon(buildLicence({ validTo: '2027-03-31' }), date)).toBe(expected);
  });
});

describe('isLicenceStale', () => {
  it.each([
    ['2026-08-16T16:00:00.000Z', false],
    ['2026-08-16T16:00:00.001Z', true],
    ['2026-08-01T16:00:00.000Z', true],
  ])('at %s returns %s', (now, expected) => {
    const licence = buildLicence({ fetchedAt: '2026-08-15T16:00:00.000Z' });

    expect(isLicenceStale(licence, new Date(now))).toBe(expected);
  });
});

describe('sortLicences', () => {
  const licences = [
    buildLicence({ id: '2025', validFrom: '2025-04-01', validTo: '2026-03-31' }),
    buildLicence({ id: 'oneDay', validFrom: '2026-08-15', validTo: '2026-08-15' }),
    buildLicence({ id: '2027', validFrom: '2027-04-01', validTo: '2028-03-31' }),
    buildLicence({ id: '2026', validFrom: '2026-04-01', validTo: '2027-03-31' }),
  ];

  it.each([
    ['2026-03-31', ['2025', '2026', 'oneDay', '2027']],
    ['2026-08-15', ['2026', 'oneDay', '2027', '2025']],
    ['2027-03-31', ['2026', '2027', 'oneDay', '2025']],
    ['2027-04-01', ['2027', '2026', 'oneDay', '2025']],
  ])('on %s returns %j', (date, expectedIds) => {
    expect(sortLicences(licences, date).map(({ id }) => id)).toEqual(expectedIds);
  });
});
