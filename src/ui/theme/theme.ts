import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import type { CoverColor } from '../../domain/library/document';
import { COLORS, type Colors, COVER_BACKGROUNDS, DARK_DOCUMENT_COLORS, type ThemeName } from './colors';
import { createTypography, type Typography } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The color that marks a document's group on `background` or `surface`. */
  documentColors: Record<CoverColor, string>;
  typography: Typography;
}

export function createTheme(name: ThemeName, fontScale: number): Theme {
  const isDark = name === 'dark';
  return {
    isDark,
    colors: COLORS[name],
    documentColors: isDark ? DARK_DOCUMENT_COLORS : COVER_BACKGROUNDS,
    typography: createTypography(fontScale),
  };
}

export const ThemeContext = createContext(createTheme('light', 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** One for each call of `createStylesHook`. */
const styleSheetGetters: ((theme: Theme) => unknown)[] = [];

/** Returns a hook that gives the style sheet for the current theme, created once for each theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyleSheet(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  styleSheetGetters.push(getStyleSheet);
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}

/** Creates the style sheets of all loaded modules for `theme`, ahead of the first render that uses them. */
export function preloadStyleSheets(theme: Theme): void {
  for (const getStyleSheet of styleSheetGetters) getStyleSheet(theme);
}
