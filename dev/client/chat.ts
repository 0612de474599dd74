import { readData, type Schemas } from './api.ts';
import type { StackAddress } from './devService.ts';
import type { SignedInUser } from './users.ts';

type ServerEvent = Schemas['ServerEvent'];

/** A user's phone without the app. It acknowledges nothing by itself. */
interface ChatSocket {
  sendEvent(event: Schemas['ClientEvent']): void;
  /** Resolves once the server has stored the message. */
  sendMessage(conversationId: string, body: string, imageKey?: string): Promise<void>;
  close(): void;
}

export async function openChatSocket(stack: StackAddress, user: SignedInUser): Promise<ChatSocket> {
  const url = `${stack.apiUrl.replace(/^http/, 'ws')}/ws`;
  const socket = new WebSocket(url, ['chat.v1', `bearer.${user.token}`]);

  function waitForEvent(isExpected: (event: ServerEvent) => boolean): Promise<void> {
    return new Promise((resolve, reject) => {
      socket.onclose = ({ code }) => reject(new Error(`socket closed with code ${code}`));
      socket.onmessage = ({ data }) => {
        const event: ServerEvent = JSON.parse(data);
        if (event.type === 'error') {
          reject(new Error(event.message));
        } else if (isExpected(event)) {
          resolve();
        }
      };
    });
  }

  function sendEvent(event: Schemas['ClientEvent']): void {
    socket.send(JSON.stringify(event));
  }

  await waitForEvent((event) => event.type === 'ready');
  return {
    sendEvent,
    sendMessage(conversationId, body, imageKey) {
      const clientMessageId = crypto.randomUUID();
      sendEvent({ type: 'message.send', conversationId, clientMessageId, body, imageKey });
      return waitForEvent((event) => event.type === 'message.state' && event.state === 'sent');
    },
    close: () => socket.close(),
  };
}

/** Connects, sends each of `bodies` in order, and disconnects. */
export async function sendMessages(
  stack: StackAddress,
  sender: SignedInUser,
  conversationId: string,
  ...bodies: string[]
): Promise<void> {
  const socket = await openChatSocket(stack, sender);
  for (const body of bodies) {
    await socket.sendMessage(conversationId, body);
  }
  socket.close();
}

/** Sends the first message about a listing, and returns the id of the conversation. */
export async function startConversation(
  stack: StackAddress,
  enquirer: SignedInUser,
  listingId: string,
  body = 'Is the room still free?',
): Promise<string> {
  const { id } = await readData(enquirer.api.POST('/conversations', { body: { listingId } }));
  await sendMessages(stack, enquirer, id, body);
  return id;
}

/** Returns the texts that the server has stored, oldest first. A photo has an empty text. */
export async function listMessageBodies(user: SignedInUser, id: string): Promise<string[]> {
  const params = { path: { id }, query: { after: 0, limit: 100 } };
  const { items } = await readData(user.api.GET('/conversations/{id}/messages', { params }));
  return items.map((message) => message.body);
}
