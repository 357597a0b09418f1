import fc from 'fast-check';

import { OTHER_SPECIES_ID } from '../logbook';
import {
  buildAggregateLimit,
  buildCatch,
  buildClosure,
  buildContent,
  buildLicence,
  buildRectangle,
  buildRegulation,
  buildTrip,
  buildUuid,
} from '../testing/builders';
import { evaluateCatch } from './evaluateCatch';

const DELETED_AT = '2026-08-15T20:00:00.000Z';
const SPECIES_IDS = buildContent().species.map(({ id }) => id);
const POLYGON = buildRectangle({ west: -123.95, south: 49.2, east: -123.9, north: 49.25 });

/**
 * Defaults to one kept Chinook in Area 17, where every species is open with a daily limit of 2.
 * Each `history` entry is a catch on its own trip.
 */
function getNotices({
  rows = SPECIES_IDS.map((speciesId) => ({ speciesId })),
  closures = [],
  limits = [],
  licences = [{}],
  history = [],
  trip = {},
  candidate = {},
}) {
  const historyTrips = history.map((entry, index) =>
    buildTrip({ id: buildUuid(100 + index), ...entry.trip }),
  );
  return evaluateCatch({
    content: buildContent({
      regulations: rows.map(buildRegulation),
      closures: closures.map((fields, index) =>
        buildClosure({ id: `closure-${index}`, speciesIds: ['chinook'], ...fields }),
      ),
      aggregateLimits: limits.map(buildAggregateLimit),
    }),
    licences: licences.map(buildLicence),
    trips: [buildTrip(trip), ...historyTrips],
    catches: history.map(({ trip: _trip, ...fields }, index) =>
      buildCatch({ id: buildUuid(200 + index), tripId: historyTrips[index].id, ...fields }),
    ),
    candidateCatch: buildCatch(candidate),
  });
}

describe('evaluateCatch', () => {
  it('orders danger before warning', () => {
    const notices = getNotices({ rows: [{ status: 'closed' }], closures: [{ polygon: POLYGON }] });

    expect(notices).toMatchObject([{ type: 'retentionProhibited' }, { type: 'partialClosure' }]);
  });

  it.each(['trip', 'candidate'])('returns nothing for a deleted %s', (key) => {
    expect(getNotices({ rows: [], [key]: { deletedAt: DELETED_AT } })).toEqual([]);
  });

  it('treats a null deletedAt, pin and length as absent', () => {
    const notices = getNotices({
      rows: [{ minSizeCm: 62 }],
      closures: [{ polygon: POLYGON }],
      trip: { deletedAt: null },
      candidate: { deletedAt: null, lat: null, lon: null, lengthCm: null },
    });

    expect(notices).toMatchObject([{ type: 'partialClosure' }]);
  });

  it('counts an earlier catch whose deletedAt is null', () => {
    const notices = getNotices({ history: [{ count: 2, deletedAt: null }] });

    expect(notices).toMatchObject([{ type: 'dailyLimit', keptCount: 3 }]);
  });

  it('throws when trips lacks the trip of the candidate', () => {
    expect(() => getNotices({ candidate: { tripId: 'unknown' } })).toThrow('tripId "unknown"');
  });
});

describe('closure and partialClosure', () => {
  it.each([
    ['inside', { lat: 49.22, lon: -123.92 }, [{ type: 'closure', severity: 'danger' }]],
    ['outside', { lat: 49.3, lon: -123.92 }, []],
    ['absent', {}, [{ type: 'partialClosure', severity: 'warning' }]],
  ])('evaluates a polygon closure with the pin %s', (_pin, candidate, expected) => {
    expect(getNotices({ closures: [{ polygon: POLYGON }], candidate })).toMatchObject(expected);
  });

  it('applies to a released catch', () => {
    const notices = getNotices({ closures: [{}], candidate: { disposition: 'released' } });

    expect(notices).toMatchObject([{ type: 'closure' }]);
  });

  it('returns one partialClosure for several closures', () => {
    const notices = getNotices({ closures: [{ polygon: POLYGON }, { subareaIds: ['17-2'] }] });

    expect(notices).toMatchObject([
      { type: 'partialClosure', closures: [{ id: 'closure-0' }, { id: 'closure-1' }] },
    ]);
  });

  it('returns closure when separate closures cover every subarea', () => {
    const notices = getNotices({ closures: [{ subareaIds: ['17-1'] }, { subareaIds: ['17-2'] }] });

    expect(notices).toMatchObject([{ type: 'closure' }]);
  });

  it('resolves an unknown subarea from the pin', () => {
    const notices = getNotices({
      closures: [{ subareaIds: ['17-1'] }],
      candidate: { lat: 49.3, lon: -123.92 },
    });

    expect(notices).toMatchObject([{ type: 'closure' }]);
  });

  it('applies a polygon of another area that contains the pin', () => {
    const notices = getNotices({
      closures: [{ areaId: '18', polygon: POLYGON }],
      candidate: { lat: 49.22, lon: -123.92 },
    });

    expect(notices).toMatchObject([{ type: 'closure' }]);
  });

  it('applies a closure of every species to OTHER_SPECIES_ID', () => {
    const notices = getNotices({
      closures: [{ speciesIds: SPECIES_IDS }],
      candidate: { speciesId: OTHER_SPECIES_ID },
    });

    expect(notices).toMatchObject([{ type: 'closure' }, { type: 'regulationMissing' }]);
  });
});

