import { buildLicence } from '@saltchuck/domain/testing';

import { assignSurveys } from './assignSurveys';
import { setUpFirestore } from './testing/firestore';

const firestore = setUpFirestore('demo-admin-surveys');
const schedule = {
  id: '2648109357-2026-07-01',
  licenceNumber: '2648109357',
  periodStart: '2026-07-01',
  periodEnd: '2026-07-31',
  openAt: '2026-08-01T07:00:00.000Z',
  closeAt: '2026-08-20T06:59:59.999Z',
};
const extendedSchedule = { ...schedule, closeAt: '2026-09-01T06:59:59.999Z' };
const licenceReference = firestore.doc('users/user-1/licences/licence-1');
const assignmentReference = firestore.doc(`users/user-1/surveyAssignments/${schedule.id}`);

async function fetchAssignment() {
  return (await assignmentReference.get()).data();
}

describe('assignSurveys', () => {
  beforeEach(() => licenceReference.set(buildLicence()));

  it('saves every schedule and assigns those of linked licences', async () => {
    const unlinkedSchedules = Array.from({ length: 30 }, (_, index) => ({
      ...schedule,
      id: `100${index}-2026-07-01`,
      licenceNumber: `100${index}`,
    }));

    const counts = await assignSurveys(firestore, [...unlinkedSchedules, schedule]);

    expect(counts).toEqual({ createdCount: 1, correctedCount: 0 });
    expect((await firestore.collection('surveySchedules').get()).size).toBe(31);
    expect(await fetchAssignment()).toMatchObject({ userId: 'user-1', state: 'upcoming' });
  });

  it('skips a user with a deletion request', async () => {
    await firestore.doc('deletionRequests/user-1').set({ status: 'pending' });

    await assignSurveys(firestore, [schedule]);

    expect(await fetchAssignment()).toBeUndefined();
  });

  describe('on a rerun', () => {
    beforeEach(() => assignSurveys(firestore, [schedule]));

    it.each([
      ['open', 'the same dates', 'open', schedule],
      ['missed', 'a later closeAt', 'upcoming', extendedSchedule],
      ['completed', 'a later closeAt', 'completed', extendedSchedule],
    ])('with state %s and %s stores state %s', async (state, _, expectedState, rerunSchedule) => {
      await assignmentReference.update({ state });

      await assignSurveys(firestore, [rerunSchedule]);

      expect((await fetchAssignment()).state).toBe(expectedState);
    });

    it('corrects the dates for a user who unlinked the licence', async () => {
      await licenceReference.delete();

      await assignSurveys(firestore, [extendedSchedule]);

      expect((await fetchAssignment()).closeAt).toBe('2026-09-01T06:59:59.999Z');
    });
  });
});
