import { buildArea, buildClosure, buildContent, buildRegulation } from '../testing/builders';
import { getEffectiveStatus, getSpeciesStatus } from './status';

const query = { speciesId: 'chinook', areaId: '17', date: '2026-08-15' };

const getStatus = (rows, areas = [buildArea()]) =>
  getSpeciesStatus(buildContent({ areas, regulations: rows.map(buildRegulation) }), query);

describe('getSpeciesStatus', () => {
  it('returns noRule without rows', () => {
    expect(getStatus([])).toEqual({ type: 'noRule' });
  });

  it('returns outOfSeason when no row contains the date', () => {
    expect(getStatus([{ openTo: '2026-08-14' }])).toEqual({ type: 'outOfSeason' });
  });

  it('returns the rule of an undivided area', () => {
    const status = getStatus([{ dailyLimit: 3 }], [buildArea({ subareas: [] })]);

    expect(status).toMatchObject({ type: 'open', terms: { dailyLimit: 3 } });
  });

  it('merges subareas with identical terms', () => {
    const rows = [{ subareaIds: ['17-1'] }, { subareaIds: ['17-2'], minSizeCm: undefined }];

    expect(getStatus(rows).type).toBe('open');
  });

  it.each([
    ['noRule', []],
    ['outOfSeason', [{ subareaIds: ['17-2'], openFrom: '2026-09-01' }]],
    ['open', [{ subareaIds: ['17-2'], minSizeCm: 62 }]],
  ])('lists a differing %s subarea as a variant', (type, rows) => {
    expect(getStatus([{ subareaIds: ['17-1'] }, ...rows])).toMatchObject({
      type: 'varies',
      variants: [
        { subareaIds: ['17-1'], rule: { type: 'open' } },
        { subareaIds: ['17-2'], rule: { type } },
      ],
    });
  });
});

describe('getEffectiveStatus', () => {
  it.each([
    ['closure', 'closed'],
    ['contamination', 'contaminated'],
  ])('for an open row under an area-wide %s returns %s', (type, expected) => {
    const content = buildContent({
      regulations: [buildRegulation()],
      closures: [buildClosure({ type, speciesIds: ['chinook'] })],
    });

    expect(getEffectiveStatus(content, query).type).toBe(expected);
  });
});
