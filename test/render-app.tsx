import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppShell } from '../src/root/app-shell';
import { startApp } from '../src/root/start-app';
import type { UserData } from '../src/user-data/user-data';
import { useUserData } from '../src/user-data/user-data-context';
import { createTestServices, type TestServices } from './create-test-services';

interface RenderAppOptions {
  services?: TestServices;
  /** Stores user data before the app launches. */
  seedUserData?: (userData: UserData) => Promise<unknown>;
}

const IDLE_QUEUE_DRAIN_MS = 100;

let mountedUserData: UserData | undefined;

function UserDataProbe({ onMount }: { onMount: (userData: UserData) => void }) {
  onMount(useUserData());
  return null;
}

/** Mounts the whole app at `url` without waiting for it to start. */
export function mountApp(url: string, services: TestServices) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppShell services={services}>
      <UserDataProbe onMount={(userData) => (mountedUserData = userData)} />
      {children}
    </AppShell>
  );
  return renderRouter('src/app', { initialUrl: url, wrapper });
}

/** Launches the whole app at `url`, on the sample library, and resolves when the screen is showing. */
export async function renderApp(url: string, { services = createTestServices(), seedUserData }: RenderAppOptions = {}) {
  if (seedUserData) {
    const { userData } = await startApp(services);
    await seedUserData(userData);
    await userData.close();
  }
  const { getPathname } = mountApp(url, services);
  await waitFor(() => expect(mountedUserData).toBeDefined());
  await flushUpdates();
  return { services, userData: mountedUserData as UserData, getPathname };
}

/** Unmounts the app and closes its user database. It runs after every test; call it earlier to test a relaunch. */
export async function closeApp() {
  if (!mountedUserData) return;
  await cleanupAsync();
  // RxDB's idle queue never resumes if its fake timer is discarded, and closing waits on that queue and on a timer.
  await jest.advanceTimersByTimeAsync(IDLE_QUEUE_DRAIN_MS);
  jest.useRealTimers();
  await mountedUserData.close();
  mountedUserData = undefined;
}

/** Runs the pending promise callbacks and the React updates that they cause. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

/** Presses the control with the accessible `name`, once it is on screen. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}
