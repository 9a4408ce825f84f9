import type { Reminder } from '../domain/learn/reminder';

/** Local notifications. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, if the system still allows one. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Schedules `reminders` and cancels every other pending one. Calls must not overlap. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Calls `listener` for each tap on a reminder, the one that launched the app included. Returns the unsubscriber. */
  subscribeToTaps(listener: () => void): () => void;
}
