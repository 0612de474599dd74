import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement, ReactNode } from 'react';

import { getText } from '../locales';
import { Notice } from './ui/Notice';

interface RejectionNoticeProps {
  reason: string | undefined;
  children?: ReactNode;
}

export function RejectionNotice({ reason, children }: RejectionNoticeProps): ReactElement {
  return (
    <Notice
      icon={MessageSquareWarning}
      tone="warning"
      title={getText('myListings.rejectionTitle')}
      message={reason}
    >
      {children}
    </Notice>
  );
}
