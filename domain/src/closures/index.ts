export * from './coverage';
export * from './lookup';
export * from './nearby';
export * from './speciesSets';
