import { simulateWeather } from './simulation';

const EPOCH_MS = Date.parse('2026-08-15T16:00:00Z');

describe('simulateWeather', () => {
  it.each([
    ['Calgary', { lat: 51.05, lon: -114.05 }],
    ['Kamloops', { lat: 50.7, lon: -120.35 }],
  ])('returns a null wave_height inland at %s', (_name, position) => {
    expect(simulateWeather(position, EPOCH_MS).wave_height).toBeNull();
  });

  it('returns a positive wave_height off Nanaimo', () => {
    expect(simulateWeather({ lat: 49.2, lon: -123.9 }, EPOCH_MS).wave_height).toBeGreaterThan(0);
  });
});
