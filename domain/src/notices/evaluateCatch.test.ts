import { buildRectangle } from '../testing/builders';
import { getNotices } from '../testing/getNotices';

const DELETED_AT = '2026-08-15T20:00:00.000Z';

describe('evaluateCatch', () => {
  it('orders danger before warning', () => {
    const notices = getNotices({
      rows: [{ status: 'closed' }],
      closures: [{ subareaIds: ['17-1'] }],
    });

    expect(notices).toMatchObject([{ type: 'retentionProhibited' }, { type: 'partialClosure' }]);
  });

  it.each(['trip', 'candidate'])('returns nothing for a deleted %s', (key) => {
    expect(getNotices({ rows: [], [key]: { deletedAt: DELETED_AT } })).toEqual([]);
  });

  it('treats a null deletedAt, pin and length as absent', () => {
    const notices = getNotices({
      rows: [{ minSizeCm: 62 }],
      closures: [{ polygon: buildRectangle({ west: -124, south: 49, east: -123.9, north: 49.1 }) }],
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
