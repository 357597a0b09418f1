export * from './callables';
export * from './collections';
export * from './refusals';
