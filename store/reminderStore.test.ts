import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@saltchuck/domain';
import { buildSurveyAssignment, buildUser } from '@saltchuck/domain/testing';

import { launchStores } from '@/tests/support/launchStores';
import {
  deliverScheduledNotifications,
  expoNotificationsMock,
  notificationCenter,
} from '@/tests/support/mockNotifications';

const ASSIGNMENT = buildSurveyAssignment({ id: 'july', openAt: '2026-08-01T16:00:00.000Z' });
const BEFORE_OPEN = '2026-08-01T15:59:30.000Z';

function buildReminders(...states) {
  return states.map((state) => ({
    id: `july:${state}`,
    assignmentId: 'july',
    state,
    createdAt: BEFORE_OPEN,
  }));
}

async function launchPhone(options = {}) {
  const phone = await launchStores({
    user: buildUser(),
    surveyAssignments: [ASSIGNMENT],
    ...options,
  });
  return { ...phone, ...phone.appStore.getState().userGroup.stores };
}

function listScheduledIds() {
  return [...notificationCenter.scheduledById.keys()];
}

function listActiveIds() {
  return [...notificationCenter.shownById.keys(), ...listScheduledIds()];
}

beforeEach(() => {
  notificationCenter.permission = { granted: true, canAskAgain: true };
});

describe('launch', () => {
  it('registers without a prompt when permission was granted outside the app', async () => {
    notificationCenter.permission.granted = false;
    const { services, reminders } = await launchPhone();
    const register = jest.spyOn(services.pushService, 'register');
    notificationCenter.permission.granted = true;

    await reminders.getState().refresh();

    expect(register).toHaveBeenCalledTimes(1);
    expect(expoNotificationsMock.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('does not rewrite unchanged surveys or deliveries', async () => {
    await launchPhone({ reminders: buildReminders('open') });
    AsyncStorage.setItem.mockClear();

    await launchPhone({ reminders: buildReminders('open') });

    const writtenKeys = AsyncStorage.setItem.mock.calls.map(([key]) => key);
    expect(writtenKeys.filter((key) => /survey|reminder/.test(key))).toEqual([]);
  });
});

describe('delivery', () => {
  it('delivers only the current reminder to a new phone', async () => {
    await launchPhone({ reminders: buildReminders('upcoming', 'reportingActive', 'open') });

    expect(notificationCenter.deliveredIds).toEqual(['july:open']);
  });

  it('delivers a server reminder once across refreshes and restarts', async () => {
    const { appStore } = await launchPhone({ reminders: buildReminders('open') });

    await appStore.getState().refreshStores();
    await launchPhone({ reminders: buildReminders('open') });

    expect(notificationCenter.deliveredIds).toEqual(['july:open']);
  });

  it('does not repeat a scheduled reminder that appeared while the app was closed', async () => {
    await launchPhone({ now: BEFORE_OPEN });
    notificationCenter.receiveListener = undefined;
    deliverScheduledNotifications(new Date(ASSIGNMENT.openAt));

    await launchPhone({ reminders: buildReminders('open') });

    expect(notificationCenter.deliveredIds).toEqual(['july:open']);
  });

  it('does not reschedule a reminder that the system delivered early', async () => {
    const { reminders } = await launchPhone({ now: BEFORE_OPEN });
    deliverScheduledNotifications(new Date(ASSIGNMENT.openAt));

    await reminders.getState().refresh();

    expect(listScheduledIds()).toEqual(['july:missed']);
  });

  it('replaces the scheduled reminder when openAt moves into the past', async () => {
    await launchPhone({ now: BEFORE_OPEN });

    await launchPhone({
      now: BEFORE_OPEN,
      surveyAssignments: [{ ...ASSIGNMENT, openAt: BEFORE_OPEN }],
      reminders: buildReminders('open'),
    });

    expect(notificationCenter.deliveredIds).toEqual(['july:open']);
    expect(listScheduledIds()).toEqual(['july:missed']);
  });

  it('retries a delivery that the system rejected', async () => {
    const { server, survey, reminders } = await launchPhone();
    server.reminders = buildReminders('open');
    expoNotificationsMock.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Rejected'));
    await survey.getState().refresh();

    await reminders.getState().refresh();

    expect(notificationCenter.deliveredIds).toEqual(['july:open']);
  });

  it('restores the schedule from storage while requests stall', async () => {
    await launchPhone({ now: BEFORE_OPEN });
    notificationCenter.scheduledById.clear();

    await launchPhone({ now: BEFORE_OPEN, network: 'stalled' });

    expect(listScheduledIds()).toEqual(['july:open', 'july:missed']);
  });

  it('caps the timer delay of a transition that is more than 24 days away', async () => {
    const { survey } = await launchPhone({ now: '2026-04-01T07:00:00.000Z' });
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    await survey.getState().refresh();

    expect(setTimeoutSpy).toHaveBeenLastCalledWith(expect.any(Function), 24 * DAY_MS);
    setTimeoutSpy.mockRestore();
  });
});

describe('cancellation', () => {
  it.each(['signOut', 'deleteAccount'])('cancels and dismisses on %s', async (actionName) => {
    const { appStore } = await launchPhone({ reminders: buildReminders('open') });
    expect(listActiveIds()).toEqual(['july:open', 'july:missed']);

    await appStore.getState()[actionName]();

    expect(listActiveIds()).toEqual([]);
  });

  it('cancels a reminder whose scheduling is in flight at sign-out', async () => {
    expoNotificationsMock.scheduleNotificationAsync.mockImplementationOnce(async (request) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      notificationCenter.scheduledById.set(request.identifier, request);
    });
    const { appStore } = await launchPhone();

    await Promise.all([appStore.getState().signOut(), jest.advanceTimersByTimeAsync(1000)]);

    expect(listActiveIds()).toEqual([]);
  });

  it('cancels and dismisses on submission, without waiting for a refresh', async () => {
    const { server, survey } = await launchPhone({ reminders: buildReminders('open') });
    server.handlers.submitSurvey = () => {
      server.network = 'stalled';
      return { ...ASSIGNMENT, state: 'completed' };
    };

    await survey.getState().submitSurvey('july', { hasFished: false, trips: [] });
    await jest.advanceTimersByTimeAsync(0);

    expect(listActiveIds()).toEqual([]);
  });

  it('cancels and dismisses when reminders are turned off', async () => {
    const { reminders } = await launchPhone({ reminders: buildReminders('open') });

    await reminders.getState().setRemindersEnabled(false);

    expect(listActiveIds()).toEqual([]);
  });

  it('reschedules without redelivering when reminders are turned on again', async () => {
    const { reminders } = await launchPhone({ reminders: buildReminders('open') });
    await reminders.getState().setRemindersEnabled(false);

    await reminders.getState().setRemindersEnabled(true);

    expect(listActiveIds()).toEqual(['july:missed']);
  });
});
