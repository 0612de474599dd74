import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../services';
import { usePreferences } from '../stores/preferences';
import { darkColors, lightColors, ThemeContext, type Theme } from '.';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => system.applyAppearance(appearance), [appearance, system]);

  const theme = useMemo<Theme>(
    () =>
      isDark
        ? { colorScheme: 'dark', colors: darkColors }
        : { colorScheme: 'light', colors: lightColors },
    [isDark],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
