import { buildClosure, buildContent, buildRectangle } from '../testing/builders';
import { findNearbyClosures, measureClosureDistances } from './nearby';

const position = { lat: 49.05, lon: -123.8 };

const findNearby = (closures) =>
  findNearbyClosures(buildContent({ closures }), position, '2026-08-15');
const buildClosureNorthOf = (south) =>
  buildClosure({ polygon: buildRectangle({ west: -123.9, south, east: -123.7, north: 49.5 }) });

describe('findNearbyClosures', () => {
  it('measures polygon, subarea and area closures across borders, nearest first', () => {
    const closures = [
      buildClosure({ areaId: '18', id: 'area' }),
      buildClosure({ subareaIds: ['17-2'], id: 'subarea' }),
      { ...buildClosureNorthOf(49.06), id: 'polygon' },
      buildClosure({ subareaIds: ['17-1'], id: 'containing' }),
    ];

    expect(findNearby(closures)).toMatchObject([
      { closure: { id: 'containing' }, distanceKm: 0, direction: undefined, isInside: true },
      { closure: { id: 'polygon' }, distanceKm: expect.closeTo(1.1, 1), direction: 'north' },
      { closure: { id: 'subarea' }, distanceKm: expect.closeTo(3.7, 1), direction: 'east' },
      { closure: { id: 'area' }, distanceKm: expect.closeTo(5.6, 1), direction: 'south' },
    ]);
  });

  it.each([
    [9.9, 1, 49.139],
    [10.1, 0, 49.141],
  ])('at %d km returns %d closures', (_distanceKm, expectedCount, south) => {
    expect(findNearby([buildClosureNorthOf(south)])).toHaveLength(expectedCount);
  });

  it('returns only the nearest part of a closure that spans areas', () => {
    const closures = [buildClosure({ areaId: '18' }), buildClosure({ areaId: '17' })];

    expect(findNearby(closures)).toMatchObject([{ closure: { areaId: '17' }, isInside: true }]);
  });

  it('omits an inactive closure', () => {
    expect(findNearby([buildClosure({ start: '2026-08-16' })])).toEqual([]);
  });
});

describe('measureClosureDistances', () => {
  it('has no radius by default', () => {
    const distances = measureClosureDistances(
      buildContent(),
      [buildClosureNorthOf(49.4)],
      position,
    );

    expect(distances).toMatchObject([{ distanceKm: expect.closeTo(38.9, 1) }]);
  });
});
