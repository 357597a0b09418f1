import { getCompassDirection } from './compass';

describe('getCompassDirection', () => {
  it.each([
    [22, 'north'],
    [23, 'northeast'],
    [180, 'south'],
    [337, 'northwest'],
    [338, 'north'],
    [360, 'north'],
    [-90, 'west'],
  ])('maps %d degrees to %s', (degrees, expected) => {
    expect(getCompassDirection(degrees)).toBe(expected);
  });
});
