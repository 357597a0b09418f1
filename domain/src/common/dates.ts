import { z } from 'zod';

/** A calendar date in British Columbia, as `YYYY-MM-DD`. */
export type IsoDate = string;
/** A UTC instant, as returned by `Date.toISOString`. */
export type IsoInstant = string;
/** A wall-clock time in British Columbia, as `HH:mm`. */
export type ClockTime = string;

export const isoDateSchema = z.iso.date();
export const isoInstantSchema = z.iso.datetime();

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const PERMANENT_DAYLIGHT_TIME_START_MS = Date.parse('2026-03-08T10:00:00Z');
const DAYLIGHT_OFFSET_MS = -7 * HOUR_MS;
const STANDARD_OFFSET_MS = -8 * HOUR_MS;

function getSundayOnOrAfter(epochMs: number): number {
  return epochMs + ((7 - new Date(epochMs).getUTCDay()) % 7) * DAY_MS;
}

/**
 * Returns British Columbia's UTC offset: UTC-7 since 2026-03-08, and America/Vancouver's rule of
 * 2007 before that. `Intl` is not used, because many phones have older time zone data.
 */
function getUtcOffsetMs(epochMs: number): number {
  if (epochMs >= PERMANENT_DAYLIGHT_TIME_START_MS) return DAYLIGHT_OFFSET_MS;
  const year = new Date(epochMs).getUTCFullYear();
  const daylightStartMs = getSundayOnOrAfter(Date.UTC(year, 2, 8, 10));
  const daylightEndMs = getSundayOnOrAfter(Date.UTC(year, 10, 1, 9));
  const isDaylightTime = daylightStartMs <= epochMs && epochMs < daylightEndMs;
  return isDaylightTime ? DAYLIGHT_OFFSET_MS : STANDARD_OFFSET_MS;
}

function formatWallClock(instant: Date): string {
  return new Date(instant.getTime() + getUtcOffsetMs(instant.getTime())).toISOString();
}

/** Returns the calendar date in British Columbia at `instant`, wherever the phone is. */
export function getFisheryDate(instant: Date): IsoDate {
  return formatWallClock(instant).slice(0, 10);
}

/** Returns the wall-clock time in British Columbia at `instant`. */
export function getFisheryTime(instant: Date): ClockTime {
  return formatWallClock(instant).slice(11, 16);
}

/** Returns the instant at which British Columbia's clocks show `time` on `date`. */
export function getFisheryInstant(date: IsoDate, time: ClockTime = '00:00'): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const daylightInstantMs = wallClockMs - DAYLIGHT_OFFSET_MS;
  return new Date(wallClockMs - getUtcOffsetMs(daylightInstantMs));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
