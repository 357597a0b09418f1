import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/locales/i18n';

import { pushEventSchema, type PushEvent, type PushHandler, type PushService } from './pushService';

const CHANNEL_ID = 'survey-reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('surveys.notifications.reminders'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestNotification(
  event: PushEvent,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const { id, title, body } = event.message;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: event, sound: true },
    trigger,
  });
}

function emitEvent(notification: Notifications.Notification, handler: PushHandler): void {
  const { data: event } = pushEventSchema.safeParse(notification.request.content.data);
  if (event) handler(event);
}

/** Uses local notifications only: there is no push vendor, and no push token is requested. */
export function createExpoPushService(): PushService {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'requestable' : 'refused';
    },

    async register() {
      // Android 13 shows its prompt only once a channel exists.
      await createAndroidChannel();
      // On Android, even a request that shows no prompt can pause the activity.
      if ((await Notifications.getPermissionsAsync()).granted) return 'granted';
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'refused';
    },

    send: (userId, message) => requestNotification({ userId, message }, { channelId: CHANNEL_ID }),

    schedule: (userId, message, date) =>
      requestNotification(
        { userId, message },
        { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      ),

    async cancel(messageId) {
      await Notifications.cancelScheduledNotificationAsync(messageId);
      await Notifications.dismissNotificationAsync(messageId);
    },

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        emitEvent(notification, handler),
      );
      return () => subscription.remove();
    },

    onTap(handler) {
      function consumeResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        emitEvent(notification, handler);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) consumeResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
      return () => subscription.remove();
    },
  };
}
