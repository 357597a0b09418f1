import { sortBy, uniqBy } from 'es-toolkit/array';

import { getCompassDirection, type CompassDirection } from '../areas';
import { measureProximity } from '../areas/polygons';
import type { IsoDate, Position } from '../common';
import type { Closure, Content } from '../content';
import { getClosurePolygons, isClosureActive } from './coverage';

export const NEARBY_CLOSURE_RADIUS_KM = 10;

export interface NearbyClosure {
  closure: Closure;
  isInside: boolean;
  /** The distance to the nearest edge; 0 when `isInside`. */
  distanceKm: number;
  /** From the position to the nearest edge; absent when `isInside`. */
  direction?: CompassDirection;
}

/** Measures from `position` to each of `closures` within `radiusKm`: nearest first, one per id. */
export function measureClosureDistances(
  content: Content,
  closures: Closure[],
  position: Position,
  radiusKm = Infinity,
): NearbyClosure[] {
  const nearbyClosures = closures.flatMap((closure): NearbyClosure[] => {
    const proximity = measureProximity(getClosurePolygons(content, closure), position, radiusKm);
    if (!proximity) return [];
    const { isInside, distanceKm, bearingDegrees } = proximity;
    const direction = isInside ? undefined : getCompassDirection(bearingDegrees);
    return [{ closure, isInside, distanceKm, direction }];
  });
  // At equal distance, a fishing closure precedes a contamination area.
  const sortedClosures = sortBy(nearbyClosures, ['distanceKm', ({ closure }) => closure.type]);
  return uniqBy(sortedClosures, ({ closure }) => closure.id);
}

/** Returns the active closures and contamination areas of any area within 10 km, nearest first. */
export function findNearbyClosures(
  content: Content,
  position: Position,
  date: IsoDate,
): NearbyClosure[] {
  const activeClosures = content.closures.filter((closure) => isClosureActive(closure, date));
  return measureClosureDistances(content, activeClosures, position, NEARBY_CLOSURE_RADIUS_KM);
}
