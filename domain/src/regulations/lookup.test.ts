import { buildContent, buildRegulation } from '../testing/builders';
import { findRegulations } from './lookup';

describe('findRegulations', () => {
  const content = buildContent({
    regulations: [
      buildRegulation({
        id: 'july',
        subareaIds: ['17-1'],
        openFrom: '2026-07-01',
        openTo: '2026-07-31',
      }),
      buildRegulation({ id: 'unbounded', subareaIds: ['17-2'] }),
      buildRegulation({ id: 'other-area', areaId: '18' }),
      buildRegulation({ id: 'other-species', speciesId: 'coho' }),
    ],
  });

  it.each([
    ['17-1', '2026-06-30', []],
    ['17-1', '2026-07-01', ['july']],
    ['17-1', '2026-07-31', ['july']],
    ['17-1', '2026-08-01', []],
    ['17-2', '2040-01-01', ['unbounded']],
    [undefined, '2026-07-15', ['july', 'unbounded']],
  ])('for subarea %s on %s returns %j', (subareaId, date, expectedIds) => {
    const rows = findRegulations(content, { speciesId: 'chinook', areaId: '17', subareaId, date });

    expect(rows.map(({ id }) => id)).toEqual(expectedIds);
  });
});
