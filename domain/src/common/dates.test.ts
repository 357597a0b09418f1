import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  getFisheryDate,
  getFisheryInstant,
  getFisheryTime,
} from './dates';

describe('getFisheryDate', () => {
  it('uses UTC-7 in the winter after March 2026', () => {
    expect(getFisheryDate(new Date('2027-01-08T07:30:00Z'))).toBe('2027-01-08');
  });

  it('uses UTC-8 in the winter before March 2026', () => {
    expect(getFisheryDate(new Date('2026-01-08T07:30:00Z'))).toBe('2026-01-07');
  });

  it('returns March 31 at 23:30, when the date in Toronto is April 1', () => {
    expect(getFisheryDate(new Date('2027-04-01T02:30:00-04:00'))).toBe('2027-03-31');
  });
});

describe('getFisheryTime', () => {
  it('equals America/Vancouver from 2007 to March 2026', () => {
    const format = new Intl.DateTimeFormat('en-GB', {
      timeZone: 'America/Vancouver',
      timeStyle: 'short',
    });
    const instants = fc.date({
      min: new Date('2007-01-01'),
      max: new Date('2026-03-09'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(instants, (instant) => {
        expect(getFisheryTime(instant)).toBe(format.format(instant));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('getFisheryInstant', () => {
  it.each([
    ['2027-01-08', '00:30', '2027-01-08T07:30:00.000Z'],
    ['2026-03-08', '01:30', '2026-03-08T09:30:00.000Z'],
    ['2026-03-08', '03:00', '2026-03-08T10:00:00.000Z'],
    ['2025-11-02', '02:00', '2025-11-02T10:00:00.000Z'],
  ])('converts %s %s to %s', (date, time, expected) => {
    expect(getFisheryInstant(date, time).toISOString()).toBe(expected);
  });
});

describe('addDays', () => {
  it('crosses a leap day', () => {
    expect(addDays('2028-02-25', 7)).toBe('2028-03-03');
  });
});

describe('countDaysBetween', () => {
  it('is negative when the end date is earlier', () => {
    expect(countDaysBetween('2026-03-10', '2026-03-07')).toBe(-3);
  });
});
