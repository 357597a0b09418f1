import { parseClientLicences } from './clientLicences';

describe('parseClientLicences', () => {
  it.each([
    ['commas', '2648109357,2671190452,'],
    ['semicolons', '2648109357; 2671190452'],
    ['CRLF and empty lines', '\r\n2648109357\r\n\r\n2671190452\r\n'],
    ['tabs', '2648 1093 57\t2671 1904 52'],
    ['spaces only', '2648109357 2671190452'],
    ['bullets', '• 2648109357 • 2671190452'],
    ['dash bullets', '- 2648 1093 57\n– 2671 1904 52'],
    ['a numbered list', '1. 2648 1093 57\n2) 2671 1904 52'],
    ['a numbered list on one line', '1. 2648109357 2. 2671190452'],
    ['a period after each grouped number', '2648 1093 57.\n2671 1904 52. '],
    ['hyphens inside numbers', '2648-1093-57 2671–1904–52'],
    ['no-break spaces inside numbers', '2648\u00a01093\u00a057, 2671\u00a01904\u00a052'],
    ['a sentence', '#2648109357 and #2671190452.'],
    ['quoted CSV cells', '"2648109357","2671190452"'],
    ['directional marks', '\u202a2648109357\u202c, 2671190452'],
  ])('parses a list with %s', (_format, text) => {
    expect(parseClientLicences(text, [])).toEqual({
      status: 'valid',
      newNumbers: ['2648109357', '2671190452'],
      duplicateCount: 0,
    });
  });

  it('omits numbers that repeat or already exist', () => {
    expect(parseClientLicences('2648109357, ab-123456, AB123456', ['2648109357'])).toEqual({
      status: 'valid',
      newNumbers: ['AB123456'],
      duplicateCount: 2,
    });
  });

  it.each([
    ['Al 2648 1093 57', 'notANumber', 'Al'],
    ['2671190452\n2.65E+09', 'notANumber', '2.65E+09'],
    ['2648 1093 57. 2671 1904 52', 'notANumber', '57.'],
    ['2648109357, 57', 'invalidLength', '57'],
    ['2648 1093 57 2671 1904 52', 'ambiguousSpacing', '2648 1093 57 2671 1904 52'],
    ['264810 9357', 'ambiguousSpacing', '264810 9357'],
    ['2648109357-2671190452', 'ambiguousSpacing', '2648109357-2671190452'],
  ])('rejects %j with reason %s', (text, reason, entry) => {
    expect(parseClientLicences(text, [])).toEqual({ status: 'invalid', reason, entry });
  });

  it('rejects the 100th number of a trip', () => {
    const existingNumbers = Array.from({ length: 98 }, (_, index) => `1000${index}`);

    expect(parseClientLicences('2648109357, 2671190452', existingNumbers)).toEqual({
      status: 'invalid',
      reason: 'tooManyNumbers',
      entry: '2671190452',
    });
  });
});
