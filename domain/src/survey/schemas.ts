import { z } from 'zod';

import { isoDateSchema, isoInstantSchema } from '../common';
import { contentIdSchema } from '../logbook';

export const MAX_SURVEY_FISH_COUNT = 9999;

export const surveyAssignmentSchema = z.object({
  id: z.string().min(1),
  userId: z.string().min(1),
  periodStart: isoDateSchema,
  periodEnd: isoDateSchema,
  openAt: isoInstantSchema,
  closeAt: isoInstantSchema,
  state: z.enum(['upcoming', 'reportingActive', 'open', 'completed', 'missed']),
  submittedAt: isoInstantSchema.optional(),
});
export type SurveyAssignment = z.infer<typeof surveyAssignmentSchema>;
export type SurveyState = SurveyAssignment['state'];

/** Announces that an assignment entered `state`. */
export const reminderSchema = z.object({
  /** See `getReminderId`. */
  id: z.string().min(1),
  assignmentId: z.string().min(1),
  state: surveyAssignmentSchema.shape.state,
  createdAt: isoInstantSchema,
});
export type Reminder = z.infer<typeof reminderSchema>;

const fishCountSchema = z.int().min(0).max(MAX_SURVEY_FISH_COUNT);

export const surveyTripSchema = z.object({
  date: isoDateSchema,
  areaId: contentIdSchema,
  subareaId: contentIdSchema.optional(),
  catches: z
    .array(
      z.object({ speciesId: contentIdSchema, kept: fishCountSchema, released: fishCountSchema }),
    )
    .max(100),
});
export type SurveyTrip = z.infer<typeof surveyTripSchema>;
