import { loadSurveySchedules } from './loadSurveySchedules';
import { writeTemporaryFile } from './testing/files';

const HEADER = 'licence_number,period_start,period_end,open_date,close_date';
const DATES = '2026-12-01,2026-12-31,2027-01-01,2027-01-19';

function loadRows(rows) {
  return loadSurveySchedules(writeTemporaryFile('surveys.csv', `${HEADER}\n${rows}`));
}

describe('loadSurveySchedules', () => {
  it('normalizes the number and spans whole days in British Columbia', () => {
    expect(loadRows(`2648-109 357,${DATES}`)).toEqual([
      {
        id: '2648109357-2026-12-01',
        licenceNumber: '2648109357',
        periodStart: '2026-12-01',
        periodEnd: '2026-12-31',
        openAt: '2027-01-01T07:00:00.000Z',
        closeAt: '2027-01-20T06:59:59.999Z',
      },
    ]);
  });

  it.each([
    ['scientific notation', `2.65E+09,${DATES}`, 'value "2.65E+09": A spreadsheet converted'],
    ['a duplicate period', `1234,${DATES}\n12-34,${DATES}`, 'Duplicate of row 2'],
    ['reversed dates', '1234,2026-12-01,2026-12-31,2027-01-19,2027-01-01', 'before open_date'],
  ])('rejects %s', (_, rows, expectedMessage) => {
    expect(() => loadRows(rows)).toThrow(expectedMessage);
  });
});
