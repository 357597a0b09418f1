import {
  findNearestPlace,
  getCompassDirection,
  getFisheryDate,
  getFisheryTime,
  type Content,
  type ForecastLocation,
  type IsoDate,
  type IsoInstant,
} from '@saltchuck/domain';

import { formatDate, formatInstant, formatTime } from './formatDates';
import { formatCoordinates } from './formatLogbook';
import { i18n } from './i18n';

const MAX_ADJACENT_PLACE_DISTANCE_KM = 20;
const MAX_REFERENCE_PLACE_DISTANCE_KM = 150;

/** Formats a missing `value` as a dash. */
export function formatWholeNumber(value: number | undefined): string {
  return value === undefined ? i18n.t('common.missingValue') : String(Math.round(value));
}

/** Formats a missing `value` as a dash. */
export function formatTenths(value: number | undefined): string {
  return value === undefined ? i18n.t('common.missingValue') : value.toFixed(1);
}

/** Formats a whole hour as "10 a.m." or "Noon". */
export function formatHour(time: IsoInstant): string {
  const isNoon = getFisheryTime(new Date(time)) === '12:00';
  return isNoon ? i18n.t('weather.hourly.noon') : formatTime(time).replace(':00', '');
}

/** Formats `instant` as "9:30 a.m.", with its date when that is not `today`. */
export function formatFetchTime(instant: IsoInstant, today: IsoDate): string {
  const isToday = getFisheryDate(new Date(instant)) === today;
  return isToday ? formatTime(instant) : formatInstant(instant, today);
}

/** Formats `location` as "Tofino", "Off Nanaimo", "45 km from Tofino" or its coordinates. */
export function formatForecastLocation(
  content: Content | undefined,
  location: ForecastLocation,
): string {
  if (location.placeName !== undefined) return location.placeName;
  const nearest = content && findNearestPlace(content, location);
  if (!nearest || nearest.distanceKm > MAX_REFERENCE_PLACE_DISTANCE_KM) {
    return formatCoordinates(location, 2);
  }
  const place = nearest.place.name;
  return nearest.distanceKm <= MAX_ADJACENT_PLACE_DISTANCE_KM
    ? i18n.t('weather.location.adjacent', { place })
    : i18n.t('weather.location.distant', { place, distanceKm: Math.round(nearest.distanceKm) });
}

/** Formats a direction as "Wind from Northwest", or as "Wind" when `fromDegrees` is missing. */
export function formatWindLabel(fromDegrees: number | undefined): string {
  if (fromDegrees === undefined) return i18n.t('weather.wind');
  const direction = i18n.t(`names.directions.${getCompassDirection(fromDegrees)}`);
  return i18n.t('weather.present.windFrom', { direction });
}

/** Formats `date` as "Today" or as its weekday. */
export function formatDayName(
  date: IsoDate,
  today: IsoDate,
  pattern: 'weekday' | 'shortWeekday',
): string {
  return date === today ? i18n.t('weather.hourly.today') : formatDate(date, pattern);
}
