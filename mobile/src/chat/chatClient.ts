import type { QueryClient } from '@tanstack/react-query';

import { buildApiUrl } from '../api/client';
import {
  conversationKeys,
  fetchConversationList,
  refreshListingAddress,
} from '../api/conversations';
import { currentUserKey } from '../api/currentUser';
import { uploadMedia } from '../api/media';
import { cacheMessage, messageKeys } from '../api/messages';
import { restartQueries } from '../api/queryClient';
import type { Schema } from '../api/types';
import { viewingKeys } from '../api/viewings';
import type { FileService } from '../services/files';
import type { Session } from '../stores/session';
import { createConnection, type Connection, type DisconnectReason } from './connection';
import { removeMessage } from './outbox';
import { createOutboxSender } from './outboxSender';
import { resetPresence, setPresence } from './presence';
import { advanceReceipt } from './receipts';
import { emitServerEvent } from './serverEvents';
import { clearAllTyping, clearTyping, createTypingThrottle, showTyping } from './typing';

/** A burst of events refreshes the list and the badge once. */
const OVERVIEW_REFRESH_DELAY_MS = 300;

export interface ChatClient extends Connection {
  /** Call it on each keystroke. */
  reportTyping: (conversationId: string) => void;
}

/** Joins one session's socket to the outbox, the query cache and the chat stores. */
export function createChatClient(
  { token, userId }: Session,
  queryClient: QueryClient,
  files: FileService,
): ChatClient {
  const { setEnabled, sendEvent } = createConnection({
    url: buildApiUrl('/ws').replace(/^http/, 'ws'),
    token,
    onEvent: handleEvent,
    onDisconnect: handleDisconnect,
  });
  const sender = createOutboxSender({
    sendEvent,
    uploadImage: (file) => uploadMedia(files, { file, category: 'message' }),
  });
  let overviewTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleOverviewRefresh(): void {
    overviewTimer ??= setTimeout(() => {
      overviewTimer = undefined;
      void restartQueries(queryClient, conversationKeys.overview);
    }, OVERVIEW_REFRESH_DELAY_MS);
  }

  function acknowledgeMessage({ conversationId, sequence }: Schema<'Message'>): void {
    sendEvent({ type: 'delivered', conversationId, sequence });
  }

  async function fetchMissedMessages(): Promise<void> {
    void restartQueries(queryClient, messageKeys.all);
    await restartQueries(queryClient, conversationKeys.all);
    // Without this acknowledgement a message is only pushed as well, so a failure needs no retry.
    const conversations = await fetchConversationList(queryClient).catch(() => []);
    for (const { lastMessage, unreadCount } of conversations) {
      if (lastMessage?.state === 'sent' && unreadCount > 0) {
        acknowledgeMessage(lastMessage);
      }
    }
  }

  function receiveMessage(message: Schema<'Message'>): void {
    cacheMessage(queryClient, message);
    if (message.senderId === userId) {
      removeMessage(files, message.clientMessageId);
    } else {
      clearTyping(message.conversationId);
      acknowledgeMessage(message);
    }
    refreshListingAddress(queryClient, message.conversationId);
    if (message.event === 'listing_rented') {
      void restartQueries(queryClient, conversationKeys.detail(message.conversationId));
    }
    scheduleOverviewRefresh();
  }

  function receiveState(event: Extract<Schema<'ServerEvent'>, { type: 'message.state' }>): void {
    if (event.state === 'sent') {
      removeMessage(files, event.clientMessageId ?? '');
    } else if (event.userId !== userId) {
      advanceReceipt(event.conversationId, event.state, event.sequence);
    } else if (event.state === 'read') {
      scheduleOverviewRefresh();
    }
  }

  function handleEvent(event: Schema<'ServerEvent'>): void {
    switch (event.type) {
      case 'ready':
        resetPresence(true);
        sender.handleConnect();
        void fetchMissedMessages();
        break;
      case 'message.new':
        receiveMessage(event.message);
        break;
      case 'message.state':
        receiveState(event);
        break;
      case 'message.deleted':
        void queryClient.resetQueries({ queryKey: messageKeys.history(event.conversationId) });
        scheduleOverviewRefresh();
        break;
      case 'typing':
        showTyping(event.conversationId);
        break;
      case 'presence':
        setPresence(event.userId, event);
        break;
      case 'conversation.closed':
        resetPresence(true);
        // The messages of a deleted account must leave the cache too.
        void queryClient.resetQueries({ queryKey: messageKeys.history(event.conversationId) });
        void restartQueries(queryClient, conversationKeys.all);
        break;
      case 'viewings.changed':
        void restartQueries(queryClient, viewingKeys.all);
        break;
      case 'error':
        sender.handleErrorEvent(event);
        break;
    }
    emitServerEvent(event);
  }

  function handleDisconnect(reason: DisconnectReason): void {
    clearTimeout(overviewTimer);
    overviewTimer = undefined;
    resetPresence(false);
    clearAllTyping();
    sender.handleDisconnect(reason);
    if (reason === 'sessionRevoked') {
      // The answer tells a sign-out from a suspension.
      void queryClient.invalidateQueries({ queryKey: currentUserKey });
    }
  }

  return {
    setEnabled,
    sendEvent,
    reportTyping: createTypingThrottle((conversationId) =>
      sendEvent({ type: 'typing', conversationId }),
    ),
  };
}
