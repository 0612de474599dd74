import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { callApi } from './client';
import type { Schema } from './types';

type User = Schema<'User'>;

export const currentUserKey = ['currentUser'];

export function useCurrentUserQuery(): UseQueryResult<User> {
  return useQuery({
    queryKey: currentUserKey,
    queryFn: () => callApi((client) => client.GET('/me')),
  });
}

export const CurrentUserContext = createContext<User | null>(null);

/** Returns the signed-in account. Every screen behind sign-in can rely on it being loaded. */
export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser must be called below CurrentUserContext');
  }
  return user;
}

export function useUpdateCurrentUser(
  meta: { handlesError?: boolean } = {},
): UseMutationResult<User, Error, Schema<'UserPatch'>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => callApi((client) => client.PATCH('/me', { body })),
    onSuccess: (user) => queryClient.setQueryData(currentUserKey, user),
    meta,
  });
}
