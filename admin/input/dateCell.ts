import type { IsoDate } from '@saltchuck/domain';
import { formatISO } from 'date-fns/formatISO';
import { parse } from 'date-fns/parse';
import { uniq } from 'es-toolkit/array';
import { z } from 'zod';

import { rejectValue, requiredTextCell } from './cells';

const DATE_FORMATS = [
  ...['M', 'MMMM'].flatMap((month) => [
    `yyyy ${month} d`,
    `d ${month} yyyy`,
    `d ${month} yy`,
    `${month} d yyyy`,
    `${month} d yy`,
  ]),
  'yy M d',
];
/** Makes a two-digit year 2000 to 2099. */
const REFERENCE_DATE = new Date(2050, 0);
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

const SERIAL_NUMBER_PATTERN = /^\d{5}$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
/** Spreadsheets append midnight to a date, and DFO writes 23:59 after a last day. */
const DAY_BOUNDARY_PATTERN = /[t\s](0?0:00(:00(\.0+)?)?z?|12:00(:00)?\sam|23:59(:59)?)$/;

/** Returns every date that `text` can denote. */
function listDateInterpretations(text: string): IsoDate[] {
  const normalizedText = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(DAY_BOUNDARY_PATTERN, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/g, '')
    .replace(/[\s,./\p{Pd}]+/gu, ' ')
    .trim();
  const dates = DATE_FORMATS.map((format) => parse(normalizedText, format, REFERENCE_DATE))
    .filter((date) => date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR)
    .map((date) => formatISO(date, { representation: 'date' }));
  return uniq(dates);
}

export const dateCell = requiredTextCell.transform((text, context): IsoDate => {
  if (z.regexes.date.test(text)) return text;
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    return rejectValue(
      context,
      'A spreadsheet saved this date as a serial number. Format the column as YYYY-MM-DD.',
    );
  }
  const dates = listDateInterpretations(text);
  if (dates.length > 1) {
    return rejectValue(
      context,
      `Date is ambiguous: ${dates.join(' or ')}. Write it as YYYY-MM-DD.`,
    );
  }
  return dates[0] ?? rejectValue(context, 'Expected a calendar date. Write it as YYYY-MM-DD.');
});
