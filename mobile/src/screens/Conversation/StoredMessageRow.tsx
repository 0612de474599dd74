import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, type ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { useMessageState } from '../../chat/receipts';
import { MediaImage } from '../../components/MediaImage';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { getErasedText } from '../../utils/chatText';
import { formatTime } from '../../utils/dates';
import { EventMessageRow } from './EventMessageRow';
import { BUBBLE_IMAGE_STYLE, createMenuAction, MessageBubble } from './MessageBubble';
import { ScamWarning } from './ScamWarning';

/** The other member is passed as plain values, so that a change of presence renders no row. */
interface StoredMessageRowProps {
  message: Schema<'Message'>;
  otherMemberId: string;
  isOtherMemberDeleted: boolean;
  onOpenImage: (imageKey: string) => void;
  onOpenMenu: (message: Schema<'Message'>) => void;
}

export const StoredMessageRow = memo(function StoredMessageRow({
  message,
  otherMemberId,
  isOtherMemberDeleted,
  onOpenImage,
  onOpenMenu,
}: StoredMessageRowProps): ReactElement {
  const state = useMessageState(message);
  const { body, imageKey, senderId, sentAt } = message;
  const isOwn = senderId !== otherMemberId;
  const time = formatTime(new Date(sentAt));
  const erasedText = getErasedText(message, { id: otherMemberId, isDeleted: isOtherMemberDeleted });
  if (erasedText) {
    return <MessageBubble isOwn={isOwn} variant="erased" text={erasedText} caption={time} />;
  }
  if (message.event) {
    return <EventMessageRow event={message.event} viewingId={message.viewingId} isOwn={isOwn} />;
  }

  const openMenu = isOwn ? undefined : (): void => onOpenMenu(message);
  const image = imageKey && (
    <Touchable
      aria-label={getText('conversation.openPhoto')}
      onPress={() => onOpenImage(imageKey)}
      onLongPress={openMenu}
      {...createMenuAction(openMenu)}
    >
      <MediaImage mediaKey={imageKey} size="card" style={BUBBLE_IMAGE_STYLE} />
    </Touchable>
  );
  if (!isOwn) {
    return (
      <MessageBubble isOwn={false} text={body} image={image} caption={time} onOpenMenu={openMenu}>
        {message.scamWarning && <ScamWarning message={message} category={message.scamWarning} />}
      </MessageBubble>
    );
  }
  // Delivered and read share an icon, so read is also written out.
  const isRead = state === 'read';
  return (
    <MessageBubble
      isOwn
      text={body}
      image={image}
      caption={isRead ? getText('conversation.readCaption', { time }) : time}
      markIcon={state === 'sent' ? Check : CheckCheck}
      markLabel={isRead ? undefined : getText(`conversation.state.${state}`)}
    />
  );
});
