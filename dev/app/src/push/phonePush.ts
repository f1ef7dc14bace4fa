import type { PushPermission, PushService } from '@certspar/app/src/services/push';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { REMINDER } from './reminder';

/** Names the request, its channel and its category, which may hold neither `:` nor `-`. */
const ID = 'daily_question';

// On Android 13 `granted` stays true after notifications are switched off, but `status` does not.
function permissionOf(reply: Notifications.NotificationPermissionsStatus): PushPermission {
  if (reply.status === 'granted') return 'granted';
  return reply.canAskAgain ? 'denied' : 'blocked';
}

async function prepare(): Promise<void> {
  // Android 13 asks for permission only once there is a channel.
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(ID, { name: 'Daily Question', importance });
  }
  // Android shows three buttons at most, so one opens the four choices.
  await Notifications.setNotificationCategoryAsync(ID, [
    { identifier: 'answer', buttonTitle: REMINDER.action, options: { opensAppToForeground: true } },
  ]);
}

/** Reminders that the phone schedules by itself, with no server and no vendor. */
export function createPhonePush(): PushService {
  // Every change waits for this, which also keeps them in the order in which they were asked for.
  const prepared = prepare();
  let lastAnswered: number | undefined;

  // Without a handler, a reminder that comes while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

    async register() {
      await prepared;
      return permissionOf(await Notifications.requestPermissionsAsync());
    },

    async schedule(time) {
      await prepared;
      await Notifications.scheduleNotificationAsync({
        identifier: ID,
        content: { title: REMINDER.title, body: REMINDER.body, categoryIdentifier: ID },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour: Number(time.slice(0, 2)),
          minute: Number(time.slice(3)),
          channelId: ID,
        },
      });
    },

    async cancel() {
      await prepared;
      await Notifications.cancelScheduledNotificationAsync(ID);
      await Notifications.dismissNotificationAsync(ID);
    },

    onAction(answer) {
      function respond(response: Notifications.NotificationResponse | null) {
        if (response?.notification.request.identifier !== ID) return;
        Notifications.clearLastNotificationResponse();
        // A tap that starts the app can come both ways. Only its date tells one day's from the next.
        if (response.notification.date === lastAnswered) return;
        lastAnswered = response.notification.date;
        // Android leaves a notification standing when one of its buttons is pressed.
        void Notifications.dismissNotificationAsync(ID);
        answer();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(respond);
      respond(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
