import type { Reminder } from '../../src/domain/learn/reminder';
import type { Notifications } from '../../src/services/notifications';

export class FakeNotifications implements Notifications {
  isGranted = false;
  /** The user's answer to the permission prompt. */
  isPromptAccepted = true;
  reminders: Reminder[] = [];
  /** A tap that no listener has received, such as the one that launches the app. */
  hasPendingTap = false;
  private tapListener: (() => void) | undefined;

  hasPermission = async () => this.isGranted;

  requestPermission = jest.fn(async () => (this.isGranted ||= this.isPromptAccepted));

  openSystemSettings = jest.fn(async () => {});

  replaceReminders = jest.fn(async (reminders: Reminder[]) => {
    this.reminders = reminders;
  });

  subscribeToTaps(listener: () => void) {
    this.tapListener = listener;
    if (this.hasPendingTap) this.tapReminder();
    return () => (this.tapListener = undefined);
  }

  tapReminder() {
    this.hasPendingTap = !this.tapListener;
    this.tapListener?.();
  }
}
