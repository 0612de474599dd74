import { QueryObserver } from '@tanstack/react-query';

import { setApiUrl } from '../../src/api/client';
import { messageKeys, synchronizeHistory } from '../../src/api/messages';
import { createQueryClient } from '../../src/api/queryClient';
import { createChatClient, type ChatClient } from '../../src/chat/chatClient';
import { useOutbox } from '../../src/chat/outbox';
import { createFakeFileService } from './fakeFiles';
import { FakeChatServer, OWN_USER_ID } from './FakeChatServer';

export const PHOTO = {
  storageName: 'photo.jpg',
  displayName: 'photo.jpg',
  mimeType: 'image/jpeg',
  byteCount: 1,
};

const UPLOAD_DURATION_MS = 2_000;

let client: ChatClient | undefined;

afterEach(() => {
  client?.setEnabled(false);
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Creates the app's chat client without React, on fake timers. It starts disabled. */
export function createClientWithServer() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  setApiUrl('http://127.0.0.1');
  useOutbox.setState({ messages: [] });
  const server = new FakeChatServer();
  const queryClient = createQueryClient();
  const files = createFakeFileService();
  files.uploadFile.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, UPLOAD_DURATION_MS));
    return { status: 201, body: JSON.stringify({ key: crypto.randomUUID() }) };
  });
  client = createChatClient({ token: 'token', userId: OWN_USER_ID }, queryClient, files);

  /** Acts as an open conversation screen. Returns a function that reads its messages. */
  function observeHistory(conversationId: string) {
    const observer = new QueryObserver(queryClient, {
      queryKey: messageKeys.history(conversationId),
      queryFn: () => synchronizeHistory(queryClient, conversationId),
    });
    observer.subscribe(() => {});
    return () => observer.getCurrentResult().data;
  }

  return { client, server, files, observeHistory };
}

export function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

export function listOutbox() {
  return useOutbox.getState().messages;
}
