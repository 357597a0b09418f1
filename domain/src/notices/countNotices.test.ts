import fc from 'fast-check';

import { buildCatch } from '../testing/builders';
import { getNotices } from '../testing/getNotices';

const DELETED_AT = '2026-08-15T20:00:00.000Z';

describe('dailyLimit and crossAreaDailyLimit', () => {
  it('warns exactly when the sum of counts exceeds the limit', () => {
    const count = fc.integer({ min: 1, max: 5 });

    fc.assert(
      fc.property(
        count,
        count,
        fc.integer({ min: 1, max: 10 }),
        (savedCount, candidateCount, dailyLimit) => {
          const notices = getNotices({
            rows: [{ dailyLimit }],
            history: [{ count: savedCount }],
            candidate: { count: candidateCount },
          });

          expect(notices).toHaveLength(savedCount + candidateCount > dailyLimit ? 1 : 0);
        },
      ),
      { seed: 1 },
    );
  });

  it.each([
    ['the saved version of the candidate', { id: buildCatch().id }],
    ['a deleted catch', { deletedAt: DELETED_AT }],
    ['a deleted trip', { trip: { deletedAt: DELETED_AT } }],
    ['another user', { trip: { userId: 'user-2' } }],
    ['another date', { trip: { date: '2026-08-14' } }],
    ['another species', { speciesId: 'coho' }],
    ['a guided trip in another area', { trip: { guided: true, areaId: '18' } }],
  ])('excludes %s', (_description, fields) => {
    expect(getNotices({ history: [{ count: 2, ...fields }] })).toEqual([]);
  });

  it('counts a guided trip in the same area', () => {
    expect(getNotices({ history: [{ count: 5, trip: { guided: true } }] })).toMatchObject([
      { type: 'dailyLimit', keptCount: 6, limit: 2, hasSeveralAnglers: false },
    ]);
  });

  it.each([
    [true, 4, true],
    [true, 5, false],
    [false, 4, false],
  ])(
    'with 2 anglers, guided %s and count %d, has isWithinPartyLimit %s',
    (guided, count, expected) => {
      const notices = getNotices({ trip: { guided, anglers: 2 }, candidate: { count } });

      expect(notices).toMatchObject([
        { type: 'dailyLimit', limit: 2, isWithinPartyLimit: expected },
      ]);
    },
  );

  it('does not count toward a kg limit', () => {
    expect(getNotices({ rows: [{ limitUnit: 'kg' }], candidate: { count: 50 } })).toEqual([]);
  });

  it('warns on 1 crab in Area 18 after 4 in Area 17', () => {
    const speciesId = 'dungeness-crab';
    const notices = getNotices({
      rows: [{ speciesId, areaId: '18', dailyLimit: 4 }],
      history: [{ speciesId, count: 4, trip: { areaId: '17' } }],
      trip: { areaId: '18' },
      candidate: { speciesId },
    });

    expect(notices).toMatchObject([{ type: 'crossAreaDailyLimit', keptCount: 5, limit: 4 }]);
  });

  it('returns crossAreaDailyLimit by the area of each catch, not of its trip', () => {
    expect(getNotices({ history: [{ count: 2, areaId: '18' }] })).toMatchObject([
      { type: 'crossAreaDailyLimit', keptCount: 3, limit: 2, otherAreaIds: ['18'] },
    ]);
  });

  it('is the only count or stamp notice on a guided trip', () => {
    const notices = getNotices({
      rows: [{ wildDailyLimit: 1 }],
      limits: [{ period: 'day' }, { period: 'season' }],
      licences: [],
      trip: { guided: true, anglers: 3 },
      candidate: { count: 6, origin: 'wild' },
    });

    expect(notices).toMatchObject([{ type: 'dailyLimit', hasSeveralAnglers: true }]);
  });
});

describe('aggregateLimit and seasonLimit', () => {
  it('warns on 1 pink after 2 Chinook and 2 coho', () => {
    const notices = getNotices({
      limits: [{ label: 'All salmon', maxCount: 4 }],
      history: [
        { speciesId: 'chinook', count: 2 },
        { speciesId: 'coho', count: 2 },
      ],
      candidate: { speciesId: 'pink' },
    });

    expect(notices).toMatchObject([
      { type: 'aggregateLimit', label: 'All salmon', keptCount: 5, limit: 4 },
    ]);
  });

  it.each([
    [9, '2026-04-01', []],
    [10, '2026-04-01', [{ type: 'seasonLimit', keptCount: 11, limit: 10 }]],
    [10, '2026-03-31', []],
  ])('evaluates a season limit of 10 after %d kept on %s', (count, date, expected) => {
    const limits = [{ period: 'season', maxCount: 10 }];

    expect(getNotices({ limits, history: [{ count, trip: { date } }] })).toMatchObject(expected);
  });
});

describe('wildLimit', () => {
  const notice = { type: 'wildLimit', keptCount: 2, limit: 1 };

  it.each([
    [{ origin: 'wild' }, [notice]],
    [{ enhanced: { adiposeClipped: 'no' } }, [notice]],
    [{ enhanced: { adiposeClipped: 'yes' } }, []],
    [{ origin: 'hatchery', enhanced: { adiposeClipped: 'no' } }, []],
    [{}, []],
  ])('evaluates %j after one wild fish', (candidate, expected) => {
    const notices = getNotices({
      rows: [{ wildDailyLimit: 1 }],
      history: [{ origin: 'wild' }],
      candidate,
    });

    expect(notices).toMatchObject(expected);
  });

  it('applies a limit of 0', () => {
    const notices = getNotices({ rows: [{ wildDailyLimit: 0 }], candidate: { origin: 'wild' } });

    expect(notices).toMatchObject([{ type: 'wildLimit', limit: 0 }]);
  });
});
