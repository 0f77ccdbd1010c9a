import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type AppTheme } from './themes';

export const AppThemeContext = createContext(LIGHT_THEME);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create<Styles>(createStyles(DARK_THEME));
  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
