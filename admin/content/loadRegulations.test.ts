import { loadTestRelease, REGULATIONS_HEADER } from '../testing/files';

async function loadRows(...rows) {
  const { content } = await loadTestRelease({
    'regulations.csv': [REGULATIONS_HEADER, ...rows].join('\n'),
  });
  return content.regulations;
}

describe('regulations.csv', () => {
  it('maps each column to its field', async () => {
    expect(await loadRows('coho,17-2,Open,2,0,4,,30,80,2026-06-01,2026-12-31,Barbless')).toEqual([
      {
        id: '17-2:coho:2026-06-01',
        areaId: '17',
        subareaIds: ['17-2'],
        speciesId: 'coho',
        status: 'open',
        dailyLimit: 2,
        wildDailyLimit: 0,
        possessionLimit: 4,
        limitUnit: 'count',
        minSizeCm: 30,
        maxSizeCm: 80,
        openFrom: '2026-06-01',
        openTo: '2026-12-31',
        notes: 'Barbless',
      },
    ]);
  });

  it('expands a row to each species and area', async () => {
    const regulations = await loadRows('coho and pink,all,open,4,,8');

    expect(regulations.map(({ id }) => id)).toEqual(['17:coho', '17:pink', '18:coho', '18:pink']);
  });

  it.each([
    ['coho,17,Non Retention', 'nonRetention'],
    ['coho,17,Closed,2,,4', 'closed'],
  ])('sets the limits of "%s" to 0', async (row, status) => {
    expect(await loadRows(row)).toMatchObject([{ status, dailyLimit: 0, possessionLimit: 0 }]);
  });

  it.each([
    ['coho,17,open,,,4', 'row 2, column daily_limit, value "": A limit is required'],
    ['coho,17,open,1.5,,4', 'column daily_limit, value "1.5": Expected an integer'],
    ['coho,17,open,2,3,4', 'column wild_daily_limit, value "3": Value is greater'],
    ['coho,17,open,2,,4,,80,62', 'column min_size_cm, value "80": Value is greater'],
    ['coho,17,open,2,,4,,,,2026-06-01,2026-05-31', 'column open_to, value "2026-05-31"'],
    ['', 'File has no rows'],
  ])('rejects the row "%s"', async (row, expectedMessage) => {
    await expect(loadRows(row)).rejects.toThrow(expectedMessage);
  });

  it('accepts adjacent date ranges and disjoint subareas', async () => {
    const regulations = await loadRows(
      'coho,17,closed,,,,,,,,2026-05-31',
      'coho,17-1,open,2,,4,,,,2026-06-01,',
      'coho,17-2,open,1,,2,,,,2026-06-01,',
    );

    expect(regulations).toHaveLength(3);
  });

  it('rejects rows that share one subarea for one day', async () => {
    const result = loadRows(
      'salmon,17,closed,,,,,,,,2026-06-01',
      'coho,17-2,open,2,,4,,,,2026-06-01,',
    );

    await expect(result).rejects.toThrow(
      'row 3, column areas, value "17-2": Row overlaps row 2: both cover coho in 17-2',
    );
  });

  it('reports each row inside an unbounded row once', async () => {
    const result = loadRows(
      'coho,all,closed',
      'coho,all,open,2,,4,,,,2026-06-01,2026-06-30',
      'coho,all,open,2,,4,,,,2026-08-01,2026-08-31',
    );

    await expect(result).rejects.toThrow(/^.*row 3.*overlaps row 2.*\n.*row 4.*overlaps row 2.*$/);
  });
});
