import { ReminderSync } from '../features/learn';
import { RootStack } from '../ui/navigation/root-stack';

export { CrashScreen as ErrorBoundary } from '../ui/navigation/crash-screen';

/** A deep link opens above the tabs, so that going back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <>
      <RootStack />
      <ReminderSync />
    </>
  );
}
