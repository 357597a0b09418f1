import { z } from 'zod';

import { isoInstantSchema, positionSchema } from '../common';

/** A value that the provider did not supply is absent, never 0. */
const conditionsSchema = z.object({
  time: isoInstantSchema,
  windKn: z.number().optional(),
  gustKn: z.number().optional(),
  windDirectionDegrees: z.number().optional(),
  waveHeightM: z.number().optional(),
  precipitationMm: z.number().optional(),
});

export const weatherSchema = positionSchema.extend({
  fetchedAt: isoInstantSchema,
  hourly: z.array(conditionsSchema),
  synopsis: z.string().optional(),
  synopsisIssued: isoInstantSchema.optional(),
});
export type Weather = z.infer<typeof weatherSchema>;
