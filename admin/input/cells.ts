import { normalizeName, parseDecimal } from '@saltchuck/domain';
import { z } from 'zod';

export type CellSchema<Value> = z.ZodType<Value, string>;

/** Records `message` against the value under transformation. */
export function rejectValue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export const requiredTextCell = z.string().min(1, 'A value is required.');

export const numberCell = z
  .string()
  .transform(
    (text, context) =>
      parseDecimal(text) ??
      rejectValue(
        context,
        'Expected a non-negative number with no unit, exponent or thousands separator.',
      ),
  );

export const integerCell = numberCell.pipe(z.int('Expected an integer.'));

export function createOptionalCell<Value>(
  schema: CellSchema<Value>,
): CellSchema<Value | undefined> {
  return z
    .string()
    .transform((text) => (text === '' ? undefined : text))
    .pipe(schema.optional());
}

/** Ignores letter case, spaces and punctuation, so that `Non Retention` is `nonRetention`. */
export function createEnumCell<Option extends string>(
  options: readonly Option[],
): CellSchema<Option> {
  const optionByName = new Map(options.map((option) => [normalizeName(option), option]));
  return z
    .string()
    .transform(
      (text, context) =>
        optionByName.get(normalizeName(text)) ??
        rejectValue(context, `Expected one of ${options.join(', ')}.`),
    );
}

/** The lower-case items of a list such as `A, B and C`. */
export const listCell = z
  .string()
  .transform((text) =>
    text
      .toLowerCase()
      .split(/[,;&|\n]|\band\b/)
      .map((item) => item.trim().replace(/\s+/g, ' '))
      .filter((item) => item !== ''),
  )
  .pipe(z.array(z.string()).min(1, 'A value is required.'));
