import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { IconButton } from '../../components/ui/IconButton';
import { useBlockAction, useReportAction, useUnblockAction } from '../../hooks/useSafetyActions';
import { translate } from '../../locales';
import { getMemberName } from '../../utils/chatText';

export function ConversationMenu({
  conversation,
}: {
  conversation: Schema<'Conversation'>;
}): ReactElement {
  const { otherMember: author, status } = conversation;
  const isAuthorBlocked = status === 'blocked';
  const [isOpen, setIsOpen] = useState(false);
  const reportAction = useReportAction({
    targetType: 'user',
    targetId: author.id,
    author,
    isAuthorBlocked,
  });
  const blockAction = useBlockAction(author);
  const unblockAction = useUnblockAction(author);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={translate('common.moreActions')}
        disabled={blockAction.isPending || unblockAction.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={getMemberName(author)}
        actions={[reportAction, isAuthorBlocked ? unblockAction : blockAction]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
