import { buildArea, buildContent, buildRectangle } from '../testing/builders';
import { detectArea, locateFix } from './detection';

const content = buildContent();

describe('detectArea', () => {
  const buildContentWithSubarea = (west, east) => {
    const polygon = buildRectangle({ west, south: 49, east, north: 49.5 });
    return buildContent({ areas: [buildArea({ subareas: [{ id: '17-1', polygon }] })] });
  };

  it.each([
    [49.2, -123.9, { areaId: '17', subareaId: '17-1' }],
    [48.7, -123.6, { areaId: '18', subareaId: '18-2' }],
    [49.2, -124.0001, undefined],
    [NaN, NaN, undefined],
  ])('resolves %d, %d to %j', (lat, lon, expected) => {
    expect(detectArea(content, { lat, lon })).toEqual(expected);
  });

  it('returns no subareaId in an undivided area', () => {
    const undividedContent = buildContent({ areas: [buildArea({ subareas: [] })] });

    expect(detectArea(undividedContent, { lat: 49.2, lon: -123.9 })).toEqual({ areaId: '17' });
  });

  it('returns the nearest subarea in a gap between the area and subarea polygons', () => {
    const location = detectArea(buildContentWithSubarea(-123.999, -123.5), {
      lat: 49.2,
      lon: -123.9995,
    });

    expect(location).toEqual({ areaId: '17', subareaId: '17-1' });
  });

  it('returns the subarea where it extends beyond the area polygon', () => {
    const location = detectArea(buildContentWithSubarea(-124.001, -123.5), {
      lat: 49.2,
      lon: -124.0005,
    });

    expect(location).toEqual({ areaId: '17', subareaId: '17-1' });
  });

  it('returns only the area when no subarea is within the tolerance', () => {
    const location = detectArea(buildContentWithSubarea(-123.75, -123.5), {
      lat: 49.2,
      lon: -123.9,
    });

    expect(location).toEqual({ areaId: '17' });
  });
});

describe('locateFix', () => {
  it('returns outside beyond every area', () => {
    expect(locateFix(content, { lat: 43.6, lon: -79.4, accuracyM: 5 })).toEqual({
      type: 'outside',
    });
  });

  it('returns certain 110 m from a boundary', () => {
    expect(locateFix(content, { lat: 49.001, lon: -123.9, accuracyM: 5 })).toEqual({
      type: 'certain',
      location: { areaId: '17', subareaId: '17-1' },
    });
  });

  it('returns nearBoundary 90 m from a boundary', () => {
    expect(locateFix(content, { lat: 49.0008, lon: -123.9, accuracyM: 5 })).toEqual({
      type: 'uncertain',
      cause: 'nearBoundary',
      location: { areaId: '17', subareaId: '17-1' },
      alternatives: [{ areaId: '18', subareaId: '18-1' }],
    });
  });

  it('returns coarseFix with the alternatives nearest first', () => {
    expect(locateFix(content, { lat: 49.01, lon: -123.78, accuracyM: 3000 })).toMatchObject({
      cause: 'coarseFix',
      alternatives: [{ subareaId: '18-1' }, { subareaId: '17-2' }, { subareaId: '18-2' }],
    });
  });
});
