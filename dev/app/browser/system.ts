import type { LocationService } from '@semestead/mobile/src/services/map';
import type { SystemService, TokenStorage } from '@semestead/mobile/src/services/system';

import { readLaunchOption } from './launchOptions';

const TOKEN_STORAGE_KEY = 'dev.sessionToken';
const LOCATION_TIMEOUT_MS = 10_000;

export const fakeTokenStorage: TokenStorage = {
  async readToken() {
    return localStorage.getItem(TOKEN_STORAGE_KEY);
  },
  async writeToken(token) {
    localStorage.setItem(TOKEN_STORAGE_KEY, token);
  },
  async deleteToken() {
    localStorage.removeItem(TOKEN_STORAGE_KEY);
  },
};

export const fakeSystemService: SystemService = {
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
  subscribeToForeground(listener) {
    function reportVisibility(): void {
      listener(document.visibilityState === 'visible');
    }
    document.addEventListener('visibilitychange', reportVisibility);
    reportVisibility();
    return () => document.removeEventListener('visibilitychange', reportVisibility);
  },
  subscribeToLinks(listener) {
    const link = readLaunchOption('link');
    if (link) {
      listener(link);
    }
    return () => undefined;
  },
  getLanguageTags: () => [...navigator.languages],
  applyAppearance(preference) {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
  async openAppSettings() {
    console.info("[dev] A phone opens the app's settings here.");
  },
  async openWebPage(url) {
    window.open(url, '_blank', 'noopener');
  },
  async shareText(text) {
    console.info(`[dev] A phone opens its share sheet with: ${text}`);
  },
  playHaptic(kind) {
    console.debug(`[dev] Haptic feedback: ${kind}`);
  },
};

export const fakeLocationService: LocationService = {
  getCurrentCoordinate() {
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        () => resolve(null),
        { timeout: LOCATION_TIMEOUT_MS },
      );
    });
  },
};
