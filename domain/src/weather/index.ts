export * from './cache';
export * from './freshness';
export { findPeakKn, getOutlook, OUTLOOK_HOUR_COUNT, STRONG_WIND_KN, type Outlook } from './hours';
export * from './placeSearch';
export * from './schemas';
export * from './sky';
