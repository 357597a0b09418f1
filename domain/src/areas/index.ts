export { getCompassDirection, type CompassDirection } from './compass';
export { detectArea, locateFix, type AreaDetection } from './detection';
export { findNearestPlace } from './places';
export {
  doBoxesOverlap,
  getBoundingBox,
  getMedianVertex,
  getRings,
  measureProximity,
} from './polygons';
export {
  getMapAspectRatio,
  getMapWidthKm,
  isWithinBounds,
  projectPosition,
  unprojectPoint,
} from './projection';
export { searchAreas, type AreaSearchResult } from './search';
export { groupConsecutiveSubareas } from './subareaRanges';
