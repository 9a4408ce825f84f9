import { isSameDay } from 'date-fns/isSameDay';

import type { Content } from '../../../content/content';
import { listDecks } from '../../../content/deck-queries';
import { filterEnabledDecks, listStartedCards } from '../../../domain/learn/deck';
import { planReminders } from '../../../domain/learn/reminder';
import type { Services } from '../../../services/services';
import type { UserData } from '../../../user-data/user-data';

interface ReminderSyncInput {
  services: Pick<Services, 'clock' | 'notifications'>;
  content: Content;
  userData: UserData;
}

/** Makes the reminder setting agree with the permission, and the pending reminders with the current user data. */
export async function syncReminders(input: ReminderSyncInput): Promise<void> {
  await syncPermission(input);
  await rebuildSchedule(input);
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

async function rebuildSchedule({ services, content, userData }: ReminderSyncInput): Promise<void> {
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
  await services.notifications.replaceReminders(reminders);

  const times = [lastDeliveryTime, ...reminders.map(({ time }) => time)].flatMap((time) => time?.toISOString() ?? []);
  if (times.join() !== previousTimes.join()) await userData.uiState.setValue('reminderTimes', times);
}
