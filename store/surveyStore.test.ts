import { buildSurveyAssignment, buildUser } from '@saltchuck/domain/testing';

import { launchStores } from '@/tests/support/launchStores';

const OPEN_ASSIGNMENT = buildSurveyAssignment({ id: 'july', state: 'open' });
const COMPLETED_ASSIGNMENT = { ...OPEN_ASSIGNMENT, state: 'completed' };
const ANSWERS = { hasFished: false, trips: [] };

async function launchSurveyStore() {
  const phone = await launchStores({ user: buildUser(), surveyAssignments: [OPEN_ASSIGNMENT] });
  return { ...phone, survey: phone.appStore.getState().userGroup.stores.survey };
}

describe('survey store', () => {
  it('ignores a refresh response that predates a submission', async () => {
    const { server, survey } = await launchSurveyStore();
    server.surveyAssignments = new Promise((resolve) =>
      setTimeout(resolve, 1000, [OPEN_ASSIGNMENT]),
    );
    void survey.getState().refresh();
    server.surveyAssignments = [COMPLETED_ASSIGNMENT];
    server.handlers.submitSurvey = () => COMPLETED_ASSIGNMENT;

    await survey.getState().submitSurvey('july', ANSWERS);
    await jest.advanceTimersByTimeAsync(1000);

    expect(survey.getState().assignments).toMatchObject([{ state: 'completed' }]);
  });

  it('fetches the completed state after the response to a submission is lost', async () => {
    const { server, survey } = await launchSurveyStore();
    server.surveyAssignments = [COMPLETED_ASSIGNMENT];

    await expect(survey.getState().submitSurvey('july', ANSWERS)).rejects.toThrow('unreachable');
    await jest.advanceTimersByTimeAsync(0);

    expect(survey.getState().assignments).toMatchObject([{ state: 'completed' }]);
  });

  it('retains the draft of an open survey across sign-out', async () => {
    const { appStore, survey } = await launchSurveyStore();
    await survey.getState().saveDraft('july', ANSWERS);

    await appStore.getState().signOut();

    expect((await launchSurveyStore()).survey.getState().draftByAssignmentId).toEqual({
      july: ANSWERS,
    });
  });
});
