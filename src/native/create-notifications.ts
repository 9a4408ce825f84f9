import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking } from 'react-native';

import type { Reminder } from '../domain/learn/reminder';
import type { Notifications } from '../services/notifications';

const CHANNEL_ID = 'reminders';

export function createNotifications(): Notifications {
  // Without a handler, a reminder that arrives while the app is open is discarded.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => isGranted(await getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows the prompt only once the app has a channel.
      await createChannel();
      return isGranted(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
    },
    openSystemSettings: () => Linking.openSettings(),
    async replaceReminders(reminders) {
      await cancelAllScheduledNotificationsAsync();
      if (reminders.length === 0) return;
      // An import can turn reminders on without a permission request.
      await createChannel();
      for (const reminder of reminders) await scheduleReminder(reminder);
    },
    subscribeToTaps(listener) {
      const handleTap = () => {
        clearLastNotificationResponse();
        listener();
      };
      if (getLastNotificationResponse()) handleTap();
      const subscription = addNotificationResponseReceivedListener(handleTap);
      return () => subscription.remove();
    },
  };
}

/** On Android, `granted` reflects the runtime permission alone; `status` also reflects the app's notification switch. */
function isGranted({ status }: NotificationPermissionsStatus): boolean {
  return status === PermissionStatus.GRANTED;
}

/** Does nothing on iOS. */
function createChannel() {
  return setNotificationChannelAsync(CHANNEL_ID, { name: 'Daily reminder', importance: AndroidImportance.DEFAULT });
}

function scheduleReminder({ time, title, body }: Reminder) {
  return scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
  });
}
