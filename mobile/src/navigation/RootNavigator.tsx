import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useAppLocale } from '../locales';
import { useSessionStore } from '../stores/session';
import { useTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const { colors, colorScheme } = useTheme();
  // A new locale remounts every screen, and the saved state returns the user to the same one.
  const localeTag = useAppLocale((locale) => locale.tag);
  const [navigationState, setNavigationState] = useState<NavigationState>();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.background },
  };
  return (
    <NavigationContainer
      key={localeTag}
      initialState={navigationState}
      onStateChange={setNavigationState}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}
