import { buildRectangle } from '@saltchuck/domain/testing';

import { CLOSURES_HEADER, formatGeoJson, loadTestRelease } from '../testing/files';

const POLYGON_ROW = 'reef,Reef,closure,Rockfish Conservation,lingcod,,reef.geojson,2026-04-01';
const SUBAREA_17_1_INTERIOR = { west: -123.9, south: 49.1, east: -123.8, north: 49.2 };

function buildFeature(bounds = {}, properties = {}) {
  return { properties, geometry: buildRectangle({ ...SUBAREA_17_1_INTERIOR, ...bounds }) };
}

async function loadRows(rows, geoJson = formatGeoJson([buildFeature()])) {
  const { content } = await loadTestRelease({
    'closures.csv': `${CLOSURES_HEADER}\n${rows}`,
    'reef.geojson': geoJson,
  });
  return content.closures;
}

function loadFeatures(...features) {
  return loadRows(POLYGON_ROW, formatGeoJson(features));
}

describe('closures.csv', () => {
  it('creates a closure with the same id in each listed area', async () => {
    const closures = await loadRows(
      'fn1,Red tide,contamination,biotoxin,bivalves,17-2 and 18,,2026-06-01,2026-06-30,No clams',
    );

    const expectedFields = {
      id: 'fn1',
      name: 'Red tide',
      type: 'contamination',
      category: 'biotoxin',
      speciesIds: ['manila-clam'],
      start: '2026-06-01',
      end: '2026-06-30',
      description: 'No clams',
    };
    expect(closures).toEqual([
      { ...expectedFields, areaId: '17', subareaIds: ['17-2'] },
      { ...expectedFields, areaId: '18' },
    ]);
  });

  it.each([
    ['no location', 'a,A,closure,other,coho,,,2026-06-01', 'column areas, value ""'],
    ['no name', 'a,,closure,other,coho,17,,2026-06-01', 'column name, value ""'],
    ['reversed dates', 'a,A,closure,other,coho,17,,2026-06-01,2026-05-01', 'before start'],
    ['a duplicate id', `${POLYGON_ROW}\n${POLYGON_ROW}`, 'value "reef": Duplicate of row 2'],
    ['a missing file', 'a,A,closure,other,coho,,a.geojson,2026-06-01', 'a.geojson: File not found'],
    [
      'a polygon outside its areas',
      'a,A,closure,other,coho,18,reef.geojson,2026-06-01',
      'No polygon',
    ],
  ])('rejects a row with %s', async (_, rows, expectedMessage) => {
    await expect(loadRows(rows)).rejects.toThrow(expectedMessage);
  });
});

describe('geometry_file', () => {
  it('lists a polygon in every area and subarea that it overlaps', async () => {
    expect(await loadFeatures(buildFeature({ south: 48.9 }))).toMatchObject([
      { id: 'reef', areaId: '17', subareaIds: ['17-1'] },
      { id: 'reef', areaId: '18', subareaIds: ['18-1'] },
    ]);
  });

  it('includes subareas that contain no vertex of the polygon', async () => {
    const closures = await loadFeatures(buildFeature({ west: -125, east: -123 }));

    expect(closures).toMatchObject([{ subareaIds: ['17-1', '17-2'] }]);
  });

  it('excludes an area or subarea that shares only a boundary', async () => {
    const closures = await loadFeatures(buildFeature({ south: 49, east: -123.75 }));

    expect(closures).toMatchObject([{ subareaIds: ['17-1'] }]);
  });

  it('uses the name property in any letter case, or else the name column', async () => {
    const closures = await loadFeatures(buildFeature({}, { NAME: 'Snake Island' }), buildFeature());

    expect(closures.map(({ name }) => name).sort()).toEqual(['Reef', 'Snake Island']);
  });

  it('keeps closure ids when a feature is inserted', async () => {
    const features = [buildFeature(), buildFeature({ north: 49.3 })];

    const closures = await loadFeatures(buildFeature({ north: 49.4 }), ...features);

    expect(closures).toEqual(expect.arrayContaining(await loadFeatures(...features)));
  });

  it('rounds coordinates to 5 decimals', async () => {
    const [closure] = await loadFeatures(buildFeature({ west: -123.912345678 }));

    expect(closure.polygon.coordinates[0][0]).toEqual([-123.91235, 49.1]);
  });

  it('skips a Point feature', async () => {
    const point = { geometry: { type: 'Point', coordinates: [-123.9, 49.1] } };

    expect(await loadFeatures(point, buildFeature())).toHaveLength(1);
  });

  it('accepts a bare geometry', async () => {
    expect(await loadRows(POLYGON_ROW, JSON.stringify(buildFeature().geometry))).toHaveLength(1);
  });

  it.each([
    ['swapped', buildFeature({ west: 49.1, east: 49.2, south: -123.9, north: -123.8 })],
    ['projected', buildFeature({ west: 1150000, east: 1151000, south: 460000, north: 461000 })],
    ['outside every area', buildFeature({ south: 40, north: 41 })],
    ['Expected a Polygon or MultiPolygon', { geometry: { type: 'LineString', coordinates: [] } }],
    [
      'not closed',
      {
        geometry: {
          type: 'Polygon',
          coordinates: [buildFeature().geometry.coordinates[0].slice(1)],
        },
      },
    ],
  ])('rejects a feature with the message "%s"', async (expectedMessage, feature) => {
    await expect(loadFeatures(feature)).rejects.toThrow(
      new RegExp(`row 2, column geometry_file, value "reef.geojson": .*${expectedMessage}`),
    );
  });
});
