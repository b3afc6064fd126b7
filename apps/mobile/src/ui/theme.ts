import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };
export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

/** True inside a `DarkThemeScope`. */
export const DarkThemeScopeContext = createContext(false);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per theme at module load, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
