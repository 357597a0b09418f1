import { buildAggregateLimit, buildCatch, buildTrip } from '../testing/builders';
import { summarizeSeason } from './seasonSummary';

describe('summarizeSeason', () => {
  const summary = summarizeSeason({
    trips: [
      buildTrip({ id: 'personal' }),
      buildTrip({ id: 'guided', guided: true }),
      buildTrip({ id: 'lastSeason', date: '2026-03-31' }),
    ],
    catchesByTripId: {
      personal: [
        buildCatch({ tripId: 'personal' }),
        buildCatch({ tripId: 'personal', disposition: 'released', count: 2 }),
      ],
      guided: [buildCatch({ tripId: 'guided', count: 5 })],
      lastSeason: [buildCatch({ tripId: 'lastSeason', count: 9 })],
    },
    aggregateLimits: [buildAggregateLimit({ period: 'season', speciesIds: ['chinook'] })],
    userId: 'user-1',
    today: '2026-08-15',
  });

  it('sums the counts of the current season', () => {
    expect(summary).toMatchObject({ tripCount: 2, kept: 6, released: 2 });
  });

  it('excludes guided trips from the season limit', () => {
    expect(summary.limitProgress?.keptCount).toBe(1);
  });
});
