import { OUTLOOK_HOUR_COUNT, type Position } from '@saltchuck/domain';

import {
  environmentCanadaUrl,
  openMeteoForecastUrl,
  openMeteoMarineUrl,
} from '../common/parameters';
import { fetchProvider } from './fetchProvider';
import { parseMarineAreas, type MarineAreaWeather } from './parseMarineAreas';
import { parseConditions, parseWaves, type Conditions } from './parseOpenMeteo';
import { findSynopsisUrl, parseSynopsis, type Synopsis } from './parseSynopsis';

const CURRENT_VARIABLES =
  'temperature_2m,weather_code,wind_speed_10m,wind_gusts_10m,wind_direction_10m';

/** About 165 km in each direction on this coast. */
const SEARCH_MARGIN_DEGREES = { lat: 1.5, lon: 2.5 };

function getOpenMeteoQuery({ lat, lon }: Position): Record<string, string | number> {
  return {
    latitude: lat,
    longitude: lon,
    // The first hour can end while the response is cached on the server or the phone.
    forecast_hours: OUTLOOK_HOUR_COUNT + 1,
    cell_selection: 'sea',
    timeformat: 'unixtime',
  };
}

function getCollectionUrl(name: string): string {
  return `${environmentCanadaUrl.value()}/collections/${name}/items`;
}

export async function fetchConditions(
  position: Position,
  signal: AbortSignal,
): Promise<Conditions> {
  const query = {
    ...getOpenMeteoQuery(position),
    current: CURRENT_VARIABLES,
    hourly: `${CURRENT_VARIABLES},precipitation`,
    wind_speed_unit: 'kn',
  };
  const response = await fetchProvider(openMeteoForecastUrl.value(), query, signal);
  return parseConditions(await response.json());
}

export async function fetchWaves(position: Position, signal: AbortSignal): Promise<Conditions> {
  const query = { ...getOpenMeteoQuery(position), current: 'wave_height', hourly: 'wave_height' };
  const response = await fetchProvider(openMeteoMarineUrl.value(), query, signal);
  return parseWaves(await response.json());
}

export async function fetchMarineArea(
  position: Position,
  signal: AbortSignal,
): Promise<MarineAreaWeather> {
  const bbox = [
    position.lon - SEARCH_MARGIN_DEGREES.lon,
    position.lat - SEARCH_MARGIN_DEGREES.lat,
    position.lon + SEARCH_MARGIN_DEGREES.lon,
    position.lat + SEARCH_MARGIN_DEGREES.lat,
  ].join(',');
  const query = { f: 'json', bbox, limit: 50 };
  const response = await fetchProvider(getCollectionUrl('marineweather-realtime'), query, signal);
  return parseMarineAreas(await response.json(), position);
}

export async function fetchSynopsis(signal: AbortSignal): Promise<Synopsis> {
  const query = { f: 'json', type: 'FQ', issuer_code: 'CWVR', sortby: '-datetime', limit: 100 };
  const listResponse = await fetchProvider(getCollectionUrl('bulletins-realtime'), query, signal);
  const bulletinResponse = await fetchProvider(
    findSynopsisUrl(await listResponse.json()),
    {},
    signal,
  );
  return parseSynopsis(await bulletinResponse.text());
}
