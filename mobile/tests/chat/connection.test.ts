import { calculateBackoffMs } from '../../src/chat/backoff';
import { useTypingStore } from '../../src/chat/typing';
import { advanceSeconds, createClientWithServer } from '../support/chatClient';

const conversationId = 'conversation';

async function connectClient() {
  const context = createClientWithServer();
  context.client.setEnabled(true);
  await advanceSeconds(1);
  return context;
}

describe('the connection', () => {
  it('stays open while pings are answered', async () => {
    const { server } = await connectClient();

    await advanceSeconds(300);

    expect(server.sockets).toMatchObject([{ isOpen: true }]);
  });

  it('is replaced when a ping gets no answer', async () => {
    const { server } = await connectClient();
    server.isFrameLost = ({ type }) => type === 'pong';

    await advanceSeconds(40);

    expect(server.sockets).toMatchObject([{ isOpen: false }, { isOpen: true }]);
  });

  it('stays closed while it is disabled', async () => {
    const { client, server } = await connectClient();

    client.setEnabled(false);
    await advanceSeconds(300);

    expect(server.sockets).toMatchObject([{ isOpen: false }]);
  });

  it('closes a socket that opens after it was disabled', () => {
    const { client, server } = createClientWithServer();
    client.setEnabled(true);
    client.setEnabled(false);

    server.completeHandshake(server.sockets[0]);

    expect(server.sockets).toMatchObject([{ isOpen: false }]);
  });

  it.each([
    { failureCount: 1, random: 0, expectedMs: 500 },
    { failureCount: 1, random: 1, expectedMs: 1_000 },
    { failureCount: 4, random: 1, expectedMs: 8_000 },
    { failureCount: 2_000, random: 1, expectedMs: 30_000 },
  ])('waits $expectedMs ms after failure $failureCount', ({ failureCount, random, expectedMs }) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);

    expect(calculateBackoffMs(failureCount)).toBe(expectedMs);
  });
});

describe('typing', () => {
  it('is sent at most every 3 seconds', async () => {
    const { client, server } = await connectClient();

    for (let keystrokeCount = 0; keystrokeCount < 14; keystrokeCount++) {
      client.reportTyping(conversationId);
      await advanceSeconds(0.5);
    }

    expect(server.receivedEvents.filter(({ type }) => type === 'typing')).toHaveLength(3);
  });

  it.each([
    { seconds: 4.9, isTyping: true },
    { seconds: 5.1, isTyping: false },
  ])('is $isTyping $seconds seconds after the last event', async ({ seconds, isTyping }) => {
    const { server } = await connectClient();
    server.emitEvent({ type: 'typing', conversationId, userId: 'other-user' });
    await advanceSeconds(3);

    server.emitEvent({ type: 'typing', conversationId, userId: 'other-user' });
    await advanceSeconds(seconds);

    expect(useTypingStore.getState()[conversationId]).toBe(isTyping);
  });

  it('ends with the next message', async () => {
    const { server } = await connectClient();
    server.emitEvent({ type: 'typing', conversationId, userId: 'other-user' });

    server.storeMessage('other-user', { conversationId, clientMessageId: '1', body: 'Hello' });
    await advanceSeconds(1);

    expect(useTypingStore.getState()[conversationId]).toBe(false);
  });
});
