import { buildLicence } from '../testing/builders';
import { getStampStatus, hasStampOnDate } from './stamps';

describe('getStampStatus', () => {
  it.each([
    ['2027-03-31', 'purchased'],
    ['2027-04-01', 'expired'],
  ])('for a one-day licence of 2026-27 on %s returns %s', (date, expected) => {
    const licence = buildLicence({ validFrom: '2026-08-15', validTo: '2026-08-15' });

    expect(getStampStatus(licence, [licence], date)).toBe(expected);
  });

  it.each([
    [{ holderName: 'MORGAN REID' }, 'purchased'],
    [{ holderName: 'Jamie Reid' }, 'notPurchased'],
    [{ stampSeason: '2025-26' }, 'notPurchased'],
    [{ stampPurchased: false }, 'notPurchased'],
  ])('for an unstamped licence and another with %j returns %s', (overrides, expected) => {
    const licence = buildLicence({ holderName: 'Morgan Reid', stampPurchased: false });
    const otherLicence = buildLicence({ id: 'licence-2', ...overrides });

    expect(getStampStatus(licence, [licence, otherLicence], '2026-08-15')).toBe(expected);
  });
});

describe('hasStampOnDate', () => {
  it.each([
    ['Morgan Reid', true],
    ['Jamie Reid', false],
  ])('for a stamp on an expired one-day licence of %s returns %s', (holderName, expected) => {
    const licences = [
      buildLicence({ holderName, validFrom: '2026-07-01', validTo: '2026-07-01' }),
      buildLicence({ id: 'licence-2', holderName: 'Morgan Reid', stampPurchased: false }),
    ];

    expect(hasStampOnDate(licences, '2026-08-15')).toBe(expected);
  });
});
