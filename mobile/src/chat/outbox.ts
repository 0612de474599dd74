import { randomUUID } from 'expo-crypto';

import type { FileService, LocalFile } from '../services/files';
import { createAccountStore } from '../stores/persistedStore';

/** `refused`: the conversation takes no messages. `invalid`: the server rejects this content. */
export type SendFailure = 'refused' | 'invalid' | 'repeatedErrors';

/** A message that the server has not confirmed. It is queued unless it has a `failure`. */
export interface OutgoingMessage {
  clientMessageId: string;
  conversationId: string;
  body: string;
  /** The message's own copy, because an upload expires before a long wait ends. */
  image?: LocalFile;
  queuedAt: string;
  failure?: SendFailure;
}

/** Oldest first. */
export const useOutbox = createAccountStore<{ messages: OutgoingMessage[] }>('outbox', {
  messages: [],
});

export function enqueueMessage(
  content: Pick<OutgoingMessage, 'conversationId' | 'body' | 'image'>,
): void {
  const message = { ...content, clientMessageId: randomUUID(), queuedAt: new Date().toISOString() };
  useOutbox.setState(({ messages }) => ({ messages: [...messages, message] }));
}

function findOutgoingMessage(clientMessageId: string | null): OutgoingMessage | undefined {
  return useOutbox
    .getState()
    .messages.find((message) => message.clientMessageId === clientMessageId);
}

/** Returns the oldest queued message of each conversation. */
export function listNextMessages(): OutgoingMessage[] {
  const messagesByConversation = new Map<string, OutgoingMessage>();
  for (const message of useOutbox.getState().messages) {
    if (!message.failure && !messagesByConversation.has(message.conversationId)) {
      messagesByConversation.set(message.conversationId, message);
    }
  }
  return [...messagesByConversation.values()];
}

/** Also applies to the later messages of the conversation, so that none overtakes `first`. */
function setFailureFrom(first: OutgoingMessage, failure: SendFailure | undefined): void {
  const { messages } = useOutbox.getState();
  const firstIndex = messages.findIndex(
    ({ clientMessageId }) => clientMessageId === first.clientMessageId,
  );
  if (firstIndex >= 0) {
    useOutbox.setState({
      messages: messages.map((message, index) =>
        index >= firstIndex && message.conversationId === first.conversationId
          ? { ...message, failure }
          : message,
      ),
    });
  }
}

export function failMessage(message: OutgoingMessage, failure: SendFailure): void {
  setFailureFrom(message, failure);
}

export function retryMessage(message: OutgoingMessage): void {
  setFailureFrom(message, undefined);
}

/** Removes a confirmed or discarded message, and deletes its image. */
export function removeMessage(files: FileService, clientMessageId: string): void {
  const removedMessage = findOutgoingMessage(clientMessageId);
  if (!removedMessage) {
    return;
  }
  useOutbox.setState(({ messages }) => ({
    messages: messages.filter((message) => message !== removedMessage),
  }));
  if (removedMessage.image) {
    files.deleteFile(removedMessage.image);
  }
}
