import { createHmac } from 'node:crypto';

import { adminFirestore } from '../../dev/seed';
import { FUNCTION_SECRETS } from '../../dev/stack/functionParameters';

function computeHash(text: string) {
  return createHmac('sha256', FUNCTION_SECRETS.HASH_KEY).update(text).digest('hex');
}

export function getSignInCodeReference(email: string) {
  return adminFirestore.doc(`signInCodes/${computeHash(`signInEmail:${email}`)}`);
}

export function getRateLimitReference(scope: string, subject: string) {
  return adminFirestore.doc(`rateLimits/${computeHash(`${scope}:${subject}`)}`);
}
