import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Uploads } from '../components/uploads/useUploads';
import { callApi } from './client';
import { hasErrorCode } from './errors';
import type { Schema } from './types';

type OwnProfile = Schema<'OwnRoommateProfile'>;

export const roommateKeys = {
  all: ['roommates'],
  ownProfile: ['roommates', 'ownProfile'],
  decks: ['roommates', 'deck'],
  matches: ['roommates', 'matches'],
  profiles: ['roommates', 'profile'],
};

/** The data is null for a user who has no profile yet. */
export function useOwnRoommateProfile(
  options: { refetchOnMount?: 'always' } = {},
): UseQueryResult<OwnProfile | null> {
  return useQuery({
    ...options,
    queryKey: roommateKeys.ownProfile,
    queryFn: () =>
      callApi((client) => client.GET('/me/roommate-profile')).catch((error: unknown) => {
        if (hasErrorCode(error, 'not_found')) {
          return null;
        }
        throw error;
      }),
  });
}

function saveProfile(body: OwnProfile): Promise<OwnProfile> {
  return callApi((client) => client.PUT('/me/roommate-profile', { body }));
}

/** Every score depends on the user's own answers. */
function storeProfile(queryClient: QueryClient, profile: OwnProfile): void {
  queryClient.setQueryData(roommateKeys.ownProfile, profile);
  void queryClient.resetQueries({ queryKey: roommateKeys.decks });
  void queryClient.invalidateQueries({ queryKey: roommateKeys.matches });
  void queryClient.invalidateQueries({ queryKey: roommateKeys.profiles });
}

export function useSaveRoommateProfile(
  photoUploads: Uploads,
): UseMutationResult<OwnProfile, Error, OwnProfile> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profile) =>
      photoUploads.sendWithKeys((photoKeys) => saveProfile({ ...profile, photoKeys })),
    onSuccess: (profile) => storeProfile(queryClient, profile),
    meta: { handlesError: true },
  });
}

/** Reads the profile first: a cached copy could undo a visibility set on another phone. */
export function useResumeRoommateProfile(): UseMutationResult<OwnProfile, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const profile = await callApi((client) => client.GET('/me/roommate-profile'));
      return saveProfile({ ...profile, active: true });
    },
    onSuccess: (profile) => storeProfile(queryClient, profile),
  });
}

export function useRoommateProfile(userId: string): UseQueryResult<Schema<'RoommateProfile'>> {
  return useQuery({
    queryKey: [...roommateKeys.profiles, userId],
    queryFn: () =>
      callApi((client) =>
        client.GET('/roommate-profiles/{userId}', { params: { path: { userId } } }),
      ),
    // What the user may see changes with a match, an unmatch or a block.
    gcTime: 0,
    meta: { isTransient: true },
  });
}
