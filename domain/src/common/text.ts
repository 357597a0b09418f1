const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/**
 * Parses a non-negative number written with a decimal point or a decimal comma.
 * Returns `undefined` for any other `text`, and for `1,250`, which could be 1.25 or 1250.
 */
export function parseDecimal(text: string): number | undefined {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || THOUSANDS_COMMA_PATTERN.test(trimmedText)) {
    return undefined;
  }
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : undefined;
}

/** Removes letter case, diacritics, spaces and punctuation, so that `O’Neil` equals ` o'neil `. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{Ll}\p{Lo}\p{Nd}]/gu, '');
}

/** Removes the spaces and hyphens that people type in a licence or certificate number. */
export function normalizeIdentifier(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}
