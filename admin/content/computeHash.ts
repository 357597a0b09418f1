import { createHash } from 'node:crypto';

/** Returns the first 16 hexadecimal digits of the SHA-256 of `data`. */
export function computeHash(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 16);
}
