import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Schema } from '../../api/types';
import { useOutbox } from '../../chat/outbox';
import { useIsTyping } from '../../chat/typing';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getText } from '../../locales';
import { spacing, typography } from '../../theme';
import { getMemberName } from '../../utils/chatText';
import { Composer } from './Composer';
import { OfferViewingButton } from './OfferViewingButton';

interface ConversationFooterProps {
  conversation: Schema<'Conversation'>;
}

/** The typing line and the composer, or the reason why the user cannot write. */
export function ConversationFooter({ conversation }: ConversationFooterProps): ReactElement {
  const { id, status, otherMember } = conversation;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xs;
  const isTyping = useIsTyping(id);
  const name = getMemberName(otherMember);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <Text variant="caption" color="foregroundMuted" numberOfLines={1} style={styles.typing}>
        {isTyping && getText('conversation.typing', { name })}
      </Text>
      {status === 'open' && (
        <>
          <RefusalNotice conversationId={id} />
          <Composer
            conversationId={id}
            extraAction={<OfferViewingButton conversation={conversation} />}
          />
        </>
      )}
      {status === 'closed' && (
        <Notice icon={Lock} message={getText('conversation.notice.closed')} />
      )}
      {status === 'blocked' && (
        <Notice icon={Lock} message={getText('conversation.notice.blocked', { name })} />
      )}
    </View>
  );
}

/** Gives no reason for a refusal, because the reason may be a block. */
function RefusalNotice({ conversationId }: { conversationId: string }): ReactElement | null {
  const failure = useOutbox(
    ({ messages }) =>
      messages.find((message) => message.conversationId === conversationId && message.failure)
        ?.failure,
  );
  const message =
    failure === 'refused' || failure === 'invalid'
      ? getText(`conversation.notice.${failure}`)
      : undefined;
  useAnnouncement(message);
  return message ? <Notice icon={Info} message={message} /> : null;
}

const styles = StyleSheet.create({
  footer: { gap: 6, paddingTop: 2, paddingHorizontal: spacing.md },
  // The line keeps its height, so that the messages do not jump.
  typing: { minHeight: typography.caption.lineHeight, paddingHorizontal: spacing.xs },
});
