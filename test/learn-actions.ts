import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { CardState } from '../src/domain/learn/card-state';
import type { Settings } from '../src/domain/settings/settings';
import { DOUBLE_TAP_TIMEOUT_MS } from '../src/ui/touch-blocker';
import type { UserData } from '../src/user-data/user-data';
import type { TestServices } from './create-test-services';
import { flushUpdates, press } from './render-app';

/** Returns a `seedUserData` function. */
export function seedProgress(cardStates: CardState[], settings: Partial<Settings> = {}) {
  return async (userData: UserData) => {
    await userData.settings.updateSettings(settings);
    for (const cardState of cardStates) await userData.cardStates.saveCardState(cardState);
  };
}

/** Moves the clock and the timers forward together. */
export async function advanceTime({ clock }: TestServices, durationMs: number) {
  clock.now = new Date(clock.now.getTime() + durationMs);
  // The asynchronous form lets RxDB's periodic cleanup finish. Left pending, it would block closing the database.
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export async function expireDoubleTapGuard() {
  await act(async () => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));
}

/** Presses each button in turn, at a pace that is not a double tap. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await screen.findByRole('button', { name });
    await expireDoubleTapGuard();
    await press(name);
  }
}

export async function foregroundApp() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}
