import { enqueueMessage, retryMessage } from '../../src/chat/outbox';
import { advanceSeconds, createClientWithServer, listOutbox, PHOTO } from '../support/chatClient';
import { OWN_USER_ID } from '../support/FakeChatServer';

const CONVERSATION_IDS = ['first', 'second'];
const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);
const STEP_COUNT = 120;

/** A linear congruential generator with values from 0 to 1. */
function createRandom(seed: number) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

function retryFailedMessages() {
  listOutbox()
    .filter(({ failure }) => failure)
    .forEach(retryMessage);
}

/** Both users write while frames are lost and reordered, and connections drop. */
async function simulateFaultyChat(seed: number) {
  const { client, server, observeHistory } = createClientWithServer();
  const random = createRandom(seed);
  jest.spyOn(Math, 'random').mockImplementation(random);
  // A history reaches back to its oldest loaded message; earlier ones load on scrolling.
  CONVERSATION_IDS.forEach((id) =>
    server.storeMessage('other-user', { conversationId: id, clientMessageId: id }),
  );
  const historyReaders = CONVERSATION_IDS.map(observeHistory);
  const writtenBodies: string[][] = CONVERSATION_IDS.map(() => []);
  await advanceSeconds(1);
  server.getLatencyMs = () => random() * 400;
  server.isFrameLost = () => random() < 0.2;

  for (let step = 0; step < STEP_COUNT; step++) {
    const index = Math.floor(random() * CONVERSATION_IDS.length);
    const [conversationId, body, choice] = [CONVERSATION_IDS[index]!, `Step ${step}`, random()];
    if (choice < 0.4) {
      retryFailedMessages();
      enqueueMessage({ conversationId, body, image: choice < 0.1 ? PHOTO : undefined });
      writtenBodies[index]!.push(body);
    } else if (choice < 0.65) {
      const burstLength = choice < 0.42 ? 40 : 1;
      for (let position = 0; position < burstLength; position++) {
        server.storeMessage('other-user', {
          conversationId,
          clientMessageId: `${step}/${position}`,
        });
      }
    } else if (choice < 0.75) {
      server.dropConnections();
    } else if (choice < 0.8) {
      server.sendErrors.push({ code: 'internal_error' });
    } else {
      client.setEnabled(choice > 0.86);
    }
    await advanceSeconds(random() * 3);
  }

  // TCP loses a frame only with its connection, so the faults end with a reconnection.
  server.isFrameLost = () => false;
  server.sendErrors = [];
  client.setEnabled(false);
  client.setEnabled(true);
  retryFailedMessages();
  await advanceSeconds(120);
  return { server, writtenBodies, histories: historyReaders.map((readHistory) => readHistory()) };
}

describe.each(SEEDS)('with the faults of seed %i', (seed) => {
  it('the server stores each written message once and in order', async () => {
    const { server, writtenBodies } = await simulateFaultyChat(seed);

    const storedBodies = CONVERSATION_IDS.map((id) =>
      server
        .listMessages(id)
        .flatMap(({ senderId, body }) => (senderId === OWN_USER_ID ? [body] : [])),
    );
    expect(storedBodies).toEqual(writtenBodies);
    expect(listOutbox()).toEqual([]);
  });

  it('the app shows each stored message once and in order', async () => {
    const { server, histories } = await simulateFaultyChat(seed);

    expect(histories).toEqual(CONVERSATION_IDS.map((id) => server.listMessages(id)));
  });
});
