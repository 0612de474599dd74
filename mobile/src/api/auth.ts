import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getLanguage } from '../locales';
import { useServices } from '../services';
import { endSession, startSession } from '../stores/sessionLifecycle';
import { callApi } from './client';
import type { Schema } from './types';

export function useRequestSignInCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email) =>
      callApi((client) => client.POST('/auth/start', { body: { email, locale: getLanguage() } })),
    meta: { handlesError: true },
  });
}

export function useSignIn(): UseMutationResult<void, Error, Schema<'VerifySignInRequest'>> {
  const services = useServices();
  return useMutation({
    mutationFn: async (body) => {
      const { token, user } = await callApi((client) => client.POST('/auth/verify', { body }));
      await startSession(services, { token, userId: user.id });
    },
    meta: { handlesError: true },
  });
}

/** Needs a connection: only the server can revoke the token and stop this phone's pushes. */
export function useSignOut(): UseMutationResult<void, Error, Schema<'SignOutRequest'>> {
  const services = useServices();
  return useMutation({
    mutationFn: async (body) => {
      await callApi((client) => client.POST('/auth/sign-out', { body }));
      await endSession(services);
    },
  });
}
