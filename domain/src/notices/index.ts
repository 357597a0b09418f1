export * from './evaluateCatch';
export * from './origin';
export * from './types';
