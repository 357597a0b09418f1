import { buildLicence } from '../testing/builders';
import { getLicenceStatus } from './status';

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
