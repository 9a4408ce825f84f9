import { type ReactNode, useEffect } from 'react';

import type { ThemePreference } from '../domain/settings/settings';
import type { ColorScheme } from '../services/services';
import { useServices } from '../services/services-context';
import { ThemeProvider } from '../ui/theme/theme-provider';
import { useSettings } from '../user-data/user-data-context';

const COLOR_SCHEMES: Record<ThemePreference, ColorScheme> = {
  system: 'unspecified',
  light: 'light',
  sepia: 'light',
  dark: 'dark',
};

/** Applies the theme and font size settings to the app and to the system's own dialogs. */
export function SettingsThemeProvider({ children }: { children: ReactNode }) {
  const { setColorScheme } = useServices();
  const { theme, fontScale } = useSettings();
  useEffect(() => setColorScheme(COLOR_SCHEMES[theme]), [setColorScheme, theme]);
  return (
    <ThemeProvider preference={theme} fontScale={fontScale}>
      {children}
    </ThemeProvider>
  );
}
