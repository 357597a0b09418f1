import { buildCatch, buildTrip } from '../testing/builders';
import { getCatchLocation, sumCatches } from './catches';

describe('sumCatches', () => {
  it('sums counts, not entries', () => {
    expect(sumCatches([buildCatch({ count: 1 }), buildCatch({ count: 5 })]).kept).toBe(6);
  });

  it('ignores deleted catches', () => {
    expect(sumCatches([buildCatch({ deletedAt: '2026-08-15T17:00:00Z' })])).toEqual({
      kept: 0,
      released: 0,
    });
  });
});

describe('getCatchLocation', () => {
  const trip = buildTrip({ areaId: '17', subareaId: '17-12' });

  it('returns the location of the trip for a catch without one', () => {
    expect(getCatchLocation(buildCatch(), trip)).toEqual({ areaId: '17', subareaId: '17-12' });
  });

  it('does not combine the area of the catch with the subarea of the trip', () => {
    expect(getCatchLocation(buildCatch({ areaId: '21' }), trip)).toEqual({ areaId: '21' });
  });
});
