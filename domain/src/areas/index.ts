export * from './compass';
export * from './detection';
export * from './places';
export * from './projection';
export * from './search';
