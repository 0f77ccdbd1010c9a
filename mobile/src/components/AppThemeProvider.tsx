import { useEffect, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { usePreferences } from '../store/hooks';
import { DARK_THEME, LIGHT_THEME, AppThemeContext } from '../theme';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { theme } = usePreferences();
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  // Native pickers and share sheets follow this override. react-native-web has no such method.
  useEffect(() => Appearance.setColorScheme?.(theme === 'system' ? 'unspecified' : theme), [theme]);

  return (
    <AppThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </AppThemeContext>
  );
}
