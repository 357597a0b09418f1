import { HOUR_MS, type IsoInstant } from '../common';
import type { HourlyConditions, Weather } from './schemas';

/** The lower bound of Environment Canada's strong wind warning. */
export const STRONG_WIND_KN = 20;

export const OUTLOOK_HOUR_COUNT = 48;

export type Outlook =
  | {
      type: 'available';
      /** The first of `hours`; absent when no value is for the present hour. */
      present?: HourlyConditions;
      hours: HourlyConditions[];
    }
  | { type: 'expired' | 'unavailable' };

/** Returns 0 for the clock hour that contains `now`, and a negative number for a past hour. */
function getHourOffset(time: IsoInstant, now: Date): number {
  return Math.floor(Date.parse(time) / HOUR_MS) - Math.floor(now.getTime() / HOUR_MS);
}

export function listRemainingHours(hours: HourlyConditions[], now: Date): HourlyConditions[] {
  return hours.filter(({ time }) => getHourOffset(time, now) >= 0);
}

/** Drops past hours. `current` overrides the present hour's forecast only during its own hour. */
export function getOutlook({ current, hourly }: Weather, now: Date): Outlook {
  const hours = listRemainingHours(hourly, now).slice(0, OUTLOOK_HOUR_COUNT);
  const [firstHour, ...laterHours] = hours;
  if (!firstHour) return { type: hourly.length > 0 ? 'expired' : 'unavailable' };
  if (getHourOffset(firstHour.time, now) > 0) return { type: 'available', hours };

  const isCurrentValid = current && getHourOffset(current.time, now) === 0;
  const present = isCurrentValid ? { ...firstHour, ...current, time: firstHour.time } : firstHour;
  return { type: 'available', present, hours: [present, ...laterHours] };
}

/** Returns `undefined` when no hour has a value for `field`. */
export function findPeakKn(
  hours: HourlyConditions[],
  field: 'windKn' | 'gustKn',
): number | undefined {
  const values = hours.flatMap((hour) => hour[field] ?? []);
  return values.length > 0 ? Math.max(...values) : undefined;
}
