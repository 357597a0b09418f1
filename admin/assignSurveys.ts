import {
  COLLECTIONS,
  createSurveyAssignment,
  USER_COLLECTIONS,
  type SurveySchedule,
} from '@saltchuck/domain';
import { chunk, countBy, groupBy, uniq } from 'es-toolkit/array';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { getDeletionRequestPath, getUserDocumentPath, getUserId } from './userPaths';

/** Firestore's limit on the values of an `in` filter. */
const CHUNK_SIZE = 30;
const CORRECTABLE_FIELDS = ['periodEnd', 'openAt', 'closeAt'] as const;

type AssignmentOutcome = 'created' | 'corrected' | 'unchanged';
type DocumentGroups = Partial<Record<string, QueryDocumentSnapshot[]>>;

async function saveSchedules(firestore: Firestore, schedules: SurveySchedule[]): Promise<void> {
  const batch = firestore.batch();
  for (const schedule of schedules) {
    batch.set(firestore.collection(COLLECTIONS.surveySchedules).doc(schedule.id), schedule);
  }
  await batch.commit();
}

async function fetchLicencesByNumber(
  firestore: Firestore,
  schedules: SurveySchedule[],
): Promise<DocumentGroups> {
  const licenceNumbers = uniq(schedules.map(({ licenceNumber }) => licenceNumber));
  const { docs } = await firestore
    .collectionGroup(USER_COLLECTIONS.licences)
    .where('number', 'in', licenceNumbers)
    .select('number')
    .get();
  return groupBy(docs, (licence): string => licence.get('number'));
}

async function fetchIncompleteAssignmentsById(firestore: Firestore): Promise<DocumentGroups> {
  const { docs } = await firestore
    .collectionGroup(USER_COLLECTIONS.surveyAssignments)
    .where('state', '!=', 'completed')
    .select('state')
    .get();
  return groupBy(docs, ({ id }) => id);
}

function saveAssignment(
  firestore: Firestore,
  schedule: SurveySchedule,
  userId: string,
): Promise<AssignmentOutcome> {
  const reference = firestore.doc(getUserDocumentPath(userId, 'surveyAssignments', schedule.id));

  return firestore.runTransaction(async (transaction) => {
    const deletionRequest = await transaction.get(firestore.doc(getDeletionRequestPath(userId)));
    const assignment = await transaction.get(reference);
    const isUpToDate = CORRECTABLE_FIELDS.every(
      (field) => assignment.get(field) === schedule[field],
    );
    if (deletionRequest.exists || isUpToDate || assignment.get('state') === 'completed')
      return 'unchanged';

    // This also resets `state`, so that a later `closeAt` reopens a missed survey.
    transaction.set(reference, createSurveyAssignment(schedule, userId));
    return assignment.exists ? 'corrected' : 'created';
  });
}

/**
 * Saves `schedules` for licences linked later and assigns them to the users who have linked one.
 * Idempotent: a rerun corrects dates and never changes a completed assignment.
 */
export async function assignSurveys(
  firestore: Firestore,
  schedules: SurveySchedule[],
): Promise<{ createdCount: number; correctedCount: number }> {
  // A user who unlinked the licence keeps the assignment, and needs its corrections too.
  const assignmentsById = await fetchIncompleteAssignmentsById(firestore);
  const outcomes: AssignmentOutcome[] = [];

  for (const scheduleChunk of chunk(schedules, CHUNK_SIZE)) {
    // Saved before the query, so that a licence linked in between finds its schedule.
    await saveSchedules(firestore, scheduleChunk);
    const licencesByNumber = await fetchLicencesByNumber(firestore, scheduleChunk);

    const pendingOutcomes = scheduleChunk.flatMap((schedule) => {
      const documents = [
        ...(licencesByNumber[schedule.licenceNumber] ?? []),
        ...(assignmentsById[schedule.id] ?? []),
      ];
      const userIds = uniq(documents.map(({ ref }) => getUserId(ref.path)));
      return userIds.map((userId) => saveAssignment(firestore, schedule, userId));
    });
    outcomes.push(...(await Promise.all(pendingOutcomes)));
  }

  const { created = 0, corrected = 0 } = countBy(outcomes, (outcome) => outcome);
  return { createdCount: created, correctedCount: corrected };
}
