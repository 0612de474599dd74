import { enqueueMessage, retryMessage } from '../../src/chat/outbox';
import { MAX_ERROR_COUNT } from '../../src/chat/outboxSender';
import { useToastStore } from '../../src/stores/toast';
import { advanceSeconds, createClientWithServer, listOutbox, PHOTO } from '../support/chatClient';

const conversationId = 'conversation';
const SERVER_ERRORS = Array.from({ length: MAX_ERROR_COUNT }, () => ({
  code: 'internal_error' as const,
}));

function connectClient() {
  const context = createClientWithServer();
  context.client.setEnabled(true);
  return context;
}

describe('the outbox', () => {
  it('stores one message when the acknowledgement is lost', async () => {
    const { server } = connectClient();
    server.isFrameLost = ({ type }) => type === 'message.new' || type === 'message.state';
    enqueueMessage({ conversationId, body: 'Hello' });
    await advanceSeconds(1);

    server.isFrameLost = () => false;
    await advanceSeconds(15);

    expect(server.receivedEvents.filter(({ type }) => type === 'message.send')).toHaveLength(2);
    expect(server.messages).toHaveLength(1);
    expect(listOutbox()).toEqual([]);
  });

  it('does not hold one conversation behind the upload of another', async () => {
    const { server } = connectClient();

    enqueueMessage({ conversationId: 'other', body: '', image: PHOTO });
    enqueueMessage({ conversationId, body: 'Hello' });
    await advanceSeconds(1);

    expect(server.messages).toMatchObject([{ body: 'Hello' }]);
  });

  it('uploads a photo again when its upload has expired', async () => {
    const { server, files } = connectClient();
    const imageKey = { code: 'upload_expired' as const, message: 'expired' };
    server.sendErrors = [{ code: 'validation_failed', fields: { imageKey } }];

    enqueueMessage({ conversationId, body: '', image: PHOTO });
    await advanceSeconds(10);

    expect(files.uploadFile).toHaveBeenCalledTimes(2);
    expect(server.messages).toHaveLength(1);
  });

  it('deletes the copy of a photo once it is sent', async () => {
    const { files } = connectClient();

    enqueueMessage({ conversationId, body: '', image: PHOTO });
    await advanceSeconds(5);

    expect(files.deleteFile).toHaveBeenCalledWith(PHOTO);
  });

  it('keeps a rate-limited message queued', async () => {
    const { server } = connectClient();
    server.sendErrors = SERVER_ERRORS.map(() => ({ code: 'rate_limited', retryAfterSeconds: 30 }));

    enqueueMessage({ conversationId, body: 'Hello' });
    await advanceSeconds(MAX_ERROR_COUNT * 30 + 5);

    expect(server.messages).toHaveLength(1);
  });

  it('says when a rate-limited message will be sent', async () => {
    const { server } = connectClient();
    server.sendErrors = [{ code: 'rate_limited', retryAfterSeconds: 45 }];

    enqueueMessage({ conversationId, body: 'Hello' });
    await advanceSeconds(1);

    expect(useToastStore.getState().toast?.message).toMatch(/will go out in 45 seconds/);
  });

  it('does not count disconnections that end in going offline as errors', async () => {
    const { client, server } = createClientWithServer();
    server.isReachable = false;
    enqueueMessage({ conversationId, body: 'Hello' });

    for (let outageCount = 0; outageCount < MAX_ERROR_COUNT * 2; outageCount++) {
      client.setEnabled(true);
      await advanceSeconds(2);
      client.setEnabled(false);
      await advanceSeconds(3600);
    }

    expect(listOutbox().map(({ failure }) => failure)).toEqual([undefined]);
  });

  it('fails a message when the server stays unreachable', async () => {
    const { client, server } = createClientWithServer();
    server.isReachable = false;
    client.setEnabled(true);

    enqueueMessage({ conversationId, body: 'Hello' });
    await advanceSeconds(60);

    expect(listOutbox()).toMatchObject([{ failure: 'repeatedErrors' }]);
  });

  it('fails the messages behind one that has repeated errors', async () => {
    const { server } = connectClient();
    server.sendErrors = [...SERVER_ERRORS];

    enqueueMessage({ conversationId, body: 'First' });
    enqueueMessage({ conversationId, body: 'Second' });
    await advanceSeconds(60);

    expect(listOutbox().map(({ failure }) => failure)).toEqual([
      'repeatedErrors',
      'repeatedErrors',
    ]);
  });

  it('sends failed messages in order after a retry', async () => {
    const { server } = connectClient();
    server.sendErrors = [...SERVER_ERRORS];
    enqueueMessage({ conversationId, body: 'First' });
    enqueueMessage({ conversationId, body: 'Second' });
    await advanceSeconds(60);

    retryMessage(listOutbox()[0]!);
    await advanceSeconds(1);

    expect(server.messages.map(({ body }) => body)).toEqual(['First', 'Second']);
  });

  it('fails at once in a closed conversation', async () => {
    const { server } = connectClient();
    server.sendErrors = [{ code: 'conversation_closed' }];

    enqueueMessage({ conversationId, body: 'Hello' });
    await advanceSeconds(1);

    expect(listOutbox()).toMatchObject([{ failure: 'refused' }]);
  });
});
