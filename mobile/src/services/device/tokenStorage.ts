import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../system';

const TOKEN_KEY = 'sessionToken';

// iOS may start the app while the phone is locked. A backup must not move the token to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  // A token that the keystore cannot decrypt would fail every start. The next sign-in replaces it.
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS).catch(() => null),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
