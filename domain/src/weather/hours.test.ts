import { buildWeather } from '../testing/builders';
import { getOutlook } from './hours';

const weather = buildWeather({
  fetchedAt: '2026-08-15T16:20:00.000Z',
  current: { time: '2026-08-15T16:15:00.000Z', windKn: 9 },
});

describe('getOutlook', () => {
  it('uses `current` until the end of its hour', () => {
    expect(getOutlook(weather, new Date('2026-08-15T16:59:00Z')).present.windKn).toBe(9);
  });

  it('uses the hourly forecast after the hour of `current`', () => {
    expect(getOutlook(weather, new Date('2026-08-15T17:00:00Z')).present.windKn).toBe(14);
  });

  it.each([
    ['2026-08-15T16:59:00Z', '2026-08-17T15:00:00.000Z'],
    ['2026-08-15T17:01:00Z', '2026-08-17T16:00:00.000Z'],
  ])('returns 48 of 49 fetched hours at %s', (now, expectedLastTime) => {
    const hourly = [...weather.hourly, { time: '2026-08-17T16:00:00.000Z' }];

    const { hours } = getOutlook({ ...weather, hourly }, new Date(now));

    expect(hours).toHaveLength(48);
    expect(hours.at(-1).time).toBe(expectedLastTime);
  });

  it('drops the past hours of a 20-hour-old forecast', () => {
    const { hours } = getOutlook(weather, new Date('2026-08-16T12:20:00Z'));

    expect(hours).toHaveLength(28);
    expect(hours[0].time).toBe('2026-08-16T12:00:00.000Z');
  });

  it('returns `expired` when the last hour has ended', () => {
    expect(getOutlook(weather, new Date('2026-08-17T16:00:00Z'))).toEqual({ type: 'expired' });
  });

  it('does not return a future hour as the present', () => {
    expect(getOutlook(weather, new Date('2026-08-15T15:00:00Z')).present).toBeUndefined();
  });

  it('returns `unavailable` for a response without hours', () => {
    const outlook = getOutlook(buildWeather({ hourly: [] }), new Date('2026-08-15T16:00:00Z'));

    expect(outlook).toEqual({ type: 'unavailable' });
  });
});
