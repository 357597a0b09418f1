import { HOUR_MS, isoInstantSchema } from '@saltchuck/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { rateLimits } from './collections';
import { firestore } from './firebase';
import { computeKeyedHash } from './keyedHash';
import { createRefusal } from './refusals';

type RateLimitScope = 'signInByEmail' | 'signInByIp' | 'lookupByUser' | 'weatherByIp';

const windowSchema = z.object({ requestCount: z.int(), expiresAt: isoInstantSchema });

function getWindowReference(scope: RateLimitScope, subject: string): DocumentReference {
  return rateLimits.doc(computeKeyedHash(scope, subject));
}

/** Counts a request in the one-hour window of `subject`, and refuses it above `hourlyLimit`. */
export function enforceRateLimit(
  scope: RateLimitScope,
  subject: string,
  hourlyLimit: number,
): Promise<void> {
  const reference = getWindowReference(scope, subject);
  return firestore.runTransaction(async (transaction) => {
    const window = windowSchema.optional().parse((await transaction.get(reference)).data());
    const remainingMs = window ? Date.parse(window.expiresAt) - Date.now() : 0;
    if (!window || remainingMs <= 0) {
      const expiresAt = new Date(Date.now() + HOUR_MS).toISOString();
      transaction.set(reference, { requestCount: 1, expiresAt });
    } else if (window.requestCount < hourlyLimit) {
      transaction.update(reference, { requestCount: window.requestCount + 1 });
    } else {
      throw createRefusal('rateLimited', `${scope} allows ${hourlyLimit} requests per hour`, {
        retryAfterSeconds: Math.ceil(remainingMs / 1000),
      });
    }
  });
}

export async function resetRateLimit(scope: RateLimitScope, subject: string): Promise<void> {
  await getWindowReference(scope, subject).delete();
}
