import type { Schema } from '../../api/types';
import { useDraft } from '../../chat/drafts';
import { useOutbox } from '../../chat/outbox';
import { useIsTyping } from '../../chat/typing';
import { getText } from '../../locales';
import type { ColorName } from '../../theme';
import { getErasedText } from '../../utils/chatText';

interface Preview {
  text: string;
  color: ColorName;
}

function summarizeBody(body: string): string {
  return body.trim().replace(/\s+/g, ' ') || getText('conversation.photo');
}

function describeLastMessage({ lastMessage, otherMember }: Schema<'Conversation'>): string {
  if (!lastMessage) {
    return '';
  }
  if (lastMessage.event && !lastMessage.isDeleted) {
    return getText(`messageEvents.${lastMessage.event}`);
  }
  const text = getErasedText(lastMessage, otherMember) ?? summarizeBody(lastMessage.body);
  return lastMessage.senderId === otherMember.id ? text : getText('chats.ownPreview', { text });
}

/** Returns the second line of a conversation's row: whatever most needs the user's attention. */
export function usePreview(conversation: Schema<'Conversation'>): Preview {
  const isTyping = useIsTyping(conversation.id);
  const draft = useDraft(conversation.id).trim();
  const outgoing = useOutbox(({ messages }) =>
    messages.find((message) => message.conversationId === conversation.id),
  );

  if (isTyping) {
    return { text: getText('chats.typing'), color: 'brand' };
  }
  if (conversation.unreadCount > 0) {
    return { text: describeLastMessage(conversation), color: 'foreground' };
  }
  if (outgoing) {
    const text = summarizeBody(outgoing.body);
    return outgoing.failure
      ? { text: getText('chats.failedPreview', { text }), color: 'error' }
      : { text: getText('chats.queuedPreview', { text }), color: 'foregroundMuted' };
  }
  const text =
    draft && conversation.status === 'open'
      ? getText('chats.draftPreview', { text: summarizeBody(draft) })
      : describeLastMessage(conversation);
  return { text, color: 'foregroundMuted' };
}
