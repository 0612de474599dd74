import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { useReportAction } from '../../hooks/useSafetyActions';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { getMemberName } from '../../utils/chatText';

interface MessageMenuProps {
  conversation: Schema<'Conversation'>;
  /** A message from the other member. */
  message: Schema<'Message'>;
  isOpen: boolean;
  onClose: () => void;
}

export function MessageMenu({
  conversation,
  message,
  ...sheetProps
}: MessageMenuProps): ReactElement {
  const { system } = useServices();
  const reportAction = useReportAction({
    targetType: 'message',
    targetId: message.id,
    author: conversation.otherMember,
    isAuthorBlocked: conversation.status === 'blocked',
  });
  const shareAction = {
    label: getText('report.messageMenu.share'),
    icon: Share,
    onPress: () => system.shareText(message.body),
  };
  return (
    <ActionSheet
      {...sheetProps}
      title={getText('report.messageMenu.title', {
        name: getMemberName(conversation.otherMember),
      })}
      actions={message.body ? [shareAction, reportAction] : [reportAction]}
    />
  );
}
