import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as WebBrowser from 'expo-web-browser';
import { Appearance, AppState, Linking, Share } from 'react-native';

import type { HapticKind, SystemService } from '../system';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function createDeviceSystemService(apiUrl: string): SystemService {
  // By default NetInfo probes a Google address, and Android reports its own probe of one.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    // A failing server is no reason to tell users that they are offline.
    reachabilityTest: async (response) => response.ok || response.status >= 500,
  });

  return {
    subscribeToConnectivity(listener) {
      // Both values are null until they are known, which counts as online.
      const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      // iOS reports no change of network that happens while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
    subscribeToForeground(listener) {
      // iOS reports "inactive" under a permission prompt, while the app is still on screen.
      listener(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },
    subscribeToLinks(listener) {
      void Linking.getInitialURL().then((url) => url && listener(url));
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    applyAppearance(preference) {
      Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
    },
    openAppSettings: () => Linking.openSettings(),
    async openWebPage(url) {
      await WebBrowser.openBrowserAsync(url);
    },
    async shareText(message) {
      await Share.share({ message });
    },
    playHaptic(kind) {
      void HAPTIC_EFFECTS[kind]();
    },
  };
}
