import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useServices } from '../services';
import { useSessionStore } from '../stores/session';
import { createChatClient, type ChatClient } from './chatClient';
import { clearReceipts } from './receipts';

const ChatContext = createContext<ChatClient | null>(null);

/** Keeps the session's socket open while the phone is online and the app is in the foreground. */
export function ChatProvider({ children }: { children: ReactNode }): ReactElement | null {
  const session = useSessionStore((state) => state.session);
  const queryClient = useQueryClient();
  const { files } = useServices();
  const client = useMemo(
    () => session && createChatClient(session, queryClient, files),
    [session, queryClient, files],
  );

  useEffect(() => {
    function updateConnection(): void {
      client?.setEnabled(onlineManager.isOnline() && focusManager.isFocused());
    }
    const subscriptions = [
      onlineManager.subscribe(updateConnection),
      focusManager.subscribe(updateConnection),
    ];
    updateConnection();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      client?.setEnabled(false);
      clearReceipts();
    };
  }, [client]);

  return client && <ChatContext value={client}>{children}</ChatContext>;
}

export function useChatClient(): ChatClient {
  const client = useContext(ChatContext);
  if (!client) {
    throw new Error('useChatClient must be called below ChatProvider');
  }
  return client;
}
