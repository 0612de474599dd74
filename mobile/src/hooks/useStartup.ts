import { Gabarito_700Bold } from '@expo-google-fonts/gabarito/700Bold';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { setApiUrl } from '../api/client';
import { useAppLocale } from '../locales';
import { resolveLocale } from '../locales/languages';
import { receiveLink } from '../navigation/listingLinks';
import { useServices, type Services } from '../services';
import { hydrateStores } from '../stores/persistedStore';
import { usePreferences } from '../stores/preferences';
import { useSessionStore } from '../stores/session';
import { restoreSession } from '../stores/sessionLifecycle';
import { DISPLAY_FONT } from '../theme';

/** Connects the app to the phone's services. Returns true once the first screen can be shown. */
export function useStartup(): boolean {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isRestored, setIsRestored] = useState(false);
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT]: Gabarito_700Bold });

  useEffect(() => {
    setApiUrl(services.apiUrl);
    const subscriptions = [
      services.system.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
      services.system.subscribeToForeground((isFocused) => focusManager.setFocused(isFocused)),
      // Android keeps the app running while the user changes the phone's language.
      services.system.subscribeToForeground(() => applyLocale(services)),
      usePreferences.subscribe(() => applyLocale(services)),
      services.system.subscribeToLinks(receiveLink),
      useSessionStore.subscribe(({ wasRevoked }) => {
        if (wasRevoked) {
          void services.tokenStorage.deleteToken();
        }
      }),
    ];
    restoreState(services).then(() => setIsRestored(true), showBoundary);
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services, showBoundary]);

  return isRestored && (isFontLoaded || fontError !== null);
}

function applyLocale({ system }: Services): void {
  useAppLocale.setState(
    resolveLocale(usePreferences.getState().language, system.getLanguageTags()),
  );
}

async function restoreState(services: Services): Promise<void> {
  await hydrateStores();
  await restoreSession(services);
}
