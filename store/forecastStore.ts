import {
  cachedForecastSchema,
  isSameForecastLocation,
  mergeForecast,
  MINUTE_MS,
  placeSchema,
  type CachedForecast,
  type ForecastLocation,
  type Place,
} from '@saltchuck/domain';
import { once } from 'es-toolkit/function';
import { round } from 'es-toolkit/math';
import { createStore, type StoreApi } from 'zustand';

import type { ClockState } from './clockStore';
import type { LocationState, PositionState } from './locationStore';
import type { RefreshStatus, StoreContext } from './storeContext';

const FORECASTS_KEY = 'weather/forecasts';
const PLACE_KEY = 'weather/place';
const MAX_FORECAST_COUNT = 6;
const REFETCH_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_INTERVAL_MS = 3 * MINUTE_MS;

/** About 1 km, so that an exact fishing spot is not sent to the server. */
const POSITION_DECIMAL_COUNT = 2;

export interface ForecastState {
  /** Absent while the forecast follows the device's position. */
  place?: Place;
  /** One per location, most recently fetched first. */
  forecasts: CachedForecast[];
  refreshStatus: RefreshStatus;
  load: () => Promise<void>;
  refresh: () => Promise<void>;
  /** Applies at once, and rejects when the choice cannot be stored. */
  selectPlace: (place: Place | undefined) => Promise<void>;
}

interface ForecastRequest {
  location: ForecastLocation;
  startedAtMs: number;
}

export function selectForecast({ forecasts, place }: ForecastState): CachedForecast | undefined {
  return forecasts.find(({ placeName }) => placeName === place?.name);
}

/** With no chosen place and no fix, returns the last position that has a forecast. */
function getLocation(state: ForecastState, position: PositionState): ForecastLocation | undefined {
  const { place } = state;
  if (place) return { lat: place.lat, lon: place.lon, placeName: place.name };
  const origin = position.status === 'located' ? position.fix : selectForecast(state);
  return (
    origin && {
      lat: round(origin.lat, POSITION_DECIMAL_COUNT),
      lon: round(origin.lon, POSITION_DECIMAL_COUNT),
    }
  );
}

export function createForecastStore(
  { services, storage, signal }: StoreContext,
  clockStore: StoreApi<ClockState>,
  locationStore: StoreApi<LocationState>,
): StoreApi<ForecastState> {
  let latestRequest: ForecastRequest | undefined;
  let pendingFetch: Promise<void> | undefined;

  return createStore<ForecastState>((set, get) => {
    async function fetchForecast(request: ForecastRequest): Promise<void> {
      const { lat, lon, placeName } = request.location;
      set({ refreshStatus: 'refreshing' });
      try {
        const weather = await services.backend.callFunction('getWeather', { lat, lon });
        if (request !== latestRequest) return;
        const forecasts = [
          mergeForecast(selectForecast(get()), { ...weather, placeName }),
          ...get().forecasts.filter((forecast) => forecast.placeName !== placeName),
        ].slice(0, MAX_FORECAST_COUNT);
        set({ forecasts, refreshStatus: 'idle' });
        await storage.writeValue(FORECASTS_KEY, forecasts);
      } catch {
        if (request === latestRequest) set({ refreshStatus: 'failed' });
      }
    }

    /** Sends a request, unless the latest is for the same location and satisfies `canReuse`. */
    async function requestForecast(canReuse: (request: ForecastRequest) => boolean): Promise<void> {
      const location = getLocation(get(), locationStore.getState().position);
      if (!location || signal.aborted) return;
      const isReused =
        latestRequest &&
        isSameForecastLocation(latestRequest.location, location) &&
        canReuse(latestRequest);
      if (!isReused) {
        latestRequest = { location, startedAtMs: Date.now() };
        pendingFetch = fetchForecast(latestRequest);
      }
      await pendingFetch;
    }

    function refreshIfDue(): void {
      const intervalMs = get().refreshStatus === 'failed' ? RETRY_INTERVAL_MS : REFETCH_INTERVAL_MS;
      void requestForecast(({ startedAtMs }) => Date.now() - startedAtMs < intervalMs);
    }

    // Deferred to the first refresh, because nothing may be stored directly after an erasure.
    const subscribeToTriggers = once(() => {
      clockStore.subscribe(refreshIfDue);
      locationStore.subscribe(refreshIfDue);
    });

    return {
      forecasts: [],
      refreshStatus: 'idle',

      async load() {
        const [place, forecasts = []] = await Promise.all([
          storage.readValue(PLACE_KEY, placeSchema),
          storage.readValue(FORECASTS_KEY, cachedForecastSchema.array()),
        ]);
        set({ place, forecasts });
      },

      refresh() {
        subscribeToTriggers();
        return requestForecast(() => get().refreshStatus === 'refreshing');
      },

      async selectPlace(place) {
        latestRequest = undefined;
        set({ place, refreshStatus: 'idle' });
        void get().refresh();
        await (place ? storage.writeValue(PLACE_KEY, place) : storage.removeValues([PLACE_KEY]));
      },
    };
  });
}
