import { buildWeather } from '../testing/builders';
import { mergeForecast } from './cache';

const gale = { name: 'Gale warning', locationName: 'Strait of Georgia' };
const cached = mergeForecast(
  undefined,
  buildWeather({ fetchedAt: '2026-08-15T16:00:00.000Z', warnings: [gale] }),
);
const emptyResponse = {
  lat: 49.22,
  lon: -123.9,
  fetchedAt: '2026-08-15T18:00:00.000Z',
  hourly: [],
};

describe('mergeForecast', () => {
  it('keeps each missing source with its own timestamp', () => {
    expect(mergeForecast(cached, emptyResponse)).toMatchObject({
      fetchedAt: '2026-08-15T18:00:00.000Z',
      hourly: cached.hourly,
      conditionsFetchedAt: '2026-08-15T16:00:00.000Z',
      warnings: [gale],
      warningsFetchedAt: '2026-08-15T16:00:00.000Z',
      synopsis: 'A ridge lies offshore.',
      synopsisIssued: '2026-08-15T11:00:00.000Z',
      marineForecast: { issuedAt: '2026-08-15T11:00:00.000Z' },
    });
  });

  it('replaces cached warnings with an empty list', () => {
    expect(mergeForecast(cached, { ...emptyResponse, warnings: [] }).warnings).toEqual([]);
  });

  it.each([{ lat: 49.4 }, { placeName: 'Nanaimo' }])(
    'keeps only the synopsis from another location: %j',
    (location) => {
      const { hourly, warnings, synopsis } = mergeForecast(cached, {
        ...emptyResponse,
        ...location,
      });

      expect({ hourly, warnings, synopsis }).toEqual({
        hourly: [],
        warnings: undefined,
        synopsis: 'A ridge lies offshore.',
      });
    },
  );
});
