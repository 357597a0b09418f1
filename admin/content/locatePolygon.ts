import type { Area, PolygonGeometry } from '@saltchuck/domain';
import { bbox } from '@turf/bbox';
import { booleanIntersects } from '@turf/boolean-intersects';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { intersect } from '@turf/intersect';
import { memoize } from 'es-toolkit/function';
import type { BBox } from 'geojson';

import type { AreaSelection } from './areasCell';
import { listRings } from './geoJson';

function hasBoxOverlap(first: BBox, second: BBox): boolean {
  return (
    first[0] < second[2] && second[0] < first[2] && first[1] < second[3] && second[1] < first[3]
  );
}

function hasVertexInside(polygon: PolygonGeometry, container: PolygonGeometry): boolean {
  return listRings(polygon).some((ring) =>
    ring.some((position) => booleanPointInPolygon(position, container, { ignoreBoundary: true })),
  );
}

/** A shared boundary is not an overlap. Clipping is slow, so it decides only the remaining cases. */
function hasInteriorOverlap(first: PolygonGeometry, second: PolygonGeometry): boolean {
  if (hasVertexInside(first, second)) return true;
  if (!booleanIntersects(first, second)) return false;
  const features = [first, second].map((geometry) => ({
    type: 'Feature' as const,
    properties: null,
    geometry,
  }));
  return intersect({ type: 'FeatureCollection', features }) !== null;
}

export type PolygonLocator = (polygon: PolygonGeometry) => AreaSelection[];

/** Returns a function that lists the areas and subareas that a polygon overlaps. */
export function createPolygonLocator(areas: Area[]): PolygonLocator {
  const getBox = memoize((polygon: PolygonGeometry) => bbox(polygon));

  return (polygon) => {
    const isOverlapped = (region: { polygon: PolygonGeometry }): boolean =>
      hasBoxOverlap(getBox(polygon), getBox(region.polygon)) &&
      hasInteriorOverlap(polygon, region.polygon);

    return areas.flatMap((area): AreaSelection[] => {
      if (area.subareas.length === 0) return isOverlapped(area) ? [{ areaId: area.id }] : [];
      const subareaIds = area.subareas.filter(isOverlapped).map((subarea) => subarea.id);
      return subareaIds.length > 0 ? [{ areaId: area.id, subareaIds }] : [];
    });
  };
}
