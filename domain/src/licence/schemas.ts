import { z } from 'zod';

import { isoDateSchema, isoInstantSchema, normalizeIdentifier, seasonSchema } from '../common';

/** A licence or certificate number. The format is not public, so the licensing service decides. */
export const documentNumberSchema = z
  .string()
  .max(64)
  .overwrite(normalizeIdentifier)
  .regex(/^[A-Z0-9]{4,32}$/);

export const surnameSchema = z.string().trim().min(1).max(100);

export const licenceDetailsSchema = z.object({
  number: documentNumberSchema,
  surname: surnameSchema,
  dateOfBirth: isoDateSchema,
});
export type LicenceDetails = z.infer<typeof licenceDetailsSchema>;

export const licenceSchema = z.object({
  id: z.string().min(1),
  userId: z.string().min(1),
  number: z.string().min(1),
  holderName: z.string().min(1),
  validFrom: isoDateSchema,
  validTo: isoDateSchema,
  stampSeason: seasonSchema,
  stampPurchased: z.boolean(),
  verificationCode: z.string().min(1).max(512),
  fetchedAt: isoInstantSchema,
});
export type Licence = z.infer<typeof licenceSchema>;
