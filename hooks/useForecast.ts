import {
  getOutlook,
  getWarningStatus,
  isForecastStale,
  measureDistanceKm,
  SAME_LOCATION_RADIUS_KM,
  type CachedForecast,
  type Outlook,
  type PositionFix,
  type WarningStatus,
} from '@saltchuck/domain';

import { formatForecastLocation } from '@/locales/formatWeather';
import type { PositionResult } from '@/services/device/position';
import { selectForecast } from '@/store/forecastStore';
import type { RefreshStatus } from '@/store/storeContext';

import { useNow } from './useClock';
import { useOptionalContent } from './useContent';
import { useIsOffline } from './useIsOffline';
import { usePositionFix } from './usePosition';
import { useDeviceStore } from './useStores';

type Freshness = 'fresh' | 'refreshing' | 'offline' | 'outdated';

/** How the forecast's position relates to the device's. */
type ForecastOrigin =
  | { type: 'place' | 'currentPosition' | 'lastKnownPosition' }
  | { type: 'previousPosition'; distanceKm: number };

export interface ForecastView {
  forecast: CachedForecast;
  /** Derived from the forecast's own position, never from the device's. */
  locationName: string;
  origin: ForecastOrigin;
  freshness: Freshness;
  outlook: Outlook;
  warningStatus: WarningStatus;
}

function getOrigin(forecast: CachedForecast, fix: PositionFix | undefined): ForecastOrigin {
  if (forecast.placeName !== undefined) return { type: 'place' };
  if (!fix) return { type: 'lastKnownPosition' };
  const distanceKm = measureDistanceKm(fix, forecast);
  // The margin covers the rounding of the requested position.
  return distanceKm > SAME_LOCATION_RADIUS_KM + 1
    ? { type: 'previousPosition', distanceKm }
    : { type: 'currentPosition' };
}

function getFreshness(forecast: CachedForecast, status: RefreshStatus, now: Date): Freshness {
  if (status === 'refreshing') return 'refreshing';
  const hasEarlierConditions = forecast.conditionsFetchedAt !== forecast.fetchedAt;
  const isOutdated = status === 'failed' || hasEarlierConditions || isForecastStale(forecast, now);
  return isOutdated ? 'outdated' : 'fresh';
}

/** Returns `undefined` while the phone has no forecast for the selected location. */
export function useForecast(): ForecastView | undefined {
  const forecast = useDeviceStore('forecast', selectForecast);
  const refreshStatus = useDeviceStore('forecast', (state) => state.refreshStatus);
  const content = useOptionalContent();
  const fix = usePositionFix();
  const isOffline = useIsOffline();
  const now = useNow();
  if (!forecast) return undefined;

  const isReachable = !isOffline && refreshStatus !== 'failed';
  return {
    forecast,
    locationName: formatForecastLocation(content, forecast),
    origin: getOrigin(forecast, fix),
    freshness: isOffline ? 'offline' : getFreshness(forecast, refreshStatus, now),
    outlook: getOutlook(forecast, now),
    warningStatus: getWarningStatus(forecast, { now, isReachable }),
  };
}

type MissingForecastReason = 'loading' | 'failed' | Exclude<PositionResult['status'], 'located'>;

/** Explains why `useForecast` returns `undefined`. */
export function useMissingForecastReason(): MissingForecastReason {
  const hasPlace = useDeviceStore('forecast', (state) => state.place !== undefined);
  const hasFailed = useDeviceStore('forecast', (state) => state.refreshStatus === 'failed');
  const status = useDeviceStore('location', (state) => state.position.status);
  if (hasPlace || status === 'located') return hasFailed ? 'failed' : 'loading';
  return status === 'locating' ? 'loading' : status;
}
