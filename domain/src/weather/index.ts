export {
  cachedForecastSchema,
  isSameForecastLocation,
  measureDistanceKm,
  mergeForecast,
  SAME_LOCATION_RADIUS_KM,
  type CachedForecast,
  type ForecastLocation,
} from './cache';
export { getWarningStatus, isForecastStale, type WarningStatus } from './freshness';
export { findPeakKn, getOutlook, OUTLOOK_HOUR_COUNT, STRONG_WIND_KN, type Outlook } from './hours';
export { searchPlaces } from './placeSearch';
export {
  weatherSchema,
  type HourlyConditions,
  type MarineForecast,
  type MarineWarning,
  type Weather,
} from './schemas';
export { getSkyCondition } from './sky';
