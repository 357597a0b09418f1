import { buildAggregateLimit, buildCatch, buildContent, buildTrip } from '../testing/builders';
import { countKeptTowardLimit, findAggregateLimits, findEffectiveLimits } from './aggregateLimits';
import { listKeptCatches } from './keptCatches';

const limit = buildAggregateLimit({
  speciesIds: ['chinook'],
  areaIds: ['17'],
  subareaIds: ['18-1'],
  period: 'season',
});

describe('findAggregateLimits', () => {
  it.each([
    [{ areaId: '17', subareaId: '17-2' }, 1],
    [{ areaId: '18', subareaId: '18-1' }, 1],
    [{ areaId: '18', subareaId: '18-2' }, 0],
    [{ areaId: '18' }, 1],
    [{ areaId: '1' }, 0],
    [{ areaId: '17', speciesId: 'coho' }, 0],
  ])('for %j returns %d limits', (query, expectedCount) => {
    const content = buildContent({ aggregateLimits: [limit] });

    expect(findAggregateLimits(content, { speciesId: 'chinook', ...query })).toHaveLength(
      expectedCount,
    );
  });
});

describe('findEffectiveLimits', () => {
  it.each([
    [{}, [1]],
    [{ period: 'season' }, [4, 1]],
    [{ speciesIds: ['chinook'] }, [4, 1]],
    [{ areaIds: [], subareaIds: ['17-1'] }, [4, 1]],
  ])('for a limit of 4 and a limit of 1 with %j returns %j', (overrides, expectedMaxCounts) => {
    const aggregateLimits = [
      buildAggregateLimit({ maxCount: 4 }),
      buildAggregateLimit({ maxCount: 1, ...overrides }),
    ];
    const query = { speciesId: 'chinook', areaId: '17' };

    const limits = findEffectiveLimits(buildContent({ aggregateLimits }), query);

    expect(limits.map(({ maxCount }) => maxCount)).toEqual(expectedMaxCounts);
  });

  it('keeps a higher season limit, which catches in other areas count toward', () => {
    const aggregateLimits = [
      buildAggregateLimit({ period: 'season', maxCount: 30, areaIds: ['17', '18'] }),
      buildAggregateLimit({ period: 'season', maxCount: 15, areaIds: ['17'] }),
    ];
    const query = { speciesId: 'chinook', areaId: '17' };

    const limits = findEffectiveLimits(buildContent({ aggregateLimits }), query);

    expect(limits.map(({ maxCount }) => maxCount)).toEqual([30, 15]);
  });
});

describe('countKeptTowardLimit', () => {
  it.each([
    [{ date: '2026-04-01' }, {}, 5],
    [{ date: '2027-03-31' }, {}, 5],
    [{ date: '2026-03-31' }, {}, 0],
    [{ guided: true }, {}, 0],
    [{ userId: 'user-2' }, {}, 0],
    [{ deletedAt: '2026-08-16T00:00:00.000Z' }, {}, 0],
    [{}, { deletedAt: '2026-08-16T00:00:00.000Z' }, 0],
    [{}, { disposition: 'released' }, 0],
    [{}, { speciesId: 'coho' }, 0],
    [{}, { areaId: '18', subareaId: '18-2' }, 0],
  ])('for trip %j and catch %j counts %d of 5', (tripFields, catchFields, expectedCount) => {
    const keptCatches = listKeptCatches({
      trips: [buildTrip(tripFields)],
      catches: [buildCatch({ count: 5, ...catchFields })],
      userId: 'user-1',
      start: '2026-01-01',
      end: '2027-12-31',
    });

    expect(countKeptTowardLimit(limit, keptCatches, '2026-08-15')).toBe(expectedCount);
  });
});
