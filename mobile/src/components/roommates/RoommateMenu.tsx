import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';

import { useUnmatch } from '../../api/matches';
import type { Schema } from '../../api/types';
import { useBlockAction, useReportAction } from '../../hooks/useSafetyActions';
import { getText } from '../../locales';
import { requestConfirmation } from '../../stores/confirmation';
import { showToast } from '../../stores/toast';
import { getFirstName } from '../../utils/roommateText';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

interface RoommateMenuProps {
  user: Schema<'PublicUser'>;
  /** Set while the user is a match, which offers to unmatch. */
  matchId?: string;
  /** The actions of the screen, listed first. */
  actions?: SheetAction[];
  /** Called after an unmatch or a block. */
  onRemoved?: () => void;
}

/** The "more" button for another student. */
export function RoommateMenu(props: RoommateMenuProps): ReactElement {
  const { user, matchId, actions = [], onRemoved } = props;
  const [isOpen, setIsOpen] = useState(false);
  const unmatch = useUnmatch();
  const reportAction = useReportAction({ targetType: 'user', targetId: user.id, author: user });
  const blockAction = useBlockAction(user, onRemoved);
  const name = getFirstName(user);

  async function confirmUnmatch(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('matches.unmatch.title', { name }),
      message: getText('matches.unmatch.message'),
      confirmLabel: getText('matches.unmatch.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      unmatch.mutate(id, {
        onSuccess: () => {
          showToast({ message: getText('matches.unmatch.done', { name }) });
          onRemoved?.();
        },
      });
    }
  }

  const allActions = [...actions, reportAction];
  if (matchId) {
    allActions.push({
      label: getText('matches.unmatch.action'),
      icon: UserRoundX,
      isDestructive: true,
      onPress: () => confirmUnmatch(matchId),
    });
  }
  allActions.push(blockAction);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={getText('matches.actionsFor', { name })}
        disabled={unmatch.isPending || blockAction.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={name}
        actions={allActions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
