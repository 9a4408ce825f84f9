import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { ContentContext } from '../content/content-context';
import { AudioProvider } from '../features/audio';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/services-context';
import { ErrorScreen } from '../ui/error-screen';
import { SnackbarProvider } from '../ui/snackbar';
import { ThemeProvider } from '../ui/theme/theme-provider';
import { TouchBlockerProvider } from '../ui/touch-blocker';
import { UserDataContext } from '../user-data/user-data-context';
import { SettingsThemeProvider } from './settings-theme-provider';
import { startApp, type Stores } from './start-app';
import { UserDataPreloader } from './user-data-preloader';

type StartupState = { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; stores: Stores };

/** Opens both databases behind the splash screen, then provides them, the services and the theme to `children`. */
export function AppShell({ services, children }: { services: Services; children: ReactNode }) {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (startup.status !== 'loading') return hideSplashScreen();
    startApp(services).then(
      (stores) => setStartup({ status: 'ready', stores }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services, startup.status]);

  if (startup.status === 'loading') return null;
  if (startup.status === 'failed') {
    return (
      <ThemeProvider preference="system" fontScale={1}>
        <ErrorScreen
          title="The app could not start"
          message="Nothing you saved has been changed. If your phone is low on storage, free some and try again."
          error={startup.error}
          onRetry={() => setStartup({ status: 'loading' })}
        />
      </ThemeProvider>
    );
  }
  return (
    <ServicesContext value={services}>
      <ContentContext value={startup.stores.content}>
        <UserDataContext value={startup.stores.userData}>
          <UserDataPreloader />
          <SettingsThemeProvider>
            <SnackbarProvider>
              <TouchBlockerProvider>
                <AudioProvider>{children}</AudioProvider>
              </TouchBlockerProvider>
            </SnackbarProvider>
          </SettingsThemeProvider>
        </UserDataContext>
      </ContentContext>
    </ServicesContext>
  );
}
