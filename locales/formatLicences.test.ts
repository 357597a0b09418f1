import { buildLicence } from '@saltchuck/domain/testing';

import { formatLicenceLabel, formatRemainingDays } from './formatLicences';

describe('formatLicenceLabel', () => {
  it.each([
    [{ stampSeason: '2025-26' }, '2026–27'],
    [{ validTo: '2026-08-14' }, 'Aug 14 – Aug 16, 2026'],
    [{ number: '2690846104' }, 'Aug 14 – Aug 16, 2026 · …6103'],
  ])('beside a licence that differs by %j returns "%s"', (overrides, expected) => {
    const licence = buildLicence({
      number: '2690846103',
      validFrom: '2026-08-14',
      validTo: '2026-08-16',
    });
    const otherLicence = { ...licence, id: 'licence-2', ...overrides };

    expect(formatLicenceLabel(licence, [licence, otherLicence])).toBe(expected);
  });
});

describe('formatRemainingDays', () => {
  it.each([
    ['2026-08-15', 'Ends today'],
    ['2026-08-16', 'Ends tomorrow'],
    ['2026-08-17', 'Ends in 2 days'],
  ])('on August 15 formats validTo %s as "%s"', (validTo, expected) => {
    expect(formatRemainingDays(buildLicence({ validTo }), '2026-08-15')).toBe(expected);
  });
});
