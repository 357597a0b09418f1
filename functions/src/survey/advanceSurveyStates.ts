import {
  getSurveyState,
  surveyAssignmentSchema,
  USER_COLLECTIONS,
  type SurveyAssignment,
  type SurveyState,
} from '@saltchuck/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { deletionRequests } from '../common/collections';
import { firestore } from '../common/firebase';
import { processInPages } from '../common/paging';
import { getReminderReference, writeReminder } from './reminders';

const UNFINISHED_STATES: SurveyState[] = ['upcoming', 'reportingActive', 'open'];

async function isUpToDate(assignment: SurveyAssignment): Promise<boolean> {
  if (getSurveyState(assignment, new Date()) !== assignment.state) return false;
  return (await getReminderReference(assignment).get()).exists;
}

/** After missed runs only the current state gets a reminder; those of skipped states are obsolete. */
async function advanceAssignment(snapshot: QueryDocumentSnapshot): Promise<void> {
  const queriedAssignment = surveyAssignmentSchema.parse(snapshot.data());
  if (await isUpToDate(queriedAssignment)) return;

  await firestore.runTransaction(async (transaction) => {
    const deletionRequest = await transaction.get(deletionRequests.doc(queriedAssignment.userId));
    if (deletionRequest.exists) return;

    const storedAssignment = surveyAssignmentSchema.parse(
      (await transaction.get(snapshot.ref)).data(),
    );
    const now = new Date();
    const assignment = { ...storedAssignment, state: getSurveyState(storedAssignment, now) };
    const reminder = await transaction.get(getReminderReference(assignment));
    transaction.update(snapshot.ref, { state: assignment.state });
    if (!reminder.exists) writeReminder(transaction, assignment, now);
  });
}

export const advanceSurveyStates = onSchedule(
  { schedule: '0 * * * *', timeoutSeconds: 540 },
  () => {
    const assignments = firestore.collectionGroup(USER_COLLECTIONS.surveyAssignments);
    return processInPages(assignments.where('state', 'in', UNFINISHED_STATES), advanceAssignment);
  },
);
