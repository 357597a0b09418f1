import { polygonGeometrySchema, type PolygonGeometry } from '@saltchuck/domain';
import { round } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import type { Position } from 'geojson';
import { z } from 'zod';

import { rejectValue } from '../input/cells';

/** About one metre. */
const COORDINATE_PRECISION = 5;

export interface NamedPolygon {
  name?: string;
  polygon: PolygonGeometry;
}

function roundRings(rings: Position[][]): Position[][] {
  return rings.map((ring) =>
    ring.map((position) => position.slice(0, 2).map((value) => round(value, COORDINATE_PRECISION))),
  );
}

function roundPolygon(polygon: PolygonGeometry): PolygonGeometry {
  return polygon.type === 'Polygon'
    ? { type: 'Polygon', coordinates: roundRings(polygon.coordinates) }
    : { type: 'MultiPolygon', coordinates: polygon.coordinates.map(roundRings) };
}

export function listRings(polygon: PolygonGeometry): Position[][] {
  return polygon.type === 'Polygon' ? polygon.coordinates : polygon.coordinates.flat();
}

function findPolygonError(polygon: PolygonGeometry): string | undefined {
  const rings = listRings(polygon);
  const positions = rings.flat();

  const projectedPosition = positions.find((position) =>
    position.some((value) => Math.abs(value) > 180),
  );
  if (projectedPosition) {
    return `Coordinates [${projectedPosition.join(', ')}] are projected. Export the file as WGS84 (EPSG:4326) longitude and latitude.`;
  }
  const swappedPosition = positions.find(([, latitude = 0]) => Math.abs(latitude) > 90);
  if (swappedPosition) {
    return `Coordinates [${swappedPosition.join(', ')}] are swapped. Expected WGS84 [longitude, latitude].`;
  }
  if (rings.some((ring) => !isEqual(ring[0], ring.at(-1)))) {
    return 'A ring is not closed. Its last position must equal its first.';
  }
  return undefined;
}

const wgs84PolygonSchema = polygonGeometrySchema
  .transform(roundPolygon)
  .transform((polygon, context) => {
    const error = findPolygonError(polygon);
    return error === undefined ? polygon : rejectValue(context, error);
  });

/** `areas.geojson` and `subareas.geojson`. */
export const boundaryFileSchema = z
  .object({
    features: z.array(
      z.object({ properties: z.object({ id: z.string() }), geometry: wgs84PolygonSchema }),
    ),
  })
  .transform(({ features }) =>
    features.map(({ properties, geometry }) => ({ id: properties.id, polygon: geometry })),
  );

/** A point is a map label and is skipped. A line may be a boundary, so it is an error. */
const closureGeometrySchema = z
  .looseObject({
    type: z.enum(
      ['Polygon', 'MultiPolygon', 'Point', 'MultiPoint'],
      'Expected a Polygon or MultiPolygon.',
    ),
  })
  .transform((geometry): unknown => (geometry.type.endsWith('Point') ? undefined : geometry))
  .pipe(wgs84PolygonSchema.optional());

const closureFeatureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: closureGeometrySchema,
});

const bareGeometrySchema = z
  .looseObject({ type: z.enum(['Polygon', 'MultiPolygon']) })
  .transform((geometry): unknown => ({ type: 'Feature', geometry }))
  .pipe(closureFeatureSchema);

function findName(properties: Record<string, unknown>): string | undefined {
  const name = Object.entries(properties).find(([key]) => key.toLowerCase() === 'name')?.[1];
  return String(name ?? '').trim() || undefined;
}

/** The `geometry_file` of a closure. */
export const closureGeometryFileSchema = z
  .discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('FeatureCollection'), features: z.array(closureFeatureSchema) }),
      closureFeatureSchema,
      bareGeometrySchema,
    ],
    'Expected a GeoJSON FeatureCollection, Feature, Polygon or MultiPolygon.',
  )
  .transform((file, context): NamedPolygon[] => {
    const polygons = (file.type === 'Feature' ? [file] : file.features).flatMap(
      ({ properties, geometry }) =>
        geometry ? { name: findName(properties ?? {}), polygon: geometry } : [],
    );
    return polygons.length > 0
      ? polygons
      : rejectValue(context, 'File has no Polygon or MultiPolygon feature.');
  });