describe('contamination', () => {
  const closures = [{ type: 'contamination', speciesIds: ['manila-clam'], subareaIds: ['17-1'] }];

  it.each([
    ['manila-clam', '17-1', 'danger'],
    ['manila-clam', undefined, 'warning'],
    ['dungeness-crab', '17-1', 'warning'],
  ])('for %s in subarea %s has severity %s', (speciesId, subareaId, severity) => {
    expect(getNotices({ closures, trip: { subareaId }, candidate: { speciesId } })).toMatchObject([
      { type: 'contamination', severity, affectedSpeciesIds: ['manila-clam'] },
    ]);
  });

  it.each([
    ['manila-clam', '17-2'],
    ['lingcod', '17-1'],
  ])('is absent for %s in subarea %s', (speciesId, subareaId) => {
    expect(getNotices({ closures, trip: { subareaId }, candidate: { speciesId } })).toEqual([]);
  });
});

describe('retentionProhibited and regulationMissing', () => {
  it.each([
    ['closed', { status: 'closed', dailyLimit: 0 }],
    ['nonRetention', { status: 'nonRetention', dailyLimit: 0 }],
    ['outOfSeason', { openTo: '2026-08-14' }],
  ])('returns reason %s without a dailyLimit notice', (reason, row) => {
    expect(getNotices({ rows: [row], candidate: { count: 3 } })).toEqual([
      { type: 'retentionProhibited', severity: 'danger', reason, subareaIds: [] },
    ]);
  });

  it('returns nothing for a released catch', () => {
    const candidate = { disposition: 'released', count: 9, lengthCm: 10 };

    expect(getNotices({ rows: [{ status: 'nonRetention' }], licences: [], candidate })).toEqual([]);
  });

  it('still checks the limit of the open subareas when the subarea is unknown', () => {
    const rows = [
      { subareaIds: ['17-1'] },
      { subareaIds: ['17-2'], status: 'closed', dailyLimit: 0 },
    ];

    expect(getNotices({ rows, candidate: { count: 3 } })).toMatchObject([
      { type: 'retentionProhibited', subareaIds: ['17-2'] },
      { type: 'dailyLimit', limit: 2, subareaIds: ['17-1'] },
    ]);
  });

  it('names the subareas that have no rule', () => {
    expect(getNotices({ rows: [{ subareaIds: ['17-1'] }] })).toEqual([
      { type: 'regulationMissing', severity: 'warning', subareaIds: ['17-2'] },
    ]);
  });
});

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

  it('does not count toward a kg limit', () => {
    expect(getNotices({ rows: [{ limitUnit: 'kg' }], candidate: { count: 50 } })).toEqual([]);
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

describe('undersize and oversize', () => {
  const rows = [
    { subareaIds: ['17-1'], minSizeCm: 45 },
    { subareaIds: ['17-2'], minSizeCm: 62, maxSizeCm: 80 },
  ];

  it.each([
    [55, '17-1', []],
    [55, '17-2', [{ type: 'undersize', minSizeCm: 62, subareaIds: [] }]],
    [55, undefined, [{ type: 'undersize', minSizeCm: 62, subareaIds: ['17-2'] }]],
    [62, '17-2', []],
    [80, '17-2', []],
    [80.5, undefined, [{ type: 'oversize', maxSizeCm: 80, subareaIds: ['17-2'] }]],
    [undefined, '17-2', []],
  ])('evaluates lengthCm %s in subarea %s', (lengthCm, subareaId, expected) => {
    expect(getNotices({ rows, trip: { subareaId }, candidate: { lengthCm } })).toMatchObject(
      expected,
    );
  });

  it('prefers the location of the catch to that of the trip', () => {
    const candidate = { lengthCm: 55, areaId: '17', subareaId: '17-1' };

    expect(getNotices({ rows, trip: { areaId: '18', subareaId: '18-2' }, candidate })).toEqual([]);
  });
});

describe('stampRequired', () => {
  it.each([
    ['no licence', []],
    ['no stamp', [{ stampPurchased: false }]],
    ['a stamp of another season', [{ stampSeason: '2027-28' }]],
    ['a stamp of another user', [{ userId: 'user-2' }]],
  ])('warns on a kept salmon with %s', (_description, licences) => {
    expect(getNotices({ licences })).toEqual([
      { type: 'stampRequired', severity: 'warning', season: '2026-27' },
    ]);
  });

  it('uses the season of the trip date', () => {
    expect(
      getNotices({ licences: [{}, { stampSeason: '2025-26' }], trip: { date: '2026-03-31' } }),
    ).toEqual([]);
  });

  it('is absent for groundfish', () => {
    expect(getNotices({ licences: [], candidate: { speciesId: 'lingcod' } })).toEqual([]);
  });
});
