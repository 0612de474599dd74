import type { Schema } from '../../src/api/types';

type Message = Schema<'Message'>;

export const OWN_USER_ID = 'own-user';

/** The client's side of one connection to `FakeChatServer`. */
interface FakeSocket {
  onopen: (() => void) | null;
  onmessage: ((event: { data: string }) => void) | null;
  onclose: ((event: { code: number }) => void) | null;
  isOpen: boolean;
}

/**
 * Follows docs/chat.md on Jest's fake timers, for faults that a real server cannot be made to
 * produce on demand. It replaces the global `WebSocket` and `fetch`.
 */
export class FakeChatServer {
  readonly messages: Message[] = [];
  readonly receivedEvents: Schema<'ClientEvent'>[] = [];
  readonly sockets: FakeSocket[] = [];
  isReachable = true;
  /** Each entry answers one `message.send`. */
  sendErrors: Omit<Schema<'ApiError'>, 'message'>[] = [];
  isFrameLost: (event: Schema<'ClientEvent'> | Schema<'ServerEvent'>) => boolean = () => false;
  getLatencyMs = () => 10;

  constructor() {
    const server = this;
    const WebSocket = class implements FakeSocket {
      onopen = null;
      onmessage = null;
      onclose = null;
      isOpen = true;
      constructor() {
        server.acceptSocket(this);
      }
      send(frame: string) {
        server.receiveFrame(this, JSON.parse(frame));
      }
      close() {
        this.isOpen = false;
      }
    };
    Object.assign(globalThis, {
      WebSocket,
      fetch: (request: Request) => this.handleRequest(request),
    });
  }

  dropConnections(code = 1006) {
    for (const socket of this.sockets.filter(({ isOpen }) => isOpen)) {
      socket.isOpen = false;
      socket.onclose?.({ code });
    }
  }

  /** Ends the handshake as Android does, also for a socket that was closed during it. */
  completeHandshake(socket: FakeSocket) {
    socket.isOpen = true;
    socket.onopen?.();
  }

  /** Each frame has its own latency, so one can overtake another. */
  emitEvent(event: Schema<'ServerEvent'>, sockets = this.sockets) {
    for (const socket of sockets.filter(({ isOpen }) => isOpen && !this.isFrameLost(event))) {
      const data = JSON.stringify(event);
      setTimeout(() => socket.isOpen && socket.onmessage?.({ data }), this.getLatencyMs());
    }
  }

  listMessages(conversationId: string) {
    return this.messages.filter((message) => message.conversationId === conversationId);
  }

  storeMessage(senderId: string, content: Schema<'NewMessage'>) {
    const { conversationId, clientMessageId, body = '', imageKey = null } = content;
    let message = this.messages.find((stored) => stored.clientMessageId === clientMessageId);
    if (!message) {
      message = {
        id: clientMessageId,
        conversationId,
        senderId,
        clientMessageId,
        body,
        imageKey,
        sequence: this.listMessages(conversationId).length + 1,
        sentAt: new Date().toISOString(),
        isDeleted: false,
        state: 'sent',
      };
      this.messages.push(message);
    }
    this.emitEvent({ type: 'message.new', message });
    return message;
  }

  private acceptSocket(socket: FakeSocket) {
    this.sockets.push(socket);
    if (this.isReachable) {
      this.emitEvent({ type: 'ready' }, [socket]);
    } else {
      setTimeout(() => this.dropConnections(), this.getLatencyMs());
    }
  }

  private receiveFrame(socket: FakeSocket, event: Schema<'ClientEvent'>) {
    if (this.isFrameLost(event)) {
      return;
    }
    // A frame in transit arrives even if its socket closes meanwhile.
    setTimeout(() => {
      this.receivedEvents.push(event);
      if (event.type === 'ping') {
        this.emitEvent({ type: 'pong' }, [socket]);
      } else if (event.type === 'message.send') {
        this.emitEvent(this.handleSend(event), [socket]);
      }
    }, this.getLatencyMs());
  }

  private handleSend(content: Schema<'NewMessage'>): Schema<'ServerEvent'> {
    const ids = {
      conversationId: content.conversationId,
      clientMessageId: content.clientMessageId,
    };
    const error = this.sendErrors.shift();
    if (error) {
      return { type: 'error', message: 'injected failure', ...error, ...ids };
    }
    const { sequence } = this.storeMessage(OWN_USER_ID, content);
    return { type: 'message.state', state: 'sent', userId: OWN_USER_ID, sequence, ...ids };
  }

  private async handleRequest(request: Request) {
    const { pathname, searchParams } = new URL(request.url);
    const messages = this.listMessages(pathname.split('/')[2] ?? '');
    const items = searchParams.has('after')
      ? messages.slice(Number(searchParams.get('after')))
      : messages.slice(-Number(searchParams.get('limit'))).reverse();
    await new Promise((resolve) => setTimeout(resolve, this.getLatencyMs()));
    return Response.json({ items, nextCursor: null });
  }
}
