import { z } from 'zod';

import { surveyAssignmentSchema, type SurveyAssignment } from './schemas';

/** A survey period that the administrator assigned to a licence, whether or not it is linked. */
export const surveyScheduleSchema = surveyAssignmentSchema
  .pick({ id: true, periodStart: true, periodEnd: true, openAt: true, closeAt: true })
  .extend({ licenceNumber: z.string() });
export type SurveySchedule = z.infer<typeof surveyScheduleSchema>;

/** The assignment starts as `upcoming`; `advanceSurveyStates` moves it from there. */
export function createSurveyAssignment(schedule: SurveySchedule, userId: string): SurveyAssignment {
  const { licenceNumber, ...period } = schedule;
  return { ...period, userId, state: 'upcoming' };
}
