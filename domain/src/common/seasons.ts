import { z } from 'zod';

import type { IsoDate } from './dates';

/** A licence year from April 1 to March 31, such as `2026-27`. */
export type Season = string;

export const seasonSchema = z.string().regex(/^\d{4}-\d{2}$/);

export function getSeason(date: IsoDate): Season {
  const year = Number(date.slice(0, 4));
  const startYear = date.slice(5) >= '04-01' ? year : year - 1;
  return `${startYear}-${String(startYear + 1).slice(2)}`;
}

/** Returns the first and last date of `season`, both inclusive. */
export function getSeasonRange(season: Season): { start: IsoDate; end: IsoDate } {
  const startYear = Number(season.slice(0, 4));
  return { start: `${startYear}-04-01`, end: `${startYear + 1}-03-31` };
}
