import {
  buildAggregateLimit,
  buildCatch,
  buildContent,
  buildLicence,
  buildTrip,
} from '../testing/builders';
import { getLicenceCatchRecord } from './catchRecord';

const seasonLimit = { period: 'season', maxCount: 10 } as const;
const content = buildContent({
  aggregateLimits: [
    buildAggregateLimit({ label: 'All salmon', period: 'day' }),
    buildAggregateLimit({ ...seasonLimit, label: 'Chinook', speciesIds: ['chinook'] }),
    buildAggregateLimit({
      ...seasonLimit,
      label: 'Inside lingcod',
      speciesIds: ['lingcod'],
      areaIds: ['17'],
    }),
  ],
});
const trips = [
  buildTrip({ id: 'august', date: '2026-08-10' }),
  buildTrip({ id: 'area23', date: '2026-07-01', areaId: '23' }),
  buildTrip({ id: 'guided', date: '2026-08-11', guided: true }),
  buildTrip({ id: 'lastSeason', date: '2026-03-31' }),
];

function getRecord(catches, stampSeason = '2026-27') {
  const licence = buildLicence({ stampSeason });
  return getLicenceCatchRecord({ content, licence, trips, catches, today: '2026-08-15' });
}

describe('getLicenceCatchRecord', () => {
  it('sums counts per season limit, then per recorded species without one', () => {
    const { totals } = getRecord([
      buildCatch({ tripId: 'august', speciesId: 'chinook', count: 2 }),
      buildCatch({ tripId: 'august', speciesId: 'chinook', count: 1 }),
      buildCatch({ tripId: 'august', speciesId: 'halibut', count: 1 }),
    ]);

    expect(totals).toMatchObject([
      { label: 'Chinook', keptCount: 3, limit: { maxCount: 10 } },
      { label: 'Lingcod', keptCount: 0, limit: { label: 'Inside lingcod' } },
      { label: 'Halibut', keptCount: 1 },
    ]);
  });

  it.each([
    { tripId: 'august', disposition: 'released' as const },
    { tripId: 'august', speciesId: 'coho' },
    { tripId: 'guided' },
    { tripId: 'lastSeason' },
  ])('omits a catch with %j', (overrides) => {
    expect(getRecord([buildCatch(overrides)]).keptCatches).toEqual([]);
  });

  it("lists a catch outside a limit's areas without counting it", () => {
    const record = getRecord([buildCatch({ tripId: 'area23', speciesId: 'lingcod' })]);

    expect(record.keptCatches).toHaveLength(1);
    expect(record.totals[1]).toMatchObject({ label: 'Lingcod', keptCount: 0 });
  });

  it('sorts catches by trip date, newest first', () => {
    const record = getRecord([buildCatch({ tripId: 'area23' }), buildCatch({ tripId: 'august' })]);

    expect(record.keptCatches.map(({ trip }) => trip.date)).toEqual(['2026-08-10', '2026-07-01']);
  });

  it('labels two limits of one species by their own labels', () => {
    const aggregateLimits = ['Inside', 'Outside'].map((label) =>
      buildAggregateLimit({ ...seasonLimit, label, speciesIds: ['lingcod'] }),
    );

    const { totals } = getLicenceCatchRecord({
      content: buildContent({ aggregateLimits }),
      licence: buildLicence(),
      trips,
      catches: [],
      today: '2026-08-15',
    });

    expect(totals.map(({ label }) => label)).toEqual(['Inside', 'Outside', 'Chinook', 'Halibut']);
  });

  it('applies no current limit to a past season', () => {
    const { totals } = getRecord([buildCatch({ tripId: 'lastSeason' })], '2025-26');

    expect(totals[0]).toEqual({ label: 'Chinook', keptCount: 1 });
  });
});
