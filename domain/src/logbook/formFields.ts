import { z } from 'zod';

import { parseDecimal } from '../common';

export const formLocationSchema = z.object({
  areaId: z.string(),
  subareaId: z.string().optional(),
});

/** An `areaId` is typed by the user while the phone has no content. */
export function isAreaIdValid(areaId: string | undefined): boolean {
  return /^[1-9]\d{0,2}$/.test(areaId ?? '');
}

/** Parses a numeric field with `schema`, to which blank `text` is `undefined`. */
export function parseNumberField<Value>(
  schema: z.ZodType<Value>,
  text: string,
): z.ZodSafeParseResult<Value> {
  return schema.safeParse(text.trim() === '' ? undefined : (parseDecimal(text) ?? NaN));
}

/** Adds an issue to each field whose entry in `isValidByField` is false. */
export function addFieldIssues(
  refinement: z.RefinementCtx,
  isValidByField: Record<string, boolean>,
): void {
  for (const [fieldName, isValid] of Object.entries(isValidByField)) {
    if (!isValid) refinement.addIssue({ code: 'custom', path: [fieldName] });
  }
}
