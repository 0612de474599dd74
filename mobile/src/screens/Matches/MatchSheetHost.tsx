import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useUnseenMatches } from '../../api/matches';
import { roommateKeys } from '../../api/roommates';
import type { Schema } from '../../api/types';
import { useServerEvent } from '../../chat/serverEvents';
import { MatchSheet } from './MatchSheet';

/** Shows each new match once, on whatever screen is open: live, or at the next start. */
export function MatchSheetHost(): ReactElement | null {
  const queryClient = useQueryClient();
  const [shownIds, setShownIds] = useState<string[]>([]);
  // A refetch must not take the match away from a sheet that is open or closing.
  const [match, setMatch] = useState<Schema<'Match'> | null>(null);
  const nextMatch = useUnseenMatches().data?.find(({ id }) => !shownIds.includes(id));
  if (nextMatch && !match) {
    setMatch(nextMatch);
    setShownIds([...shownIds, nextMatch.id]);
  }

  function refreshMatches(): void {
    void queryClient.invalidateQueries({ queryKey: roommateKeys.matches });
    void queryClient.invalidateQueries({ queryKey: roommateKeys.profiles });
  }
  useServerEvent('ready', refreshMatches);
  useServerEvent('match.new', refreshMatches);
  useServerEvent('conversation.closed', refreshMatches);

  return match && <MatchSheet key={match.id} match={match} onDone={() => setMatch(null)} />;
}
