import { format } from 'date-fns/format';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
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
    replaceReminders,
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

/** Cancels the obsolete reminders last, so that closing the app during the call cannot leave none. */
async function replaceReminders(reminders: Reminder[]): Promise<void> {
  // An import can turn reminders on without a permission request.
  if (reminders.length > 0) await createChannel();
  for (const reminder of reminders) await scheduleReminder(reminder);

  const identifiers = reminders.map(({ time }) => getIdentifier(time));
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!identifiers.includes(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
}

/** One identifier for each local day. Both platforms replace a pending notification that has the same identifier. */
function getIdentifier(time: Date): string {
  return format(time, 'yyyy-MM-dd');
}

function scheduleReminder({ time, title, body }: Reminder) {
  return scheduleNotificationAsync({
    identifier: getIdentifier(time),
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
  });
}
