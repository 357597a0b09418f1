import { doBoxesOverlap, getBoundingBox, type Area, type PolygonGeometry } from '@saltchuck/domain';
import { booleanIntersects } from '@turf/boolean-intersects';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { intersect } from '@turf/intersect';

import type { AreaSelection } from './areasCell';
import { listRings } from './geoJson';

function hasVertexInside(polygon: PolygonGeometry, container: PolygonGeometry): boolean {
  return listRings(polygon).some((ring) =>
    ring.some((position) => booleanPointInPolygon(position, container, { ignoreBoundary: true })),
  );
}

/** A shared boundary is not an overlap. Clipping is slow, so it decides only the remaining cases. */
function hasInteriorOverlap(first: PolygonGeometry, second: PolygonGeometry): boolean {
  if (!doBoxesOverlap(getBoundingBox(first), getBoundingBox(second))) return false;
  if (hasVertexInside(first, second)) return true;
  if (!booleanIntersects(first, second)) return false;
  const features = [first, second].map((geometry) => ({
    type: 'Feature' as const,
    properties: null,
    geometry,
  }));
  return intersect({ type: 'FeatureCollection', features }) !== null;
}

/** Returns the areas and subareas that `polygon` overlaps. */
export function locatePolygon(polygon: PolygonGeometry, areas: Area[]): AreaSelection[] {
  const isOverlapped = (region: { polygon: PolygonGeometry }): boolean =>
    hasInteriorOverlap(polygon, region.polygon);

  return areas.flatMap((area): AreaSelection[] => {
    if (area.subareas.length === 0) return isOverlapped(area) ? [{ areaId: area.id }] : [];
    const subareaIds = area.subareas.filter(isOverlapped).map((subarea) => subarea.id);
    return subareaIds.length > 0 ? [{ areaId: area.id, subareaIds }] : [];
  });
}
