import fc from 'fast-check';

import { addDays } from '../common';
import { buildClosure, buildContent, buildRegulation } from '../testing/builders';
import { getSpeciesStatus } from './status';
import { findNextChange, getSeasonTimeline } from './timeline';

const query = { speciesId: 'chinook', areaId: '17', date: '2026-08-15' };

const buildContentWithRows = (rows) => buildContent({ regulations: rows.map(buildRegulation) });

describe('findNextChange', () => {
  it('skips a row with identical terms and searches past March 31', () => {
    const content = buildContentWithRows([
      { openTo: '2027-03-31', dailyLimit: 2 },
      { openFrom: '2027-04-01', openTo: '2027-07-14', dailyLimit: 2 },
      { openFrom: '2027-07-15', dailyLimit: 1 },
    ]);

    expect(findNextChange(content, query)).toMatchObject({
      date: '2027-07-15',
      status: { terms: { dailyLimit: 1 } },
    });
  });

  it('returns undefined for an unbounded row', () => {
    expect(findNextChange(buildContentWithRows([{}]), query)).toBeUndefined();
  });
});

describe('getSeasonTimeline', () => {
  it('clips rows to the season and fills gaps with outOfSeason', () => {
    const content = buildContentWithRows([
      { openFrom: '2026-01-01', openTo: '2026-06-30', status: 'nonRetention' },
      { openFrom: '2026-08-01', openTo: '2027-05-31' },
    ]);

    expect(getSeasonTimeline(content, query)).toMatchObject([
      { start: '2026-04-01', end: '2026-06-30', status: { type: 'nonRetention' } },
      { start: '2026-07-01', end: '2026-07-31', status: { type: 'outOfSeason' } },
      { start: '2026-08-01', end: '2027-03-31', status: { type: 'open' } },
    ]);
  });

  it('marks the dates of a whole-area closure as closed', () => {
    const content = buildContent({
      regulations: [buildRegulation()],
      closures: [buildClosure({ speciesIds: ['chinook'], start: '2026-06-01', end: '2026-06-30' })],
    });

    expect(getSeasonTimeline(content, query)).toMatchObject([
      { end: '2026-05-31', status: { type: 'open' } },
      { end: '2026-06-30', status: { type: 'closed' } },
      { end: '2027-03-31', status: { type: 'open' } },
    ]);
  });

  it('puts every date in exactly one segment, with the status of that date', () => {
    const seasonDate = fc.nat(364).map((dayCount) => addDays('2026-04-01', dayCount));
    const dateRange = fc
      .tuple(seasonDate, fc.nat(200))
      .map(([openFrom, dayCount]) => ({ openFrom, openTo: addDays(openFrom, dayCount) }));

    fc.assert(
      fc.property(dateRange, dateRange, seasonDate, (firstRange, secondRange, date) => {
        const content = buildContentWithRows([
          { ...firstRange, subareaIds: ['17-1'] },
          { ...secondRange, subareaIds: ['17-2'] },
        ]);
        const statuses = getSeasonTimeline(content, query)
          .filter(({ start, end }) => start <= date && date <= end)
          .map(({ status }) => status);

        expect(statuses).toEqual([getSpeciesStatus(content, { ...query, date })]);
      }),
      { seed: 1 },
    );
  });
});
