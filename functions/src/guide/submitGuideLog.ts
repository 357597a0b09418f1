import { findSubmitBlocker, getFisheryDate, type IsoInstant } from '@saltchuck/domain';
import { isEqual } from 'es-toolkit/predicate';
import type { Transaction } from 'firebase-admin/firestore';

import { defineUserCallable } from '../common/callable';
import { getUserCollection } from '../common/collections';
import { readTrip, readTripCatches, updateServerFields } from '../common/logbook';
import { reportingApiKey } from '../common/parameters';
import { createRefusal } from '../common/refusals';
import { readUser, runUserTransaction } from '../common/users';
import { buildGuideReport, type GuideReport } from './guideReport';
import { postGuideReport } from './reportingService';

type Submission =
  | { status: 'submitted'; submittedAt: IsoInstant }
  | { status: 'pending'; report: GuideReport; preparedAt: IsoInstant };

async function readSubmission(
  transaction: Transaction,
  userId: string,
  tripId: string,
): Promise<Submission> {
  const { role, guideCertNumber } = await readUser(transaction, userId);
  if (role !== 'guide' || guideCertNumber === undefined) {
    throw createRefusal('guideRoleRequired', `User ${userId} has no verified guide certificate`);
  }
  const trip = await readTrip(transaction, userId, tripId);
  if (trip.submittedAt !== undefined) return { status: 'submitted', submittedAt: trip.submittedAt };

  const blocker = trip.guided
    ? findSubmitBlocker({ ...trip, syncState: 'synced' }, getFisheryDate(new Date()))
    : 'tripNotGuided';
  if (blocker) throw createRefusal('tripNotSubmittable', `Trip ${tripId} has blocker "${blocker}"`);

  const catches = await readTripCatches(transaction, userId, tripId);
  const report = buildGuideReport(guideCertNumber, trip, catches);
  return { status: 'pending', report, preparedAt: new Date().toISOString() };
}

/** Locks the trip only if it still matches `sentReport`; a retry then replaces that report. */
function lockTrip(userId: string, sentReport: GuideReport): Promise<IsoInstant> {
  const { tripId } = sentReport;
  return runUserTransaction(userId, async (transaction) => {
    const submission = await readSubmission(transaction, userId, tripId);
    if (submission.status === 'submitted') return submission.submittedAt;
    if (!isEqual(submission.report, sentReport)) {
      throw createRefusal('tripNotSubmittable', `Trip ${tripId} changed during submission`);
    }
    const submittedAt = new Date().toISOString();
    const reference = getUserCollection(userId, 'trips').doc(tripId);
    updateServerFields(transaction, reference, { guideStatus: 'submitted', submittedAt });
    return submittedAt;
  });
}

export const submitGuideLog = defineUserCallable(
  'submitGuideLog',
  { secrets: [reportingApiKey] },
  async ({ tripId }, { userId }) => {
    const submission = await runUserTransaction(userId, (transaction) =>
      readSubmission(transaction, userId, tripId),
    );
    if (submission.status === 'submitted') return { submittedAt: submission.submittedAt };

    await postGuideReport(submission.report, submission.preparedAt);
    return { submittedAt: await lockTrip(userId, submission.report) };
  },
);
