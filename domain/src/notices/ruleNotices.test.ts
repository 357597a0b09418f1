import { getNotices } from '../testing/getNotices';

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
