import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { readData } from '../../dev/client/api';
import type { SignedInUser } from '../../dev/client/users';
import { createPersistOptions } from '../src/api/cachePersistence';
import { createQueryClient } from '../src/api/queryClient';
import { hydrateStores } from '../src/stores/persistedStore';
import { startSession } from '../src/stores/sessionLifecycle';
import { createFakeServices } from './support/fakeServices';
import { pressButton, renderApp } from './support/renderApp';
import { createSeeker } from './support/users';

const STORAGE_KEY = 'account/query-cache';

/** Signs `user` in, and stores a cache with one query for each entry, the oldest first. */
async function persistCache(user: SignedInUser, dataByKey: Record<string, unknown>) {
  await hydrateStores();
  await startSession(createFakeServices(), { token: user.token, userId: user.id });
  const client = createQueryClient();
  Object.entries(dataByKey).forEach(([key, data], index) =>
    client.setQueryData([key], data, { updatedAt: index + 1 }),
  );
  const { persister, buster } = createPersistOptions(user.id);
  await persister.persistClient({ buster, timestamp: Date.now(), clientState: dehydrate(client) });
}

function createLargeEntries(count: number) {
  const text = '家'.repeat(100_000);
  return Object.fromEntries(Array.from({ length: count }, (_, index) => [`large${index}`, text]));
}

describe('the offline cache', () => {
  it('stays under 2 MB', async () => {
    await persistCache(await createSeeker(), createLargeEntries(20));

    expect(Buffer.byteLength(await AsyncStorage.getItem(STORAGE_KEY))).toBeLessThan(2_000_000);
  });

  it('keeps the current user when newer results fill it', async () => {
    await persistCache(await createSeeker(), {
      currentUser: { displayName: 'Ana' },
      ...createLargeEntries(70),
    });

    expect(await AsyncStorage.getItem(STORAGE_KEY)).toContain('"displayName":"Ana"');
  });

  it('is dropped by the restart after one of its values crashed the app', async () => {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const user = await createSeeker();
    const account = await readData(user.api.GET('/me'));
    await persistCache(user, { currentUser: { ...account, roles: null } });
    await renderApp(user);

    await pressButton('Restart Semestead');

    expect(await screen.findByRole('tab', { name: 'Search' })).toBeOnTheScreen();
  });
});
