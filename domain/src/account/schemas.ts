import { z } from 'zod';

import { isoInstantSchema, normalizeIdentifier } from '../common';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite(normalizeIdentifier)
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);

export const userSchema = z.object({
  id: z.string().min(1),
  email: z.string(),
  role: z.enum(['angler', 'guide']),
  guideCertNumber: z.string().optional(),
  enhancedOptIn: z.boolean(),
  createdAt: isoInstantSchema,
});
export type User = z.infer<typeof userSchema>;
