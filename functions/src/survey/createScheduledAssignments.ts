import { COLLECTIONS, createSurveyAssignment, surveyScheduleSchema } from '@saltchuck/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getUserCollection } from '../common/collections';
import { firestore } from '../common/firebase';

/** Creates an assignment for each schedule of `licenceNumber` that the user does not have yet. */
export async function createScheduledAssignments(
  transaction: Transaction,
  userId: string,
  licenceNumber: string,
): Promise<void> {
  const assignments = getUserCollection(userId, 'surveyAssignments');
  const existingAssignments = await transaction.get(assignments);
  const existingIds = new Set(existingAssignments.docs.map(({ id }) => id));
  const schedules = await transaction.get(
    firestore.collection(COLLECTIONS.surveySchedules).where('licenceNumber', '==', licenceNumber),
  );
  for (const snapshot of schedules.docs) {
    const schedule = surveyScheduleSchema.parse(snapshot.data());
    if (!existingIds.has(schedule.id)) {
      transaction.create(assignments.doc(schedule.id), createSurveyAssignment(schedule, userId));
    }
  }
}
