import { useState } from 'react';

/** Returns the first `value` that was not `undefined`, and ignores later ones. */
export function useFirstDefined<Value extends object>(value: Value | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (!firstValue && value) setFirstValue(value);
  return firstValue;
}
