export * from './compass';
export * from './detection';
export * from './places';
export { measureProximity } from './polygons';
export * from './projection';
export * from './search';
