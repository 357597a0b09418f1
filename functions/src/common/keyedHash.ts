import { createHmac } from 'node:crypto';

import { hashKey } from './parameters';

/** `purpose` makes the hashes of one `value` in different collections unlinkable. */
export function computeKeyedHash(purpose: string, value: string): string {
  return createHmac('sha256', hashKey.value()).update(`${purpose}:${value}`).digest('hex');
}
