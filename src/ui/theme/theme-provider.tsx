import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemePreference } from '../../domain/settings/settings';
import { createTheme, ThemeContext } from './theme';

interface ThemeProviderProps {
  preference: ThemePreference;
  fontScale: number;
  children: ReactNode;
}

export function ThemeProvider({ preference, fontScale, children }: ThemeProviderProps) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;
  const theme = useMemo(() => createTheme(themeName, fontScale), [themeName, fontScale]);

  // The native root view shows during rotation and screen transitions.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme.colors.background]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
