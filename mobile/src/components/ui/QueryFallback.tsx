import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorView } from './ErrorView';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch: () => unknown };
  skeleton: ReactElement;
}

/** True if `query` is offline, or has an error and is not being retried. */
export function hasQueryFailed(query: QueryFallbackProps['query']): boolean {
  return query.isPaused || (query.error !== null && !query.isFetching);
}

/** What to show while a query has no data: its skeleton, its error, or the offline state. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  if (hasQueryFailed(query)) {
    return <ErrorView error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
