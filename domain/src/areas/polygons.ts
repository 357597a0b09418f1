import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import { minBy } from 'es-toolkit/array';
import { medianBy } from 'es-toolkit/math';
import type { BBox } from 'geojson';

import type { PolygonGeometry, Position } from '../common';
import { memoizeByIdentity } from '../common/memoize';

type Point = [lon: number, lat: number];

export interface Proximity {
  isInside: boolean;
  /** The distance to the nearest edge; 0 when `isInside`. */
  distanceKm: number;
  /** The bearing to the nearest edge, clockwise from north; 0 when `isInside`. */
  bearingDegrees: number;
}

export const getBoundingBox = memoizeByIdentity((polygon: PolygonGeometry) => bbox(polygon));

export function doBoxesOverlap([west, south, east, north]: BBox, other: BBox): boolean {
  const [otherWest, otherSouth, otherEast, otherNorth] = other;
  return west <= otherEast && otherWest <= east && south <= otherNorth && otherSouth <= north;
}

export function containsPosition(polygon: PolygonGeometry, { lat, lon }: Position): boolean {
  const [west, south, east, north] = getBoundingBox(polygon);
  const isInBoundingBox = west <= lon && lon <= east && south <= lat && lat <= north;
  return isInBoundingBox && booleanPointInPolygon([lon, lat], polygon);
}

export function getRings(polygon: PolygonGeometry): Point[][] {
  const rings = polygon.type === 'Polygon' ? polygon.coordinates : polygon.coordinates.flat();
  return rings as Point[][];
}

/**
 * Returns the median latitude and longitude of the vertices of `polygons`. A subarea extends far
 * inland with few vertices, so this is nearer to its water than the centre of its bounding box.
 */
export function getMedianVertex(polygons: PolygonGeometry[]): Position {
  const vertices = polygons.flatMap(getRings).flatMap((ring) => ring.slice(1));
  return { lat: medianBy(vertices, ([, lat]) => lat), lon: medianBy(vertices, ([lon]) => lon) };
}

/** Returns the box that contains every point within `radiusKm` of `position`. */
export function getSearchBox({ lat, lon }: Position, radiusKm: number): BBox {
  return new CheapRuler(lat).bufferPoint([lon, lat], radiusKm);
}

/** Measures to the nearest of `polygons`. Returns `undefined` when none is within `radiusKm`. */
export function measureProximity(
  polygons: PolygonGeometry[],
  position: Position,
  radiusKm: number,
): Proximity | undefined {
  if (polygons.some((polygon) => containsPosition(polygon, position))) {
    return { isInside: true, distanceKm: 0, bearingDegrees: 0 };
  }
  const ruler = new CheapRuler(position.lat);
  const origin: Point = [position.lon, position.lat];
  const searchBox = getSearchBox(position, radiusKm);
  const edgeProximities = polygons
    .filter((polygon) => doBoxesOverlap(getBoundingBox(polygon), searchBox))
    .flatMap(getRings)
    .map((ring) => ruler.pointOnLine(ring, origin).point)
    .map((point) => ({
      isInside: false,
      distanceKm: ruler.distance(origin, point),
      bearingDegrees: ruler.bearing(origin, point),
    }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm);
  return minBy(edgeProximities, ({ distanceKm }) => distanceKm);
}
