import { buildContent } from '../testing/builders';
import { findNearestPlace } from './places';

describe('findNearestPlace', () => {
  it('compares distances in kilometres, not degrees', () => {
    const places = [
      { name: 'North', lat: 49.08, lon: -124 },
      { name: 'East', lat: 49, lon: -123.9 },
    ];

    expect(findNearestPlace(buildContent({ places }), { lat: 49, lon: -124 })).toMatchObject({
      place: { name: 'East' },
      distanceKm: expect.closeTo(7.3, 1),
    });
  });
});
