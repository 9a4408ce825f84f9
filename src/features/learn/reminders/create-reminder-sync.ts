import { isSameDay } from 'date-fns/isSameDay';

import type { Content } from '../../../content/content';
import { listDecks } from '../../../content/deck-queries';
import { filterEnabledDecks, listStartedCards } from '../../../domain/learn/deck';
import { planReminders, type Reminder } from '../../../domain/learn/reminder';
import type { Services } from '../../../services/services';
import type { UserData } from '../../../user-data/user-data';

interface ReminderSyncInput {
  services: Pick<Services, 'clock' | 'notifications'>;
  content: Content;
  userData: UserData;
}

/**
 * Returns a function that makes the reminder setting agree with the permission, and the pending reminders with the
 * current user data. Its first call always writes the schedule; later calls write only a changed one.
 */
export function createReminderSync(input: ReminderSyncInput): () => Promise<void> {
  let writtenScheduleJson: string | undefined;

  async function writeSchedule(reminders: Reminder[]): Promise<void> {
    const scheduleJson = JSON.stringify(reminders);
    if (scheduleJson === writtenScheduleJson) return;
    // A failed write leaves the pending reminders unknown.
    writtenScheduleJson = undefined;
    await input.services.notifications.replaceReminders(reminders);
    writtenScheduleJson = scheduleJson;
  }

  return async () => {
    await syncPermission(input);
    await rebuildSchedule(input, writeSchedule);
  };
}

async function syncPermission({ services, userData: { settings, uiState } }: ReminderSyncInput): Promise<void> {
  const { reminderOn } = settings.getValue();
  const isGranted = await services.notifications.hasPermission();
  if (isGranted && uiState.getValue().isReminderBlocked) await uiState.setValue('isReminderBlocked', false);
  if (!isGranted && reminderOn) {
    await uiState.setValue('isReminderBlocked', true);
    await settings.updateSettings({ reminderOn: false });
  }
}

async function rebuildSchedule(
  { services, content, userData }: ReminderSyncInput,
  writeSchedule: (reminders: Reminder[]) => Promise<void>,
): Promise<void> {
  const { reminderOn, reminderTime, enabledDecks } = userData.settings.getValue();
  const result = userData.cardStates.getValue();
  // The pending reminders stay until the card states have loaded, which starts another sync.
  if (reminderOn && result.status !== 'ready') return;
  const startedCards =
    reminderOn && result.status === 'ready'
      ? listStartedCards(filterEnabledDecks(listDecks(content), enabledDecks), result.cardStates)
      : [];

  const now = services.clock.getNow();
  const previousTimes = userData.uiState.getValue().reminderTimes;
  const lastDeliveryTime = previousTimes
    .map((time) => new Date(time))
    .find((time) => time <= now && isSameDay(time, now));
  const reminders = planReminders({ startedCards, reminderTime, lastDeliveryTime, now });
  await writeSchedule(reminders);

  const times = [lastDeliveryTime, ...reminders.map(({ time }) => time)].flatMap((time) => time?.toISOString() ?? []);
  if (times.join() !== previousTimes.join()) await userData.uiState.setValue('reminderTimes', times);
}
