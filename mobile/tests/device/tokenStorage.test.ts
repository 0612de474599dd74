import * as SecureStore from 'expo-secure-store';

import { deviceTokenStorage } from '../../src/services/device/tokenStorage';

jest.mock('expo-secure-store');

it('returns null for a token that the keystore cannot decrypt', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('could not decrypt the value'));

  expect(await deviceTokenStorage.readToken()).toBeNull();
});
