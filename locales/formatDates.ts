import {
  addDays,
  getFisheryDate,
  getFisheryTime,
  type ClockTime,
  type IsoDate,
  type IsoInstant,
  type Season,
} from '@saltchuck/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from './i18n';

const DATE_PATTERNS = {
  /** Aug 15, 2026 */
  full: 'MMM d, yyyy',
  /** Aug 15 */
  monthDay: 'MMM d',
  /** Sat, Aug 15 */
  shortWeekdayMonthDay: 'EEE, MMM d',
  /** Saturday, Aug 15 */
  weekdayMonthDay: 'EEEE, MMM d',
  /** August 2026 */
  monthYear: 'MMMM yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  day: 'd',
};

export function formatDate(date: IsoDate, pattern: keyof typeof DATE_PATTERNS = 'full'): string {
  return format(parseISO(date), DATE_PATTERNS[pattern]);
}

/** Formats a range as "Jun 1 – Nov 30, 2026", or as "Apr 1, 2026 until further notice". */
export function formatDateRange(start: IsoDate, end: IsoDate | undefined): string {
  if (end === undefined) return i18n.t('dates.openRange', { start: formatDate(start) });
  if (start === end) return formatDate(start);
  const isSameYear = start.slice(0, 4) === end.slice(0, 4);
  return i18n.t('dates.range', {
    start: formatDate(start, isSameYear ? 'monthDay' : 'full'),
    end: formatDate(end),
  });
}

/** Formats `HH:mm` as "6:12 a.m.". */
export function formatClockTime(time: ClockTime): string {
  return format(parseISO(`2000-01-01T${time}`), 'h:mm\u00a0aaaa');
}

/** Formats the time of `instant` in British Columbia, as "6:12 a.m.". */
export function formatTime(instant: IsoInstant): string {
  return formatClockTime(getFisheryTime(new Date(instant)));
}

/** Formats a date for use inside a sentence: "today", "yesterday", "Aug 6" or "Aug 6, 2025". */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  if (date === today) return i18n.t('dates.today');
  if (date === addDays(today, -1)) return i18n.t('dates.yesterday');
  if (date === addDays(today, 1)) return i18n.t('dates.tomorrow');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'full');
}

/** Formats `instant` for use inside a sentence: "today, 6:12 a.m.". */
export function formatInstant(instant: IsoInstant, today: IsoDate): string {
  const date = formatRelativeDate(getFisheryDate(new Date(instant)), today);
  return i18n.t('dates.dateAndTime', { date, time: formatTime(instant) });
}

export function formatSeason(season: Season): string {
  return season.replace('-', '–');
}
