import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { usePresence } from '../../chat/presence';
import { MemberAvatar } from '../../components/MemberAvatar';
import { CountBadge } from '../../components/ui/CountBadge';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { createStylesHook, spacing } from '../../theme';
import { formatMessageAge, getMemberName } from '../../utils/chatText';
import { joinFacts } from '../../utils/text';
import { usePreview } from './usePreview';

interface ConversationRowProps {
  conversation: Schema<'Conversation'>;
  /** Shown under the preview. */
  children?: ReactNode;
  /** Says what `children` show, because a screen reader reads the row as one label. */
  childrenLabel?: string;
}

export function ConversationRow({
  conversation,
  children,
  childrenLabel,
}: ConversationRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, otherMember, lastMessage, listing, unreadCount } = conversation;
  const preview = usePreview(conversation);
  const name = getMemberName(otherMember);
  const role = getText(`chats.role.${otherMember.role}`);
  const age = lastMessage && formatMessageAge(new Date(lastMessage.sentAt));
  const label = joinFacts([
    name,
    role,
    childrenLabel,
    age,
    listing?.title,
    preview.text,
    unreadCount > 0 && getText('tabs.unread', { count: unreadCount }),
    usePresence(otherMember)?.isOnline && getText('conversation.online'),
  ]);

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <MemberAvatar member={otherMember} diameter={52} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.grow}>
            {name}{' '}
            <Text variant="caption" color="foregroundMuted" style={styles.role}>
              {role}
            </Text>
          </Text>
          <Text variant="caption" color="foregroundMuted">
            {age}
          </Text>
        </View>
        {listing && (
          <Text variant="caption" color="foregroundMuted" numberOfLines={1}>
            {listing.title}
          </Text>
        )}
        <View style={styles.line}>
          <Text variant="secondary" color={preview.color} numberOfLines={1} style={styles.grow}>
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  grow: { flex: 1 },
  role: { fontWeight: '400' },
}));
