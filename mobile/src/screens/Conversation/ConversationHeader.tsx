import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Schema } from '../../api/types';
import { usePresence } from '../../chat/presence';
import { MemberAvatar } from '../../components/MemberAvatar';
import { Icon } from '../../components/ui/Icon';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { formatLastSeen, getMemberName } from '../../utils/chatText';
import { ConversationMenu } from './ConversationMenu';
import { ListingHeaderCard } from './ListingHeaderCard';
import { ShortlistHeaderCard } from './ShortlistHeaderCard';

interface ConversationHeaderProps {
  conversation: Schema<'Conversation'>;
}

export function ConversationHeader({ conversation }: ConversationHeaderProps): ReactElement {
  // On a small phone, the card and the keyboard would leave no room for messages.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <>
      <NavigationBar title={<MemberTitle member={conversation.otherMember} />}>
        {!conversation.otherMember.isDeleted && <ConversationMenu conversation={conversation} />}
      </NavigationBar>
      {conversation.kind === 'listing' && !isKeyboardVisible && (
        <ListingHeaderCard conversation={conversation} />
      )}
      {conversation.matchId !== null && conversation.status === 'open' && !isKeyboardVisible && (
        <ShortlistHeaderCard matchId={conversation.matchId} />
      )}
    </>
  );
}

function useStatusText(member: Schema<'OtherMember'>): string {
  const presence = usePresence(member);
  if (presence?.isOnline) {
    return getText('conversation.online');
  }
  return presence?.lastSeenAt
    ? formatLastSeen(new Date(presence.lastSeenAt))
    : getText(`chats.role.${member.role}`);
}

function MemberTitle({ member }: { member: Schema<'OtherMember'> }): ReactElement {
  const statusText = useStatusText(member);
  return (
    <View style={styles.member}>
      <MemberAvatar member={member} diameter={40} />
      <View style={styles.labels}>
        <View style={styles.nameLine}>
          <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {getMemberName(member)}
          </Text>
          {member.studentVerified && (
            <View accessible role="img" aria-label={getText('conversation.verifiedStudent')}>
              <Icon icon={BadgeCheck} size={17} color="brand" />
            </View>
          )}
        </View>
        <Text variant="caption" color="foregroundMuted" numberOfLines={1}>
          {statusText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  member: { flexDirection: 'row', alignItems: 'center', gap: 10, marginLeft: -spacing.xxs },
  labels: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  name: { flexShrink: 1 },
});
