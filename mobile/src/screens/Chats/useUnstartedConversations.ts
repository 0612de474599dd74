import { useQueries } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { conversationKeys, fetchConversation } from '../../api/conversations';
import type { Schema } from '../../api/types';
import { useOutbox } from '../../chat/outbox';

/** Returns the conversations whose first message is unsent, which the server does not list yet. */
export function useUnstartedConversations(): Schema<'Conversation'>[] {
  const conversationIds = useOutbox(
    useShallow(({ messages }) => [...new Set(messages.map((message) => message.conversationId))]),
  );
  return useQueries({
    queries: conversationIds.map((id) => ({
      queryKey: conversationKeys.detail(id),
      queryFn: () => fetchConversation(id),
    })),
    combine: (queries) =>
      queries.flatMap(({ data, isError }) =>
        data?.lastMessage === null && !isError ? [data] : [],
      ),
  });
}
