export * from './dates';
export * from './geometry';
export * from './seasons';
export * from './text';
