import { buildCatch, buildSurveyAssignment, buildTrip, buildUser } from '@saltchuck/domain/testing';
import { act, cleanup, screen } from '@testing-library/react-native';

import { BackendError } from '@/services/backend/backendError';
import { logbookServer } from '@/tests/support/logbookServer';
import {
  deliverScheduledNotifications,
  expoNotificationsMock,
  notificationCenter,
  tapNotification,
} from '@/tests/support/mockNotifications';
import { pickChoice } from '@/tests/support/pickChoice';
import {
  advanceTime,
  enterText,
  moveAppToForeground,
  pressControl,
  renderApp,
} from '@/tests/support/renderApp';
import { seedLogbook } from '@/tests/support/seedLogbook';

const ASSIGNMENT = buildSurveyAssignment({ id: 'july', openAt: '2026-08-01T16:00:20.000Z' });
const REMINDER = {
  id: 'july:open',
  assignmentId: 'july',
  state: 'open',
  createdAt: ASSIGNMENT.openAt,
};

async function renderSurveyApp(url, options = {}) {
  const phone = await renderApp(url, {
    user: buildUser(),
    surveyAssignments: [ASSIGNMENT],
    reminders: [REMINDER],
    ...options,
  });
  const submitSurvey = jest.fn(() => {
    const assignment = { ...ASSIGNMENT, state: 'completed', submittedAt: new Date().toISOString() };
    phone.server.surveyAssignments = [assignment];
    return assignment;
  });
  phone.server.handlers.submitSurvey = submitSurvey;
  return { ...phone, submitSurvey };
}

function seedJulyTrip() {
  return seedLogbook([buildTrip({ date: '2026-07-04' })], [buildCatch({ count: 2 })]);
}

async function sendSurvey() {
  await pressControl('Confirm and send');
  await pressControl('Send survey');
}

