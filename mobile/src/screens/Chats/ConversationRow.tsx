import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { usePresence } from '../../chat/presence';
import { MemberAvatar } from '../../components/MemberAvatar';
import { CountBadge } from '../../components/ui/CountBadge';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { createStylesHook, spacing } from '../../theme';
import { formatMessageAge, getMemberName } from '../../utils/chatText';
import { formatDateTime } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { usePreview } from './usePreview';

const AVATAR_DIAMETER = 52;

interface ConversationRowProps {
  conversation: Schema<'Conversation'>;
  /** The start of the conversation's booked viewing. */
  viewingStartsAt?: string | null;
}

export function ConversationRow({
  conversation,
  viewingStartsAt,
}: ConversationRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, otherMember, lastMessage, listing, unreadCount } = conversation;
  const preview = usePreview(conversation);
  const name = getMemberName(otherMember);
  const role = getText(`chats.role.${otherMember.role}`);
  const age = lastMessage && formatMessageAge(new Date(lastMessage.sentAt));
  const viewing =
    viewingStartsAt &&
    getText('enquiries.viewingAt', { time: formatDateTime(new Date(viewingStartsAt)) });
  // Starts with the visible texts in their order, so that voice control finds the row by them.
  const label = joinFacts([
    name,
    role,
    age,
    listing?.title,
    viewing,
    preview.text,
    unreadCount > 0 && getText('tabs.unread', { count: unreadCount }),
    otherMember.studentVerified && getText('conversation.verifiedStudent'),
    usePresence(otherMember)?.isOnline && getText('conversation.online'),
  ]);

  return (
    <View style={styles.row}>
      {/* Lies under the button, because an initial inside it would count as its visible text. */}
      <View style={styles.avatar}>
        <MemberAvatar member={otherMember} diameter={AVATAR_DIAMETER} />
      </View>
      <Touchable
        aria-label={label}
        onPress={() => navigation.navigate('Conversation', { conversationId: id })}
        style={styles.button}
      >
        <View style={styles.nameLine}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.shrink}>
            {name}
          </Text>
          {otherMember.studentVerified && (
            <View style={styles.badge}>
              <Icon icon={BadgeCheck} size={16} color="brand" />
            </View>
          )}
          <Text variant="caption" color="foregroundMuted" numberOfLines={1} style={styles.grow}>
            {role}
          </Text>
          <Text variant="caption" color={unreadCount > 0 ? 'brand' : 'foregroundMuted'}>
            {age}
          </Text>
        </View>
        {listing && (
          <Text variant="caption" color="foregroundMuted" numberOfLines={1}>
            {listing.title}
          </Text>
        )}
        {viewing && (
          <Text variant="captionStrong" color="brand">
            {viewing}
          </Text>
        )}
        <View style={styles.previewLine}>
          <Text variant="secondary" color={preview.color} numberOfLines={1} style={styles.grow}>
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.separator },
  avatar: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center' },
  button: {
    minHeight: AVATAR_DIAMETER + 2 * spacing.sm,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingLeft: AVATAR_DIAMETER + spacing.sm,
  },
  nameLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  badge: { alignSelf: 'center' },
  shrink: { flexShrink: 1 },
  grow: { flex: 1 },
}));
