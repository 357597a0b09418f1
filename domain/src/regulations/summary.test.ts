import { buildClosure, buildContent, buildRegulation } from '../testing/builders';
import { getSpeciesSummary } from './summary';

const west = { subareaIds: ['17-1'] };
const east = { subareaIds: ['17-2'] };
const open = { status: 'open' };
const closure = { type: 'closure' };
const contamination = { type: 'contamination' };

describe('getSpeciesSummary', () => {
  it.each([
    ['open', 'an expired closure', [open], [{ end: '2026-08-14' }]],
    ['open', 'a closure of another species', [open], [{ speciesIds: ['coho'] }]],
    ['closed', 'an out-of-season row', [{ openTo: '2026-08-14' }], []],
    ['closed', 'an area closure', [open], [closure]],
    ['closed', 'an area closure without rows', [], [closure]],
    ['closed', 'one closure per subarea', [open], [west, east]],
    ['closed', 'a closure of the only open subarea', [west, { ...east, status: 'closed' }], [west]],
    ['contaminated', 'area contamination', [open], [contamination]],
    ['closedInParts', 'a subarea closure', [open], [west]],
    ['closedInParts', 'subarea contamination', [open], [{ ...contamination, ...west }]],
    ['nonRetention', 'a subarea closure under non-retention', [{ status: 'nonRetention' }], [west]],
    ['varies', 'differing limits', [west, { ...east, dailyLimit: 1 }], []],
    ['noRule', 'a subarea closure without rows', [], [west]],
  ])('returns %s for %s', (expected, _description, rows, closures) => {
    const content = buildContent({
      regulations: rows.map(buildRegulation),
      closures: closures.map((fields) => buildClosure({ speciesIds: ['chinook'], ...fields })),
    });
    const query = { speciesId: 'chinook', areaId: '17', date: '2026-08-15' };

    expect(getSpeciesSummary(content, query).type).toBe(expected);
  });
});
