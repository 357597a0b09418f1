import { uniq } from 'es-toolkit/array';

import { normalizeIdentifier } from '../common';
import { documentNumberSchema } from '../licence';
import { MAX_ANGLER_COUNT } from '../logbook';

/** The "2." of a numbered list. Between digit groups it could be the end of a number instead. */
const LIST_INDEX_PATTERN = /(^\s*|\d{6} +)\(?\d{1,2}[.)](?= |\t)/gm;
const SEPARATOR_PATTERN = /[,;|&*•◦▪‣·\t\r\n\u2028]|\band\b/i;
/** Quotation marks, number signs, a final period and invisible formatting characters. */
const IGNORED_PATTERN = /["“”'‘’#\u200B-\u200F\u202A-\u202E]|\.\s*$/g;

// The number format is not public, so spaces are interpreted by the length of what they separate.
const MAX_DIGIT_GROUP_LENGTH = 5;
const MAX_GROUPED_NUMBER_LENGTH = 12;

interface LicenceListError {
  status: 'invalid';
  reason: 'notANumber' | 'invalidLength' | 'ambiguousSpacing' | 'tooManyNumbers';
  /** The part of the text that caused the error. */
  entry: string;
}

export type LicenceListResult =
  { status: 'valid'; newNumbers: string[]; duplicateCount: number } | LicenceListError;

/** Parses text without a separator: one number, or several with only spaces between them. */
function parseEntry(entry: string): string[] | LicenceListError {
  const words = entry.split(/\s+/).filter((word) => normalizeIdentifier(word) !== '');
  const invalidWord = words.find((word) => !/^[A-Z]*\d[A-Z\d]*$/.test(normalizeIdentifier(word)));
  if (invalidWord) return { status: 'invalid', reason: 'notANumber', entry: invalidWord };

  const groups = words.filter((word) => normalizeIdentifier(word).length <= MAX_DIGIT_GROUP_LENGTH);
  const spellings = groups.length > 0 ? [entry] : words;
  const hasMixedWords = groups.length > 0 && groups.length < words.length;
  const hasOverlongGrouping = spellings.some(
    (spelling) =>
      /\w\W+\w/.test(spelling) && normalizeIdentifier(spelling).length > MAX_GROUPED_NUMBER_LENGTH,
  );
  if (hasMixedWords || hasOverlongGrouping)
    return { status: 'invalid', reason: 'ambiguousSpacing', entry };

  const { data: numbers } = documentNumberSchema.array().safeParse(spellings);
  return numbers ?? { status: 'invalid', reason: 'invalidLength', entry };
}

/** Parses typed or pasted licence numbers. One invalid entry makes the whole `text` invalid. */
export function parseClientLicences(
  text: string,
  existingNumbers: readonly string[],
): LicenceListResult {
  const numbers: string[] = [];
  for (const entry of text.replace(LIST_INDEX_PATTERN, '$1,').split(SEPARATOR_PATTERN)) {
    const result = parseEntry(entry.replace(IGNORED_PATTERN, '').trim());
    if (!Array.isArray(result)) return result;
    numbers.push(...result);
  }

  const newNumbers = uniq(numbers).filter((number) => !existingNumbers.includes(number));
  const excessNumber = newNumbers[MAX_ANGLER_COUNT - existingNumbers.length];
  if (excessNumber) return { status: 'invalid', reason: 'tooManyNumbers', entry: excessNumber };
  return { status: 'valid', newNumbers, duplicateCount: numbers.length - newNumbers.length };
}
