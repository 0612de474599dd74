import type { Schema } from '../api/types';
import { calculateBackoffMs } from './backoff';

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const SESSION_REVOKED_CODE = 4401;

/** `disabled` is the app's own choice: the phone is offline, or the app is in the background. */
export type DisconnectReason = 'disabled' | 'failed' | 'sessionRevoked';

interface ConnectionOptions {
  url: string;
  token: string;
  onEvent: (event: Schema<'ServerEvent'>) => void;
  /** Also called for an attempt that never connected. */
  onDisconnect: (reason: DisconnectReason) => void;
}

export interface Connection {
  /** While enabled, the connection is kept open and reopened with backoff. */
  setEnabled: (isEnabled: boolean) => void;
  /** Drops the event unless the server has sent `ready`. */
  sendEvent: (event: Schema<'ClientEvent'>) => void;
}

export function createConnection({
  url,
  token,
  onEvent,
  onDisconnect,
}: ConnectionOptions): Connection {
  let socket: WebSocket | null = null;
  let isEnabled = false;
  let isReady = false;
  let failureCount = 0;
  // One step is due at a time: the next attempt, the next ping, or the timeout of either.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function openSocket(): void {
    socket = new WebSocket(url, ['chat.v1', `bearer.${token}`]);
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) =>
      scheduleReconnect(code === SESSION_REVOKED_CODE ? 'sessionRevoked' : 'failed');
    scheduleStep(() => scheduleReconnect('failed'), RESPONSE_TIMEOUT_MS);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    const closingSocket = socket;
    if (closingSocket) {
      closingSocket.onmessage = null;
      closingSocket.onclose = null;
      // Android ignores `close` during the handshake, and the socket would keep the user online.
      closingSocket.onopen = () => closingSocket.close();
      closingSocket.close();
    }
    socket = null;
    isReady = false;
  }

  function scheduleReconnect(reason: DisconnectReason): void {
    closeSocket();
    failureCount += 1;
    scheduleStep(openSocket, calculateBackoffMs(failureCount));
    onDisconnect(reason);
  }

  function handleEvent(event: Schema<'ServerEvent'>): void {
    if (event.type === 'ready') {
      isReady = true;
      failureCount = 0;
    }
    scheduleStep(sendPing, PING_INTERVAL_MS);
    onEvent(event);
  }

  function sendPing(): void {
    sendEvent({ type: 'ping' });
    scheduleStep(() => scheduleReconnect('failed'), RESPONSE_TIMEOUT_MS);
  }

  function sendEvent(event: Schema<'ClientEvent'>): void {
    if (isReady) {
      socket?.send(JSON.stringify(event));
    }
  }

  function setEnabled(nextIsEnabled: boolean): void {
    if (nextIsEnabled === isEnabled) {
      return;
    }
    isEnabled = nextIsEnabled;
    failureCount = 0;
    if (isEnabled) {
      openSocket();
    } else {
      closeSocket();
      onDisconnect('disabled');
    }
  }

  return { setEnabled, sendEvent };
}
