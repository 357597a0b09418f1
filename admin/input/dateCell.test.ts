import { dateCell } from './dateCell';

describe('dateCell', () => {
  it.each([
    '2027-09-23',
    '2027/9/23',
    '20270923',
    '23/09/2027',
    '9/23/27',
    '23-Sep-27',
    'Sept. 23rd, 2027',
    'Thursday, September 23, 2027',
    '2027-09-23 00:00:00',
  ])('parses %s', (text) => {
    expect(dateCell.parse(text)).toBe('2027-09-23');
  });

  it.each([
    ['04/05/2027', 'ambiguous: 2027-05-04 or 2027-04-05'],
    ['27-04-26', 'ambiguous: 2026-04-27 or 2027-04-26'],
    ['2027-02-29', 'Expected a calendar date'],
    ['5-Apr', 'Expected a calendar date'],
    ['2027-04-05 14:00', 'Expected a calendar date'],
    ['46482', 'serial number'],
    ['', 'required'],
  ])('rejects "%s"', (text, expectedMessage) => {
    expect(() => dateCell.parse(text)).toThrow(expectedMessage);
  });
});
