type Listener = ((event: unknown) => void) | undefined;

/** The operating system's notification state. Like the phone's storage, it lasts for one test. */
export const notificationCenter = createNotificationCenter();

function createNotificationCenter() {
  return {
    permission: { granted: false, canAskAgain: true },
    /** The user's answer to the permission prompt. */
    isPromptAccepted: true,
    scheduledById: new Map(),
    shownById: new Map(),
    /** The id of every notification that has appeared, in order. */
    deliveredIds: [] as string[],
    lastResponse: null as unknown,
    receiveListener: undefined as Listener,
    tapListener: undefined as Listener,
  };
}

export function resetNotificationCenter() {
  Object.assign(notificationCenter, createNotificationCenter());
}

function showNotification(request: { identifier: string }) {
  notificationCenter.shownById.set(request.identifier, request);
  notificationCenter.deliveredIds.push(request.identifier);
  notificationCenter.receiveListener?.({ request });
}

/** Shows the notifications that are scheduled at or before `instant`. */
export function deliverScheduledNotifications(instant = new Date()) {
  for (const [id, request] of notificationCenter.scheduledById) {
    if (request.trigger.date > instant) continue;
    notificationCenter.scheduledById.delete(id);
    showNotification(request);
  }
}

export function tapNotification(id: string) {
  const response = { notification: { request: notificationCenter.shownById.get(id) } };
  notificationCenter.shownById.delete(id);
  notificationCenter.lastResponse = response;
  notificationCenter.tapListener?.(response);
}

function setListener(name: 'receiveListener' | 'tapListener', listener: Listener) {
  notificationCenter[name] = listener;
  return { remove: () => (notificationCenter[name] = undefined) };
}

export const expoNotificationsMock = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => notificationCenter.permission,
  requestPermissionsAsync: jest.fn(async () => {
    const { permission, isPromptAccepted } = notificationCenter;
    if (!permission.granted && permission.canAskAgain)
      notificationCenter.permission = { granted: isPromptAccepted, canAskAgain: isPromptAccepted };
    return notificationCenter.permission;
  }),
  scheduleNotificationAsync: jest.fn(async (request) => {
    if (request.trigger.date) notificationCenter.scheduledById.set(request.identifier, request);
    else showNotification(request);
  }),
  cancelScheduledNotificationAsync: async (id: string) =>
    notificationCenter.scheduledById.delete(id),
  cancelAllScheduledNotificationsAsync: async () => notificationCenter.scheduledById.clear(),
  dismissNotificationAsync: async (id: string) => notificationCenter.shownById.delete(id),
  dismissAllNotificationsAsync: async () => notificationCenter.shownById.clear(),
  addNotificationReceivedListener: (listener: Listener) => setListener('receiveListener', listener),
  addNotificationResponseReceivedListener: (listener: Listener) =>
    setListener('tapListener', listener),
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse: () => (notificationCenter.lastResponse = null),
};
