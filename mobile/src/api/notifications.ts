import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../services';
import { callApi } from './client';
import type { Schema } from './types';

type Settings = Schema<'NotificationSettings'>;

const settingsKey = ['notificationSettings'];
const REGISTRATION_STALE_TIME_MS = 60 * 60 * 1000;

export function useNotificationSettings(): UseQueryResult<Settings> {
  return useQuery({
    queryKey: settingsKey,
    queryFn: () => callApi((client) => client.GET('/me/notification-settings')),
  });
}

export function useUpdateNotificationSetting(
  name: keyof Settings,
): UseMutationResult<Settings, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isOn) =>
      callApi((client) => client.PATCH('/me/notification-settings', { body: { [name]: isOn } })),
    onSuccess: (settings) => queryClient.setQueryData(settingsKey, settings),
    // Quick taps reach the server in their order.
    scope: { id: 'notificationSettings' },
  });
}

/**
 * Gives the session this phone's push token. The call is idempotent and runs as a query, which
 * repeats it after a failure and on a later return to the app, when the token may have changed.
 */
export function usePushRegistration(isEnabled: boolean): void {
  const { push } = useServices();
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: async () => {
      const token = await push.register();
      await callApi((client) => client.PUT('/me/push-token', { body: { token } }));
      return token;
    },
    enabled: isEnabled,
    staleTime: REGISTRATION_STALE_TIME_MS,
    meta: { isTransient: true },
  });
}
