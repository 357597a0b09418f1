import type { PolygonGeometry, Position, PositionFix } from '../common';
import { memoizeByIdentity } from '../common/memoize';
import type { Content } from '../content';
import type { FishingLocation } from '../logbook';
import {
  containsPosition,
  doBoxesOverlap,
  getBoundingBox,
  getSearchBox,
  measureProximity,
} from './polygons';

/** The error of the simplified boundaries. */
const BOUNDARY_TOLERANCE_M = 100;

export type AreaDetection =
  | { type: 'outside' }
  | { type: 'certain'; location: FishingLocation }
  | {
      type: 'uncertain';
      location: FishingLocation;
      /** At least one, nearest first. */
      alternatives: FishingLocation[];
      cause: 'coarseFix' | 'nearBoundary';
    };

/** A subarea, or an area that has no subareas. */
interface LocationPolygon {
  location: FishingLocation;
  polygon: PolygonGeometry;
}

const getLocationPolygons = memoizeByIdentity((content: Content) =>
  content.areas.flatMap(({ id: areaId, polygon, subareas }): LocationPolygon[] => {
    if (subareas.length === 0) return [{ location: { areaId }, polygon }];
    return subareas.map((subarea) => ({
      location: { areaId, subareaId: subarea.id },
      polygon: subarea.polygon,
    }));
  }),
);

/** Returns the locations within `radiusM` of `position`, nearest first. */
function findLocationsWithin(
  content: Content,
  position: Position,
  radiusM: number,
): FishingLocation[] {
  const radiusKm = radiusM / 1000;
  const searchBox = getSearchBox(position, radiusKm);
  return getLocationPolygons(content)
    .filter(({ polygon }) => doBoxesOverlap(getBoundingBox(polygon), searchBox))
    .flatMap(({ location, polygon }) => {
      const proximity = measureProximity([polygon], position, radiusKm);
      return proximity ? [{ location, distanceKm: proximity.distanceKm }] : [];
    })
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ location }) => location);
}

/**
 * Area and subarea polygons are simplified separately, so their edges differ. The subarea decides
 * where they disagree, and a position in an area but in no subarea takes the nearest subarea.
 */
export function detectArea(content: Content, position: Position): FishingLocation | undefined {
  const match = getLocationPolygons(content).find(({ polygon }) =>
    containsPosition(polygon, position),
  );
  if (match) return match.location;

  const area = content.areas.find(({ polygon }) => containsPosition(polygon, position));
  if (!area) return undefined;
  const nearbyLocations = findLocationsWithin(content, position, BOUNDARY_TOLERANCE_M);
  return nearbyLocations.find(({ areaId }) => areaId === area.id) ?? { areaId: area.id };
}

/** Detects the location of `fix`, and any other that its accuracy or the boundary error allows. */
export function locateFix(content: Content, fix: PositionFix): AreaDetection {
  const location = detectArea(content, fix);
  if (!location) return { type: 'outside' };

  const radiusM = Math.max(fix.accuracyM, BOUNDARY_TOLERANCE_M);
  const alternatives = findLocationsWithin(content, fix, radiusM).filter(
    ({ areaId, subareaId }) => areaId !== location.areaId || subareaId !== location.subareaId,
  );
  if (alternatives.length === 0) return { type: 'certain', location };
  const cause = fix.accuracyM > BOUNDARY_TOLERANCE_M ? 'coarseFix' : 'nearBoundary';
  return { type: 'uncertain', location, alternatives, cause };
}
