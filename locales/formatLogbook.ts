import {
  DISPOSITIONS,
  MINUTE_MS,
  type CatchPin,
  type CatchTotals,
  type Content,
  type FishingLocation,
  type TripFields,
  type IsoInstant,
  type Position,
} from '@saltchuck/domain';
import { compact } from 'es-toolkit/array';

import { formatDate } from './formatDates';
import { formatLocationName, formatLocationNumber } from './formatNames';
import { i18n } from './i18n';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Joins the parts that are present, as "Guided · 2 kept". */
export function joinDetails(details: (string | false | undefined)[]): string {
  return compact(details).join(' · ');
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Keeps a subarea such as "14-13", or a season, on one line. */
export function preventBreaksAtDashes(text: string): string {
  return text.replace(/[-–]/g, `$&${WORD_JOINER}`);
}

/** Formats `totals` as "2 kept, 1 released", without a part that is 0. */
export function formatCatchTotals(totals: CatchTotals): string {
  const parts = DISPOSITIONS.filter((disposition) => totals[disposition] > 0).map((disposition) =>
    i18n.t(`logbook.totals.${disposition}`, { count: totals[disposition] }),
  );
  return parts.map(preventLineBreaks).join(', ') || i18n.t('logbook.totals.none');
}

/** Formats the time from `start` to `now` as "3 h 21 min". */
export function formatElapsedTime(start: IsoInstant, now: Date): string {
  const minuteCount = Math.max(0, Math.floor((now.getTime() - Date.parse(start)) / MINUTE_MS));
  const parts = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
  return i18n.t(`logbook.underWay.${parts.hours > 0 ? 'hoursAndMinutes' : 'minutes'}`, parts);
}

/** Formats a position as "49.229° N, 123.911° W". */
export function formatCoordinates({ lat, lon }: Position, fractionDigits = 3): string {
  return i18n.t('logbook.location.coordinates', {
    lat: Math.abs(lat).toFixed(fractionDigits),
    latHemisphere: lat < 0 ? 'S' : 'N',
    lon: Math.abs(lon).toFixed(fractionDigits),
    lonHemisphere: lon < 0 ? 'W' : 'E',
  });
}

/** Returns `undefined` for an empty pin. */
export function formatPin({ lat, lon }: CatchPin): string | undefined {
  return lat === undefined || lon === undefined ? undefined : formatCoordinates({ lat, lon });
}

/** Says which location's rules apply when `pin` and `trip` disagree; otherwise `undefined`. */
export function formatPinHint(pin: CatchPin, trip: FishingLocation): string | undefined {
  const { lat, areaId, subareaId } = pin;
  if (lat === undefined || trip.areaId === '') return undefined;
  if (areaId === undefined) return i18n.t('catchEditor.pin.outside');
  if (areaId === trip.areaId && (trip.subareaId ?? subareaId) === subareaId) return undefined;
  return i18n.t('catchEditor.pin.differsFromTrip', {
    pin: formatLocationNumber({ areaId, subareaId }),
    trip: formatLocationNumber(trip),
  });
}

/** Formats a trip as "Nanaimo, 17-12 · Aug 15, 2026". */
export function formatTripName(content: Content | undefined, trip: TripFields): string {
  return joinDetails([formatLocationName(content, trip), preventLineBreaks(formatDate(trip.date))]);
}
