import { z } from 'zod';

/**
 * The `details` of every error that a function raises deliberately. The status code alone is
 * ambiguous: a function that is not deployed also answers 404.
 */
export const refusalSchema = z.object({
  reason: z.enum([
    'invalidRequest',
    'unauthenticated',
    'accountDeleted',
    'rateLimited',
    'upstreamUnavailable',
    'codeIncorrect',
    'codeExpired',
    'tooManyAttempts',
    'contentNotFound',
    'licenceNotFound',
    'certificateNotFound',
    'certificateInUse',
    'guideRoleRequired',
    'recordNotFound',
    'tripNotSubmittable',
    'optInRequired',
    'speciesNotEnhanced',
    'surveyNotOpen',
  ]),
  retryAfterSeconds: z.number().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
export type RefusalReason = Refusal['reason'];
