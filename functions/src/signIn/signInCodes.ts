import { randomInt, timingSafeEqual } from 'node:crypto';

import {
  isoInstantSchema,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@saltchuck/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { signInCodes } from '../common/collections';
import { firestore } from '../common/firebase';
import { computeKeyedHash } from '../common/keyedHash';

const MAX_ATTEMPT_COUNT = 5;

const storedCodeSchema = z.object({
  codeHash: z.string(),
  attemptCount: z.int(),
  expiresAt: isoInstantSchema,
});

type RedemptionResult = 'accepted' | 'codeIncorrect' | 'codeExpired' | 'tooManyAttempts';

function getCodeReference(email: string): DocumentReference {
  return signInCodes.doc(computeKeyedHash('signInEmail', email));
}

function hashCode(email: string, code: string): string {
  return computeKeyedHash('signInCode', `${email}:${code}`);
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueSignInCode(email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await getCodeReference(email).set({
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS).toISOString(),
  });
  return code;
}

/** Returns a failure as a value, because throwing would roll back `attemptCount`. */
export function redeemSignInCode(email: string, code: string): Promise<RedemptionResult> {
  const reference = getCodeReference(email);
  return firestore.runTransaction(async (transaction) => {
    const storedCode = storedCodeSchema.optional().parse((await transaction.get(reference)).data());
    if (!storedCode || Date.parse(storedCode.expiresAt) <= Date.now()) return 'codeExpired';
    if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) return 'tooManyAttempts';

    if (timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(hashCode(email, code)))) {
      transaction.delete(reference);
      return 'accepted';
    }
    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(reference, { attemptCount });
    return attemptCount < MAX_ATTEMPT_COUNT ? 'codeIncorrect' : 'tooManyAttempts';
  });
}

export async function deleteSignInCode(email: string): Promise<void> {
  await getCodeReference(email).delete();
}
