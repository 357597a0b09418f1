import { z } from 'zod';

import { parseDecimal } from '../common';
import { formLocationSchema, isAreaIdValid } from '../logbook/formFields';
import type { SurveyTripAnswer } from './answers';
import { surveyTripSchema } from './schemas';

const { date, catches } = surveyTripSchema.shape;

/** A blank count is 0. */
const countFieldSchema = z
  .string()
  .transform((text) => parseDecimal(text.trim() || '0'))
  .pipe(catches.element.shape.kept);

/** Parses the trip editor's values into a `SurveyTripAnswer`, without species that have no fish. */
export const surveyTripFormSchema = z
  .object({
    id: z.string(),
    date,
    location: formLocationSchema.refine(({ areaId }) => isAreaIdValid(areaId)),
    catches: z.array(
      catches.element.extend({ kept: countFieldSchema, released: countFieldSchema }),
    ),
  })
  .transform(({ location, ...trip }): SurveyTripAnswer => ({
    ...trip,
    ...location,
    catches: trip.catches.filter(({ kept, released }) => kept + released > 0),
  }));
export type SurveyTripForm = z.input<typeof surveyTripFormSchema>;

export function convertSurveyTripToForm({
  areaId,
  subareaId,
  ...trip
}: SurveyTripAnswer): SurveyTripForm {
  return {
    ...trip,
    location: { areaId, subareaId },
    catches: trip.catches.map(({ speciesId, kept, released }) => ({
      speciesId,
      kept: String(kept),
      released: String(released),
    })),
  };
}
