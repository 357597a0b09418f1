import { buildTrip } from '../testing/builders';
import { getGuideDueDate, getGuideStatus } from './status';

describe('getGuideDueDate', () => {
  it('is 7 days after the trip date', () => {
    expect(getGuideDueDate('2026-12-28')).toBe('2027-01-04');
  });
});

describe('getGuideStatus', () => {
  it('returns draft while the trip is under way', () => {
    expect(getGuideStatus(buildTrip({ date: '2026-08-15' }), '2026-08-15')).toBe('draft');
  });

  it('returns due once the trip has ended', () => {
    const trip = buildTrip({ date: '2026-08-15', endTime: '2026-08-15T20:00:00.000Z' });

    expect(getGuideStatus(trip, '2026-08-15')).toBe('due');
  });

  it('returns due once the trip date has passed', () => {
    expect(getGuideStatus(buildTrip({ date: '2026-08-15' }), '2026-08-16')).toBe('due');
  });

  it('keeps a stored failure', () => {
    expect(getGuideStatus(buildTrip({ guideStatus: 'failed' }), '2026-08-16')).toBe('failed');
  });
});
