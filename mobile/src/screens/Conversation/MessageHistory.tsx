import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCurrentUser } from '../../api/currentUser';
import { useMessageHistory } from '../../api/messages';
import type { Schema } from '../../api/types';
import { useOutbox } from '../../chat/outbox';
import { ImageViewer } from '../../components/ImageViewer';
import { EmptyView } from '../../components/ui/EmptyView';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { RetryNotice } from '../../components/ui/RetryNotice';
import { getText } from '../../locales';
import { getErasedText, getMemberName } from '../../utils/chatText';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { MessagesSkeleton } from './MessagesSkeleton';
import { buildTimeline } from './timeline';
import { useReceipts } from './useReceipts';

const NO_MESSAGES: Schema<'Message'>[] = [];

interface MessageHistoryProps {
  conversation: Schema<'Conversation'>;
}

/** The stored and the unsent messages of a conversation, in every state of their query. */
export function MessageHistory({ conversation }: MessageHistoryProps): ReactElement {
  const { id, kind, otherMember } = conversation;
  const userId = useCurrentUser().id;
  const query = useMessageHistory(id);
  const history = query.data ?? NO_MESSAGES;
  const outgoingMessages = useOutbox(
    useShallow(({ messages }) => messages.filter((message) => message.conversationId === id)),
  );
  const rows = useMemo(
    () => buildTimeline(history, outgoingMessages, userId),
    [history, outgoingMessages, userId],
  );
  const [openImageKey, setOpenImageKey] = useState<string | null>(null);
  const [menu, setMenu] = useState<{ message: Schema<'Message'>; isOpen: boolean }>();
  const openMenu = useCallback(
    (message: Schema<'Message'>) => setMenu({ message, isOpen: true }),
    [],
  );
  useReceipts(conversation, history);

  if (rows.length === 0) {
    return query.data ? (
      <EmptyView
        icon={MessageCircle}
        title={getText('conversation.start.title', { name: getMemberName(otherMember) })}
        message={getText(`conversation.start.${kind}`)}
      />
    ) : (
      <QueryFallback query={query} skeleton={<MessagesSkeleton />} />
    );
  }

  const imageKeys = history.flatMap((message) =>
    message.imageKey && !getErasedText(message, otherMember) ? [message.imageKey] : [],
  );
  return (
    <>
      {query.isError && <RetryNotice error={query.error} onRetry={query.refetch} />}
      <MessageList
        conversation={conversation}
        rows={rows}
        firstSequence={history[0]?.sequence ?? 1}
        onOpenImage={setOpenImageKey}
        onOpenMenu={openMenu}
      />
      {menu && (
        <MessageMenu
          {...menu}
          conversation={conversation}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
      <ImageViewer
        mediaKeys={imageKeys}
        openIndex={openImageKey === null ? null : imageKeys.indexOf(openImageKey)}
        onClose={() => setOpenImageKey(null)}
      />
    </>
  );
}
