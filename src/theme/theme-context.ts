import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Theme, themes } from './tokens';

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Theme['colors']) => T,
): () => T {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(themes.dark.colors)),
    light: StyleSheet.create(buildStyles(themes.light.colors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}
