export * from './catchReport';
export * from './chartLayout';
export * from './filterOptions';
