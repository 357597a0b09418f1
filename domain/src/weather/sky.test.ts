import { getSkyCondition } from './sky';

describe('getSkyCondition', () => {
  it.each([
    [0, 'clear'],
    [45, 'fog'],
    [66, 'freezingRain'],
    [99, 'thunderstorm'],
    [30, undefined],
  ])('maps code %i to %s', (weatherCode, expected) => {
    expect(getSkyCondition(weatherCode)).toBe(expected);
  });
});
