import { ApiError } from '../api/errors';
import type { Schema } from '../api/types';
import { getText } from '../locales';
import type { LocalFile } from '../services/files';
import { showToast } from '../stores/toast';
import { formatDuration } from '../utils/dates';
import { calculateBackoffMs } from './backoff';
import type { DisconnectReason } from './connection';
import { failMessage, listNextMessages, useOutbox, type OutgoingMessage } from './outbox';

export const MAX_ERROR_COUNT = 6;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

type SendError = Pick<Schema<'ApiError'>, 'code' | 'fields' | 'retryAfterSeconds'>;

/** The progress of a conversation's oldest queued message. */
interface Delivery {
  message: OutgoingMessage;
  errorCount: number;
  imageKey?: string;
  isUploading?: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

interface SenderOptions {
  sendEvent: (event: Schema<'ClientEvent'>) => void;
  /** Returns the media key. */
  uploadImage: (image: LocalFile) => Promise<string>;
}

interface OutboxSender {
  handleConnect: () => void;
  handleDisconnect: (reason: DisconnectReason) => void;
  handleErrorEvent: (event: Schema<'ErrorEvent'>) => void;
}

/**
 * Sends one message of each conversation at a time, and repeats it until it leaves the outbox.
 * The server stores a `clientMessageId` once, so a repeat is harmless.
 */
export function createOutboxSender({ sendEvent, uploadImage }: SenderOptions): OutboxSender {
  const deliveries = new Map<string, Delivery>();
  let isConnected = false;
  let unsubscribeFromOutbox: (() => void) | undefined;

  function isCurrent(delivery: Delivery): boolean {
    return deliveries.get(delivery.message.clientMessageId) === delivery;
  }

  function scheduleStep(delivery: Delivery, step: () => void, delayMs: number): void {
    clearTimeout(delivery.timer);
    delivery.timer = setTimeout(step, delayMs);
  }

  /** Ends the deliveries of all other messages, and starts those that are missing. */
  function setDeliveries(messages: OutgoingMessage[]): void {
    for (const [id, delivery] of deliveries) {
      if (!messages.some((message) => message.clientMessageId === id)) {
        clearTimeout(delivery.timer);
        deliveries.delete(id);
      }
    }
    for (const message of messages) {
      if (!deliveries.has(message.clientMessageId)) {
        const delivery = { message, errorCount: 0 };
        deliveries.set(message.clientMessageId, delivery);
        attemptDelivery(delivery);
      }
    }
  }

  function attemptDelivery(delivery: Delivery): void {
    if (!isConnected || !isCurrent(delivery) || delivery.isUploading) {
      return;
    }
    const { conversationId, clientMessageId, body, image } = delivery.message;
    const { imageKey } = delivery;
    if (image && !imageKey) {
      void uploadThenSend(delivery, image);
      return;
    }
    scheduleStep(delivery, () => countError(delivery), ACKNOWLEDGEMENT_TIMEOUT_MS);
    sendEvent({ type: 'message.send', conversationId, clientMessageId, body, imageKey });
  }

  async function uploadThenSend(delivery: Delivery, image: LocalFile): Promise<void> {
    delivery.isUploading = true;
    try {
      delivery.imageKey = await uploadImage(image);
    } catch (error) {
      handleError(delivery, error instanceof ApiError ? error : { code: 'service_unavailable' });
      return;
    } finally {
      delivery.isUploading = false;
    }
    attemptDelivery(delivery);
  }

  function scheduleRetry(delivery: Delivery, delayMs: number): void {
    scheduleStep(delivery, () => attemptDelivery(delivery), delayMs);
  }

  function countError(delivery: Delivery): void {
    delivery.errorCount += 1;
    if (delivery.errorCount >= MAX_ERROR_COUNT) {
      failMessage(delivery.message, 'repeatedErrors');
    } else {
      scheduleRetry(delivery, calculateBackoffMs(delivery.errorCount));
    }
  }

  function handleError(delivery: Delivery, { code, fields, retryAfterSeconds }: SendError): void {
    if (!isCurrent(delivery)) {
      return;
    }
    if (code === 'rate_limited') {
      const seconds = retryAfterSeconds ?? 60;
      showToast({
        tone: 'error',
        message: getText('conversation.notice.rateLimited', {
          duration: formatDuration(seconds),
        }),
      });
      scheduleRetry(delivery, seconds * 1000);
    } else if (fields?.imageKey?.code === 'upload_expired') {
      delivery.imageKey = undefined;
      countError(delivery);
    } else if (code === 'internal_error' || code === 'service_unavailable') {
      countError(delivery);
    } else {
      const isRefused = code === 'conversation_closed' || code === 'not_found';
      failMessage(delivery.message, isRefused ? 'refused' : 'invalid');
    }
  }

  function watchOutbox(): void {
    unsubscribeFromOutbox ??= useOutbox.subscribe(() => setDeliveries(listNextMessages()));
    setDeliveries(listNextMessages());
  }

  return {
    handleConnect() {
      watchOutbox();
      isConnected = true;
      deliveries.forEach(attemptDelivery);
    },
    handleDisconnect(reason) {
      isConnected = false;
      if (reason === 'failed') {
        watchOutbox();
        [...deliveries.values()].forEach(countError);
      } else {
        // This also forgets the errors so far, which going offline may have caused.
        unsubscribeFromOutbox?.();
        unsubscribeFromOutbox = undefined;
        setDeliveries([]);
      }
    },
    handleErrorEvent(event) {
      const delivery = event.clientMessageId && deliveries.get(event.clientMessageId);
      if (delivery) {
        handleError(delivery, event);
      }
    },
  };
}
