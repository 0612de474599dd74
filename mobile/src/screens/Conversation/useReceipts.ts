import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Schema } from '../../api/types';
import { useChatClient } from '../../chat/ChatProvider';
import { getLastContiguousSequence } from '../../chat/history';
import { removeMessage } from '../../chat/outbox';
import { useIsConnected } from '../../chat/presence';
import { advanceReceipt } from '../../chat/receipts';
import { useServices } from '../../services';

/** Sends the user's read mark, and applies the acknowledgements that the socket has missed. */
export function useReceipts(
  { id: conversationId, otherMember }: Schema<'Conversation'>,
  history: Schema<'Message'>[],
): void {
  const client = useChatClient();
  const { files } = useServices();
  const isFocused = useIsFocused();
  // The socket is closed in the background, where nothing is read.
  const isConnected = useIsConnected();
  const sequence = getLastContiguousSequence(history);

  useEffect(() => {
    if (isFocused && isConnected && sequence > 0) {
      client.sendEvent({ type: 'read', conversationId, sequence });
    }
  }, [client, conversationId, isConnected, isFocused, sequence]);

  useEffect(() => {
    advanceReceipt(conversationId, 'delivered', otherMember.deliveredSequence);
    advanceReceipt(conversationId, 'read', otherMember.readSequence);
  }, [conversationId, otherMember]);

  useEffect(() => {
    history
      .filter(({ senderId }) => senderId !== otherMember.id)
      .forEach(({ clientMessageId }) => removeMessage(files, clientMessageId));
  }, [files, history, otherMember.id]);
}
