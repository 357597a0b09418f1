import { buildSurveyAssignment } from '@saltchuck/domain/testing';

import { adminFirestore, writeUserDocuments } from '../../dev/seed';
import { createLicence } from '../../dev/servers/client';
import { runScheduledFunction } from '../../dev/stack/scheduler';
import { createSession } from './support';

const FUTURE_INSTANT = '2100-01-01T00:00:00.000Z';

/** Overrides for a July 2026 assignment whose stored state is `upcoming`. */
const TIMES_BY_STATE = {
  upcoming: {
    periodStart: '2099-12-01',
    periodEnd: '2099-12-31',
    openAt: FUTURE_INSTANT,
    closeAt: FUTURE_INSTANT,
  },
  reportingActive: { openAt: FUTURE_INSTANT, closeAt: FUTURE_INSTANT },
  open: { closeAt: FUTURE_INSTANT },
  missed: {},
};

const TRIP = {
  date: '2026-07-31',
  areaId: '17',
  catches: [{ speciesId: 'chinook', kept: 1, released: 5 }],
};

let session;
beforeEach(async () => {
  session = await createSession();
});

function writeAssignments(overrides, ids = ['survey']) {
  const userId = session.user.id;
  const surveyAssignments = ids.map((id) => buildSurveyAssignment({ id, userId, ...overrides }));
  return writeUserDocuments(userId, { surveyAssignments });
}

async function readReminderIds() {
  return (await session.readCollection('reminders')).map(({ id }) => id);
}

const submitSurvey = (trips, assignmentId = 'survey') =>
  session.callFunction('submitSurvey', { assignmentId, trips });

describe('advanceSurveyStates', () => {
  it('writes one reminder for each state', async () => {
    let storedState = 'upcoming';
    for (const [state, times] of Object.entries(TIMES_BY_STATE)) {
      await writeAssignments({ ...times, state: storedState });
      await runScheduledFunction('advanceSurveyStates');
      storedState = (await session.readDocument('surveyAssignments', 'survey')).state;
      expect(storedState).toBe(state);
    }

    expect(await readReminderIds()).toEqual([
      'survey:missed',
      'survey:open',
      'survey:reportingActive',
      'survey:upcoming',
    ]);
  });

  it('catches up after missed runs and changes nothing on the next run', async () => {
    await writeAssignments(TIMES_BY_STATE.open);

    await runScheduledFunction('advanceSurveyStates');
    const reminders = await session.readCollection('reminders');
    await runScheduledFunction('advanceSurveyStates');

    expect(reminders).toMatchObject([{ id: 'survey:open', assignmentId: 'survey', state: 'open' }]);
    expect(await session.readCollection('reminders')).toEqual(reminders);
  });

  it('processes more assignments than one page holds', async () => {
    await writeAssignments(
      TIMES_BY_STATE.missed,
      Array.from({ length: 101 }, (_, index) => `survey-${index}`),
    );

    await runScheduledFunction('advanceSurveyStates');

    expect(await readReminderIds()).toHaveLength(101);
  });
});

describe('submitSurvey', () => {
  it('completes an open survey whose stored state is still upcoming', async () => {
    await writeAssignments(TIMES_BY_STATE.open);

    const assignment = await submitSurvey([TRIP]);

    expect(assignment).toMatchObject({ state: 'completed', submittedAt: expect.any(String) });
    expect(await session.readCollection('surveyAssignments')).toEqual([assignment]);
    expect(await session.readCollection('surveyAnswers')).toMatchObject([{ trips: [TRIP] }]);
    expect(await readReminderIds()).toContain('survey:completed');
  });

  it('keeps the first answer when submitted twice', async () => {
    await writeAssignments(TIMES_BY_STATE.open);

    expect(await submitSurvey([])).toEqual(await submitSurvey([TRIP]));
    expect(await session.readCollection('surveyAnswers')).toMatchObject([{ trips: [] }]);
  });

  it.each(['upcoming', 'reportingActive', 'missed'])(
    'refuses a survey that is %s although its stored state is open',
    async (state) => {
      await writeAssignments({ ...TIMES_BY_STATE[state], state: 'open' });

      await expect(submitSurvey([])).rejects.toMatchObject({ reason: 'surveyNotOpen' });
    },
  );

  it('refuses a trip outside the period', async () => {
    await writeAssignments(TIMES_BY_STATE.open);

    await expect(submitSurvey([{ ...TRIP, date: '2026-08-01' }])).rejects.toMatchObject({
      reason: 'invalidRequest',
    });
  });
});

describe('linkLicence', () => {
  it('creates the scheduled assignment and never overwrites it', async () => {
    const details = await createLicence();
    const { userId, state, ...period } = buildSurveyAssignment({
      id: `schedule-${details.number}`,
      ...TIMES_BY_STATE.open,
    });
    await adminFirestore
      .doc(`surveySchedules/${period.id}`)
      .set({ ...period, licenceNumber: details.number });

    await session.callFunction('linkLicence', details);
    await submitSurvey([], period.id);
    await session.callFunction('linkLicence', details);

    expect(await session.readCollection('surveyAssignments')).toMatchObject([
      { ...period, userId: session.user.id, state: 'completed' },
    ]);
  });
});
