import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorView } from './ErrorView';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch: () => unknown };
  skeleton: ReactElement;
}

/** What to show while a query has no data: its skeleton, its error, or the offline state. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  if (query.isPaused || (query.error && !query.isFetching)) {
    return <ErrorView error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
