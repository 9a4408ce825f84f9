import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { distinctUntilChanged, EMPTY, map, merge, Observable, startWith, switchMap, throttle } from 'rxjs';

import { useContent } from '../../../content/content-context';
import { useServices } from '../../../services/services-context';
import { useShowSnackbar } from '../../../ui/snackbar';
import type { LiveValue } from '../../../user-data/live-value';
import type { UserData } from '../../../user-data/user-data';
import { useUserData } from '../../../user-data/user-data-context';
import { createReminderSync } from './create-reminder-sync';

/** Keeps the scheduled reminders current, and opens Review when one is tapped. Mount it once, after the navigator. */
export function ReminderSync() {
  const services = useServices();
  const content = useContent();
  const userData = useUserData();
  const showSnackbar = useShowSnackbar();

  useEffect(() => services.notifications.subscribeToTaps(() => router.navigate('/review')), [services]);

  useEffect(() => {
    const reportFailure = () => showSnackbar({ message: 'Couldn’t update your reminders' });
    const syncReminders = createReminderSync({ services, content, userData });
    // `throttle` runs one sync at a time, and merges the triggers that arrive meanwhile into one more.
    const subscription = observeSyncTriggers(userData)
      .pipe(throttle(() => syncReminders().catch(reportFailure), { leading: true, trailing: true }))
      .subscribe();
    return () => subscription.unsubscribe();
  }, [services, content, userData, showSnackbar]);

  return null;
}

/** Emits at once, then on foregrounding and on each change that affects reminders, whoever wrote it. */
function observeSyncTriggers({ settings, cardStates }: UserData): Observable<unknown> {
  const foregroundEvents = new Observable<void>((subscriber) => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && subscriber.next());
    return () => subscription.remove();
  });
  const dataChanges = observeChanges(settings).pipe(
    startWith(undefined),
    map(() => settings.getValue()),
    distinctUntilChanged(
      (previous, current) =>
        previous.reminderOn === current.reminderOn &&
        previous.reminderTime === current.reminderTime &&
        previous.enabledDecks.join() === current.enabledDecks.join(),
    ),
    // The card states are not even loaded while the reminder is off.
    switchMap(({ reminderOn }) => (reminderOn ? observeChanges(cardStates) : EMPTY).pipe(startWith(undefined))),
  );
  return merge(foregroundEvents, dataChanges);
}

function observeChanges(liveValue: LiveValue<unknown>): Observable<void> {
  return new Observable((subscriber) => liveValue.subscribe(() => subscriber.next()));
}
