import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The prefix of every storage key whose value belongs to the signed-in account. */
export const ACCOUNT_KEY_PREFIX = 'account/';

const storeHydrators: (() => Promise<void> | void)[] = [];

function createPersistedStore<State extends object>(
  storageKey: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: storageKey,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State>) }),
    }),
  );
  storeHydrators.push(store.persist.rehydrate);
  return store;
}

/** Creates a persisted store for settings of the phone, which outlive a sign-out. */
export function createDeviceStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  return createPersistedStore(`device/${name}`, initialState);
}

/** Creates a persisted store, such as a draft or the outbox, that a sign-out erases. */
export function createAccountStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  return createPersistedStore(`${ACCOUNT_KEY_PREFIX}${name}`, initialState);
}

/** Sets each store to its stored state, or to its initial state when none is stored. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(storeHydrators.map((hydrate) => hydrate()));
}

export async function eraseAccountStores(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
  await hydrateStores();
}
