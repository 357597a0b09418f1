import { getSeason, getSeasonRange } from './seasons';

describe('getSeason', () => {
  it.each([
    ['2027-03-31', '2026-27'],
    ['2027-04-01', '2027-28'],
    ['2099-12-31', '2099-00'],
  ])('assigns %s to %s', (date, expected) => {
    expect(getSeason(date)).toBe(expected);
  });
});

describe('getSeasonRange', () => {
  it('runs from April 1 to March 31', () => {
    expect(getSeasonRange('2026-27')).toEqual({ start: '2026-04-01', end: '2027-03-31' });
  });
});
