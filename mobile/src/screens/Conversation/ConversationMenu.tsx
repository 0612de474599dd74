import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '../../api/currentUser';
import type { Schema } from '../../api/types';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { IconButton } from '../../components/ui/IconButton';
import { useBlockAction, useReportAction, useUnblockAction } from '../../hooks/useSafetyActions';
import { getText } from '../../locales';
import { getMemberName } from '../../utils/chatText';

export function ConversationMenu({
  conversation,
}: {
  conversation: Schema<'Conversation'>;
}): ReactElement {
  const { otherMember: author, status } = conversation;
  const isAuthorBlocked = status === 'blocked';
  const navigation = useNavigation();
  const { studentVerified } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const reportAction = useReportAction({
    targetType: 'user',
    targetId: author.id,
    author,
    isAuthorBlocked,
  });
  const blockAction = useBlockAction(author);
  const unblockAction = useUnblockAction(author);
  const profileAction = {
    label: getText('deck.openProfile'),
    icon: UserRound,
    onPress: () => navigation.navigate('RoommateProfile', { userId: author.id }),
  };
  const canOpenProfile = conversation.kind === 'roommate' && status === 'open' && studentVerified;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={getText('common.moreActions')}
        disabled={blockAction.isPending || unblockAction.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={getMemberName(author)}
        actions={[
          ...(canOpenProfile ? [profileAction] : []),
          reportAction,
          isAuthorBlocked ? unblockAction : blockAction,
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
