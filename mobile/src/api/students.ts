import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Uploads } from '../components/uploads/useUploads';
import { callApi } from './client';
import { currentUserKey } from './currentUser';
import { roommateKeys } from './roommates';
import type { Schema } from './types';

type StudentVerification = Schema<'StudentVerification'>;

export const studentVerificationKey = ['studentVerification'];

export function useStudentVerification(): UseQueryResult<StudentVerification> {
  return useQuery({
    queryKey: studentVerificationKey,
    queryFn: async ({ client: queryClient }) => {
      const verification = await callApi((client) => client.GET('/student/verification'));
      // A moderator's approval changes the account without any request of this phone.
      const user = queryClient.getQueryData<Schema<'User'>>(currentUserKey);
      if (user?.studentVerified !== (verification.status === 'verified')) {
        await queryClient.invalidateQueries({ queryKey: currentUserKey });
      }
      return verification;
    },
  });
}

export function useRequestStudentCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email) => callApi((client) => client.POST('/student/code', { body: { email } })),
    meta: { handlesError: true },
  });
}

export function useConfirmStudentCode(): UseMutationResult<Schema<'User'>, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code) => callApi((client) => client.POST('/student/confirm', { body: { code } })),
    onSuccess: (user) => {
      queryClient.setQueryData(currentUserKey, user);
      queryClient.setQueryData<StudentVerification>(studentVerificationKey, {
        status: 'verified',
        rejectReason: null,
      });
      void queryClient.invalidateQueries({ queryKey: roommateKeys.all });
    },
    meta: { handlesError: true },
  });
}

export function useSubmitStudentDocument(
  uploads: Uploads,
): UseMutationResult<StudentVerification, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      uploads.sendWithKeys(([documentKey = '']) =>
        callApi((client) => client.POST('/student/document', { body: { documentKey } })),
      ),
    onSuccess: (verification) => queryClient.setQueryData(studentVerificationKey, verification),
    meta: { handlesError: true },
  });
}
