export * from './catchRecord';
export * from './schemas';
export * from './stamps';
export * from './status';
