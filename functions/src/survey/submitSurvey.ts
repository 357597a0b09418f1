import {
  getSurveyState,
  SURVEY_ANSWERS_COLLECTION,
  surveyAssignmentSchema,
  type SurveyAssignment,
  type SurveyTrip,
} from '@saltchuck/domain';

import { defineUserCallable } from '../common/callable';
import { getUserCollection, getUserReference } from '../common/collections';
import { createRefusal } from '../common/refusals';
import { runUserTransaction } from '../common/users';
import { writeReminder } from './reminders';

function assertTripsInPeriod(
  trips: SurveyTrip[],
  { periodStart, periodEnd }: SurveyAssignment,
): void {
  for (const { date } of trips) {
    if (date < periodStart || date > periodEnd) {
      throw createRefusal(
        'invalidRequest',
        `Trip date ${date} is outside the period ${periodStart} to ${periodEnd}`,
      );
    }
  }
}

export const submitSurvey = defineUserCallable(
  'submitSurvey',
  {},
  ({ assignmentId, trips }, { userId }) =>
    runUserTransaction(userId, async (transaction) => {
      const reference = getUserCollection(userId, 'surveyAssignments').doc(assignmentId);
      const snapshot = await transaction.get(reference);
      if (!snapshot.exists)
        throw createRefusal('recordNotFound', `${reference.path} does not exist`);

      const now = new Date();
      const assignment = surveyAssignmentSchema.parse(snapshot.data());
      const state = getSurveyState(assignment, now);
      if (state === 'completed') return assignment;
      if (state !== 'open')
        throw createRefusal('surveyNotOpen', `Assignment ${assignmentId} is ${state}`);
      assertTripsInPeriod(trips, assignment);

      const submittedAt = now.toISOString();
      const completedAssignment: SurveyAssignment = {
        ...assignment,
        state: 'completed',
        submittedAt,
      };
      const answerReference = getUserReference(userId)
        .collection(SURVEY_ANSWERS_COLLECTION)
        .doc(assignmentId);
      transaction.set(answerReference, { assignmentId, trips, submittedAt });
      transaction.set(reference, completedAssignment);
      writeReminder(transaction, completedAssignment, now);
      return completedAssignment;
    }),
);
