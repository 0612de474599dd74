import type { Schema } from '../../api/types';
import { useDraft } from '../../chat/drafts';
import { useOutbox } from '../../chat/outbox';
import { useIsTyping } from '../../chat/typing';
import { translate } from '../../locales';
import type { ColorName } from '../../theme';
import { getErasedText } from '../../utils/chatText';

interface Preview {
  text: string;
  color: ColorName;
}

function summarizeBody(body: string): string {
  return body.trim().replace(/\s+/g, ' ') || translate('conversation.photo');
}

function describeLastMessage({ lastMessage, otherMember }: Schema<'Conversation'>): string {
  if (!lastMessage) {
    return '';
  }
  if (lastMessage.event && !lastMessage.isDeleted) {
    return translate(`messageEvents.${lastMessage.event}`);
  }
  const text = getErasedText(lastMessage, otherMember) ?? summarizeBody(lastMessage.body);
  return lastMessage.senderId === otherMember.id ? text : translate('chats.ownPreview', { text });
}

/** Returns the second line of a conversation's row: whatever most needs the user's attention. */
export function usePreview(conversation: Schema<'Conversation'>): Preview {
  const isTyping = useIsTyping(conversation.id);
  const draft = useDraft(conversation.id).trim();
  const outgoing = useOutbox(({ messages }) =>
    messages.find((message) => message.conversationId === conversation.id),
  );

  if (isTyping) {
    return { text: translate('chats.typing'), color: 'brand' };
  }
  if (conversation.unreadCount > 0) {
    return { text: describeLastMessage(conversation), color: 'foreground' };
  }
  if (outgoing) {
    const text = summarizeBody(outgoing.body);
    return outgoing.failure
      ? { text: translate('chats.failedPreview', { text }), color: 'error' }
      : { text: translate('chats.queuedPreview', { text }), color: 'foregroundMuted' };
  }
  const text =
    draft && conversation.status === 'open'
      ? translate('chats.draftPreview', { text: summarizeBody(draft) })
      : describeLastMessage(conversation);
  return { text, color: 'foregroundMuted' };
}
