import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { ACCOUNT_KEY_PREFIX } from '../stores/persistedStore';
import { useSessionStore } from '../stores/session';

const STORAGE_KEY = `${ACCOUNT_KEY_PREFIX}query-cache`;
/** Increase it when a cached response changes shape, so that an updated app drops the old cache. */
const CACHE_VERSION = 1;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Android cannot read a stored value over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_TOTAL_LENGTH = 650_000;
const MAX_QUERY_COUNT = 60;
const MAX_PAGE_COUNT = 2;

type StoredQuery = DehydratedState['queries'][number];

/** Stores the latest results of `userId` for offline use, for as long as that user is signed in. */
export function createPersistOptions(
  userId: string | undefined,
): PersistQueryClientProviderProps['persistOptions'] {
  const isSignedIn = (): boolean =>
    userId !== undefined && useSessionStore.getState().session?.userId === userId;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeCache,
    storage: {
      getItem: (key) => (isSignedIn() ? AsyncStorage.getItem(key) : null),
      // Writes are throttled, so the last one can follow the sign-out.
      setItem: (key, value) => isSignedIn() && AsyncStorage.setItem(key, value),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  return {
    persister,
    buster: `${CACHE_VERSION}/${userId}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    },
  };
}

export function erasePersistedCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

function serializeCache(cache: PersistedClient): string {
  const candidates = [...cache.clientState.queries]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_QUERY_COUNT)
    .map(toStoredQuery);
  const queries: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= MAX_TOTAL_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** The app cannot start offline without the current user. */
function getPriority({ queryKey, state }: StoredQuery): number {
  return queryKey[0] === 'currentUser' ? Infinity : state.dataUpdatedAt;
}

/** Keeps the last good result of a query whose refetch failed, and marks it for a new fetch. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: limitStoredData(query),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function limitStoredData({ state: { data }, meta }: StoredQuery): unknown {
  if (meta?.persistedTailLength && Array.isArray(data)) {
    return data.slice(-meta.persistedTailLength);
  }
  return isPaged(data) ? takeFirstPages(data) : data;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function takeFirstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}
