import { buildWeather } from '../testing/builders';
import { mergeForecast } from './cache';
import { getWarningStatus } from './freshness';

const forecast = mergeForecast(undefined, buildWeather({ fetchedAt: '2026-08-15T16:00:00.000Z' }));

describe('getWarningStatus', () => {
  it.each([
    ['current', '2026-08-15T16:40:00Z', true],
    ['outdated', '2026-08-15T16:41:00Z', true],
    ['outdated', '2026-08-15T16:01:00Z', false],
    ['unknown', '2026-08-17T17:00:00Z', true],
  ])('returns %s at %s when isReachable is %s', (expectedType, now, isReachable) => {
    expect(getWarningStatus(forecast, { now: new Date(now), isReachable }).type).toBe(expectedType);
  });

  it('returns outdated when the latest response had no warnings field', () => {
    const fetchedAt = '2026-08-15T16:15:00.000Z';
    const merged = mergeForecast(forecast, buildWeather({ fetchedAt, warnings: undefined }));

    expect(getWarningStatus(merged, { now: new Date(fetchedAt), isReachable: true }).type).toBe(
      'outdated',
    );
  });
});
