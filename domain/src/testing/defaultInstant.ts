/** 9:00 a.m. on 2026-08-15 in British Columbia. */
export const DEFAULT_INSTANT = '2026-08-15T16:00:00.000Z';
