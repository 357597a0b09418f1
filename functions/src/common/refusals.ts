import type { Refusal, RefusalReason } from '@saltchuck/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODE_BY_REASON: Record<RefusalReason, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  accountDeleted: 'permission-denied',
  rateLimited: 'resource-exhausted',
  upstreamUnavailable: 'unavailable',
  codeIncorrect: 'permission-denied',
  codeExpired: 'failed-precondition',
  tooManyAttempts: 'resource-exhausted',
  contentNotFound: 'not-found',
  licenceNotFound: 'not-found',
  certificateNotFound: 'not-found',
  certificateInUse: 'already-exists',
  guideRoleRequired: 'permission-denied',
  recordNotFound: 'not-found',
  tripNotSubmittable: 'failed-precondition',
  optInRequired: 'failed-precondition',
  speciesNotEnhanced: 'failed-precondition',
  surveyNotOpen: 'failed-precondition',
};

export function createRefusal(
  reason: RefusalReason,
  message: string,
  extraDetails: Omit<Refusal, 'reason'> = {},
): HttpsError {
  return new HttpsError(ERROR_CODE_BY_REASON[reason], message, { reason, ...extraDetails });
}
