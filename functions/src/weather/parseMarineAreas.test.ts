import { buildRectangle } from '@saltchuck/domain/testing';

import { parseMarineAreas } from './parseMarineAreas';

const NANAIMO = { lat: 49.2, lon: -123.8 };
const WEATHER_CONDITION = { wind: { en: 'Wind light.' }, periodOfCoverage: { en: 'Tonight.' } };

function buildFeature(name, bounds, { locationName, warnings } = {}) {
  const locations = [{ name: locationName, weatherCondition: WEATHER_CONDITION }];
  return {
    geometry: buildRectangle(bounds),
    properties: {
      area: { value: { en: name } },
      regularForecast: { issuedDatetimeUTC: '2027-01-08T17:30:00Z', locations },
      warnings,
    },
  };
}

function parseAreas(position, straitOptions) {
  const features = [
    buildFeature('West Coast', { west: -127, south: 48, east: -125.3, north: 48.9 }),
    buildFeature('Strait', { west: -124.6, south: 49, east: -123, north: 50 }, straitOptions),
  ];
  return parseMarineAreas({ features }, position);
}

describe('parseMarineAreas', () => {
  it('returns the forecast of the area that contains the position', () => {
    expect(parseAreas(NANAIMO).marineForecast).toEqual({
      areaName: 'Strait',
      issuedAt: '2027-01-08T17:30:00.000Z',
      locations: [{ name: 'Strait', text: 'Tonight. Wind light.' }],
    });
  });

  it.each([
    ['the nearest area outside every polygon', { lat: 50.2, lon: -124 }, 'Strait'],
    ['the area at the mouth of Alberni Inlet', { lat: 49.2, lon: -124.8 }, 'West Coast'],
    ['no area far inland', { lat: 50.7, lon: -120.3 }, undefined],
  ])('selects %s', (_description, position, expectedName) => {
    expect(parseAreas(position).marineForecast?.areaName).toBe(expectedName);
  });

  it.each(['North', { en: 'North', fr: 'Nord' }])(
    'accepts the location name %j',
    (locationName) => {
      expect(parseAreas(NANAIMO, { locationName }).marineForecast.locations[0].name).toBe('North');
    },
  );

  it('discards ended warnings', () => {
    const events = [
      { name: { en: 'Gale warning' }, status: { en: 'IN EFFECT' } },
      { name: { en: 'Storm warning' }, status: { en: 'ENDED' } },
    ];
    const warnings = { locations: [{ name: { en: 'Strait - north' }, events }] };

    expect(parseAreas(NANAIMO, { warnings }).warnings).toEqual([
      { name: 'Gale warning', locationName: 'Strait - north' },
    ]);
  });

  it('distinguishes no warnings from a missing warnings property', () => {
    expect(parseAreas(NANAIMO, { warnings: { locations: [] } }).warnings).toEqual([]);
    expect(parseAreas(NANAIMO).warnings).toBeUndefined();
  });
});
