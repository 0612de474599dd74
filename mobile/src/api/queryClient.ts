import { MutationCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { getText } from '../locales';
import { showToast } from '../stores/toast';
import { getErrorText } from './errorText';
import { hasConnectionReason, hasErrorCode, isRetryable } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query out of the offline cache. */
      isTransient?: boolean;
      /** Keeps only this many of an array's last items in the offline cache. */
      persistedTailLength?: number;
    };
    /** `handlesError` turns the error toast off, for a form that shows the error itself. */
    mutationMeta: { handlesError?: boolean };
  }
}

const STALE_TIME_MS = 15_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Offline browsing needs results that no screen shows at the moment.
        gcTime: Infinity,
        // After a timeout the user has waited long enough, and gets the retry button.
        retry: (failureCount, error) =>
          failureCount === 0 && isRetryable(error) && !hasConnectionReason(error, 'timeout'),
      },
      // An offline write fails at once. By default it would be paused and sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, variables, _onMutateResult, mutation) => {
        if (hasConnectionReason(error, 'sessionEnded') || hasErrorCode(error, 'unauthenticated')) {
          return;
        }
        if (hasConnectionReason(error, 'offline')) {
          showErrorToast(error);
        } else if (!mutation.meta?.handlesError) {
          // A second failure arrives here again, so the rejected promise needs no handling.
          showErrorToast(error, () => void mutation.execute(variables).catch(() => undefined));
        }
      },
    }),
  });
}

/** Unlike `invalidateQueries`, also repeats a first fetch, whose answer may predate a change. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Offers `retry` when another attempt may succeed. */
export function showErrorToast(error: unknown, retry?: () => void): void {
  const action =
    retry && isRetryable(error) ? { label: getText('common.retry'), onPress: retry } : undefined;
  showToast({ message: getErrorText(error), tone: 'error', action });
}
