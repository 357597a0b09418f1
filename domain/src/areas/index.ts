export * from './compass';
export * from './detection';
export * from './places';
export {
  doBoxesOverlap,
  getBoundingBox,
  getMedianVertex,
  getRings,
  measureProximity,
} from './polygons';
export * from './projection';
export * from './search';
export * from './subareaRanges';
