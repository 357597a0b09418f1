export * from './lookup';
export * from './schemas';
export * from './sections';
