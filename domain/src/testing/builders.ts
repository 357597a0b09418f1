export * from './accountBuilders';
export * from './contentBuilders';
export * from './logbookBuilders';
export * from './weatherBuilders';
