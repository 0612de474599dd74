import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { restartQueries } from '../api/queryClient';
import { shortlistsKey, useShortlist } from '../api/shortlists';
import type { Schema } from '../api/types';
import { useServerEvent } from '../chat/serverEvents';

/** Fetches the shortlist again when either member changes it, or when the match may have ended. */
export function useLiveShortlist(matchId: string): UseQueryResult<Schema<'Shortlist'>> {
  const queryClient = useQueryClient();

  function refetchShortlist(): void {
    void restartQueries(queryClient, [...shortlistsKey, matchId]);
  }

  useServerEvent('ready', refetchShortlist);
  useServerEvent('conversation.closed', refetchShortlist);
  useServerEvent('shortlist.changed', (event) => {
    if (event.matchId === matchId) {
      refetchShortlist();
    }
  });
  // No event reports a change to a listing, a budget or a university.
  return useShortlist(matchId, 'always');
}
