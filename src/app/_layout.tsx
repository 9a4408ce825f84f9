export { RootStack as default, CrashScreen as ErrorBoundary } from '../ui/navigation/root-stack';

/** A deep link opens above the tabs, so that going back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };
