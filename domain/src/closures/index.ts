export {
  getClosureCoverage,
  getClosurePolygons,
  getCombinedCoverage,
  isClosureActive,
} from './coverage';
export {
  findClosures,
  getClosureLocation,
  type LocationClosures,
  type LocationQuery,
} from './lookup';
export {
  findNearbyClosures,
  measureClosureDistances,
  NEARBY_CLOSURE_RADIUS_KM,
  type NearbyClosure,
} from './nearby';
export { collapseSpecies } from './speciesSets';
