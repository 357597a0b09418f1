import { getReminderId, type Reminder, type SurveyAssignment } from '@saltchuck/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { getUserCollection } from '../common/collections';

/** Returns the reference of the reminder that announces `assignment.state`. */
export function getReminderReference({ id, userId, state }: SurveyAssignment): DocumentReference {
  return getUserCollection(userId, 'reminders').doc(getReminderId(id, state));
}

export function writeReminder(
  transaction: Transaction,
  assignment: SurveyAssignment,
  now: Date,
): void {
  const reference = getReminderReference(assignment);
  const reminder: Reminder = {
    id: reference.id,
    assignmentId: assignment.id,
    state: assignment.state,
    createdAt: now.toISOString(),
  };
  transaction.set(reference, reminder);
}
