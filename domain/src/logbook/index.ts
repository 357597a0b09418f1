export * from './catches';
export * from './research';
export * from './schemas';
export * from './trips';
