export * from './accounts';
export * from './emulatorAdmin';
export * from './writeAccount';
