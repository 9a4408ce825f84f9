import type { Reminder } from '../../src/domain/learn/reminder';
import type { Notifications } from '../../src/services/notifications';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Uses the browser's notification permission. Reminders arrive only while the page is open. */
export function createBrowserNotifications(): Notifications {
  const tapEvents = new EventTarget();
  let timeoutIds: number[] = [];

  function showReminder({ title, body }: Reminder) {
    new Notification(title, { body }).onclick = () => tapEvents.dispatchEvent(new Event('tap'));
  }

  return {
    hasPermission: async () => (await navigator.permissions.query({ name: 'notifications' })).state === 'granted',
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    openSystemSettings: async () => window.alert('In the preview, allow notifications in the browser’s site settings.'),
    async replaceReminders(reminders) {
      timeoutIds.forEach((timeoutId) => window.clearTimeout(timeoutId));
      timeoutIds = reminders
        .map((reminder) => ({ reminder, delayMs: reminder.time.getTime() - Date.now() }))
        .filter(({ delayMs }) => delayMs <= MAX_TIMEOUT_MS)
        .map(({ reminder, delayMs }) => window.setTimeout(() => showReminder(reminder), delayMs));
    },
    subscribeToTaps(listener) {
      tapEvents.addEventListener('tap', listener);
      return () => tapEvents.removeEventListener('tap', listener);
    },
  };
}