describe('reminders', () => {
  it('opens a survey offline exactly at openAt, with a reminder that leads to its form', async () => {
    notificationCenter.permission.granted = true;
    const { server, getPathname } = await renderSurveyApp('/surveys', {
      now: '2026-08-01T16:00:00.000Z',
      reminders: [],
    });
    server.network = 'offline';

    await advanceTime(19_999);
    expect(screen.queryByText('Complete survey')).toBeNull();
    await advanceTime(1);
    expect(screen.getByText('Complete survey')).toBeOnTheScreen();

    deliverScheduledNotifications();
    act(() => tapNotification('july:open'));
    await advanceTime();
    expect(getPathname()).toBe('/surveys/july');
  });

  it('opens the survey when a tap launches the app', async () => {
    notificationCenter.permission.granted = true;
    await renderSurveyApp('/surveys');
    cleanup();
    tapNotification('july:open');

    const { getPathname } = await renderSurveyApp('/');

    expect(getPathname()).toBe('/surveys/july');
  });

  it('requests permission only after a tap on the switch', async () => {
    await renderSurveyApp('/surveys');
    expect(expoNotificationsMock.requestPermissionsAsync).not.toHaveBeenCalled();

    await pressControl('Survey reminders', 'switch');

    expect(notificationCenter.shownById.get('july:open').content).toMatchObject({
      title: 'Your July survey is open',
      body: 'Check your trips and send it by Aug 19, even if you didn’t fish.',
      sound: true,
    });
  });

  it('shows only the Home banner when registration is refused', async () => {
    notificationCenter.isPromptAccepted = false;
    await seedJulyTrip();
    await renderSurveyApp('/settings/notifications');

    await pressControl('Survey reminders', 'switch');
    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
    await pressControl('Back');

    expect(screen.getByText('Due Aug 19 · 1 trip already filled in')).toBeOnTheScreen();
    expect(expoNotificationsMock.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('survey form', () => {
  it('submits a corrected trip and an added trip', async () => {
    await seedJulyTrip();
    const { submitSurvey } = await renderSurveyApp('/surveys/july');

    await pressControl(/^Edit Saturday, Jul 4/);
    await pressControl('Remove Chinook');
    await pickChoice('Add a species', 'coho');
    await enterText('Released', '3');
    await pressControl('Save to survey');
    await pressControl('Add a trip');
    await pickChoice('Area', '18');
    await pressControl('Save to survey');
    await sendSurvey();

    expect(submitSurvey).toHaveBeenCalledWith({
      assignmentId: 'july',
      trips: [
        { date: '2026-07-01', areaId: '18', catches: [] },
        {
          date: '2026-07-04',
          areaId: '17',
          catches: [{ speciesId: 'coho', kept: 0, released: 3 }],
        },
      ],
    });
    expect(screen.getByText('Your July survey was received')).toBeOnTheScreen();
  });

  it('submits no trips for "I didn’t fish"', async () => {
    await seedJulyTrip();
    const { submitSurvey } = await renderSurveyApp('/surveys/july');

    await pressControl('I didn’t fish', 'radio');
    expect(screen.getByText('1 trip will be left out')).toBeOnTheScreen();
    await sendSurvey();

    expect(submitSurvey).toHaveBeenCalledWith({ assignmentId: 'july', trips: [] });
  });

  it('includes a trip that is logged after "I fished" is chosen', async () => {
    await renderSurveyApp('/surveys/july');
    await pressControl('I fished', 'radio');

    logbookServer.remote.writeLogbook('user-1', { trips: [buildTrip({ date: '2026-07-04' })] });
    await moveAppToForeground();

    expect(screen.getByText('Saturday, Jul 4')).toBeOnTheScreen();
  });

  it('keeps a corrected trip when the answer changes and changes back', async () => {
    await seedJulyTrip();
    await renderSurveyApp('/surveys/july');
    await pressControl(/^Edit Saturday, Jul 4/);
    await enterText('Kept', '5');
    await pressControl('Save to survey');

    await pressControl('I didn’t fish', 'radio');
    await pressControl('I fished', 'radio');

    expect(screen.getByText('5 kept')).toBeOnTheScreen();
  });

  it('disables submission without trips, until the draft is reset to the catch log', async () => {
    await seedJulyTrip();
    await renderSurveyApp('/surveys/july');

    await pressControl(/^Edit Saturday, Jul 4/);
    await pressControl('Remove from survey');
    expect(screen.getByRole('button', { name: 'Confirm and send' })).toBeDisabled();
    await pressControl('Start over from my catch log');
    await pressControl('Start over');

    expect(screen.getByRole('button', { name: 'Confirm and send' })).toBeEnabled();
  });

  it('keeps the answers after a failed submission and a restart', async () => {
    await seedJulyTrip();
    const { server } = await renderSurveyApp('/surveys/july');
    await pressControl(/^Edit Saturday, Jul 4/);
    await enterText('Kept', '5');
    await pressControl('Save to survey');
    server.network = 'offline';

    await sendSurvey();
    expect(screen.getByText('Couldn’t send your survey')).toBeOnTheScreen();
    await renderSurveyApp('/surveys/july', { network: 'offline' });

    expect(screen.getByText('5 kept')).toBeOnTheScreen();
  });

  it('names the period when the server refuses the date of a trip', async () => {
    await seedJulyTrip();
    const { submitSurvey } = await renderSurveyApp('/surveys/july');
    submitSurvey.mockRejectedValue(new BackendError('test', { reason: 'invalidRequest' }));

    await sendSurvey();

    expect(screen.getByText(/is within Jul 1 – Jul 31\./)).toBeOnTheScreen();
  });

  it('shows no form after closeAt', async () => {
    await renderSurveyApp('/surveys/july', { now: '2026-08-20T07:00:00.000Z' });

    expect(screen.getByText('Your July survey has closed')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm and send')).toBeNull();
  });
});
