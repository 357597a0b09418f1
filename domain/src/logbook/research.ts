import { z } from 'zod';

import { isoDateSchema, isoInstantSchema } from '../common';
import { catchSchema, contentIdSchema, enhancedDataSchema } from './schemas';

/** Everything that researchers receive. It has no pin, time, notes, photo or identity. */
export const researchRecordSchema = z.object({
  /** A keyed hash of the user id, which groups one participant's records. */
  participantId: z.string(),
  date: isoDateSchema,
  areaId: contentIdSchema,
  ...catchSchema.pick({
    subareaId: true,
    speciesId: true,
    disposition: true,
    count: true,
    lengthCm: true,
    weightKg: true,
  }).shape,
  ...enhancedDataSchema.shape,
  sharedAt: isoInstantSchema,
});
export type ResearchRecord = z.infer<typeof researchRecordSchema>;
