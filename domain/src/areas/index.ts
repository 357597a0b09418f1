export * from './compass';
export * from './detection';
export * from './places';
export { doBoxesOverlap, getBoundingBox, measureProximity } from './polygons';
export * from './projection';
export * from './search';
