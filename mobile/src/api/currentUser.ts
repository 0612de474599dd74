import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { useServices } from '../services';
import type { LocalFile } from '../services/files';
import { callApi } from './client';
import { uploadMedia } from './media';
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
    onSuccess: (user, patch) => {
      queryClient.setQueryData(currentUserKey, user);
      // Distances, the deck and the verification all depend on the university and the city.
      if (patch.universityId !== undefined || patch.cityId !== undefined) {
        void queryClient.invalidateQueries();
      }
    },
    meta,
  });
}

/** Uploads `file` as the user's photo. Null removes the photo. */
export function useChangeAvatar(): UseMutationResult<User, Error, LocalFile | null> {
  const { files } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (file) => {
      const avatarKey = file && (await uploadMedia(files, { file, category: 'avatar' }));
      return callApi((client) => client.PATCH('/me', { body: { avatarKey } }));
    },
    onSuccess: (user, file) => {
      queryClient.setQueryData(currentUserKey, user);
      if (file) {
        files.deleteFile(file);
      }
    },
  });
}
