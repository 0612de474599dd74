import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement, type ReactNode } from 'react';

import { createPersistOptions } from './cachePersistence';
import { createQueryClient } from './queryClient';

interface QueryProviderProps {
  userId: string | undefined;
  children: ReactNode;
}

/** Holds one account's cache. Give it `userId` as its key, so that the next account starts empty. */
export function QueryProvider({ userId, children }: QueryProviderProps): ReactElement {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
