import fc from 'fast-check';

import { getMapAspectRatio, getMapWidthKm, projectPosition, unprojectPoint } from './projection';

const bounds = { west: -126, south: 48, east: -122, north: 52 };

describe('Web Mercator projection', () => {
  it.each([
    [52, -126, 0, 0],
    [48, -122, 1, 1],
    [50, -124, 0.5, 0.51],
  ])('projects %d, %d to x %d, y %d', (lat, lon, x, y) => {
    expect(projectPosition(bounds, { lat, lon })).toEqual({ x, y: expect.closeTo(y, 3) });
  });

  it('inverts unprojectPoint with projectPosition', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });

    fc.assert(
      fc.property(fraction, fraction, (x, y) => {
        expect(projectPosition(bounds, unprojectPoint(bounds, { x, y }))).toEqual({
          x: expect.closeTo(x, 9),
          y: expect.closeTo(y, 9),
        });
      }),
      { seed: 1 },
    );
  });

  it('returns the aspect ratio as width over height', () => {
    expect(getMapAspectRatio(bounds)).toBeCloseTo(0.642, 3);
  });
});

describe('getMapWidthKm', () => {
  it('returns 73 km for one degree of longitude at latitude 49', () => {
    expect(getMapWidthKm({ west: -124, south: 48.5, east: -123, north: 49.5 })).toBeCloseTo(73, 0);
  });
});
