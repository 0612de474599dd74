import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getText } from '../locales';
import { useServices } from '../services';
import { getSessionToken } from '../stores/session';
import { endSession } from '../stores/sessionLifecycle';
import { showToast } from '../stores/toast';
import { buildApiUrl, buildAuthorizationHeaders, callApi } from './client';
import { ConnectionError } from './errors';

/** Downloads the user's data and opens the system's share sheet. */
export function useDataExport(): UseMutationResult<void, Error, void> {
  const { files } = useServices();
  return useMutation({
    mutationFn: async () => {
      try {
        await files.shareRemoteFile({
          url: buildApiUrl('/me/export'),
          headers: buildAuthorizationHeaders(getSessionToken()),
          fileName: 'semestead-data.json',
        });
      } catch (cause) {
        // A failed download does not expose the response. This request throws the actual reason.
        await callApi((client) => client.GET('/me/export'));
        throw new ConnectionError('unreachable', cause);
      }
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      await callApi((client) => client.DELETE('/me'));
      await endSession(services);
      showToast({ message: getText('accountData.deletion.done') });
    },
    meta: { handlesError: true },
  });
}
