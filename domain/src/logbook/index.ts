export * from './catchDraft';
export * from './catches';
export * from './catchForm';
export {
  getCertainLocation,
  isFixPrecise,
  recordFix,
  type CatchPin,
  type RecordedFix,
} from './catchPin';
export * from './research';
export * from './schemas';
export * from './seasonSummary';
export * from './tripForm';
export * from './trips';
