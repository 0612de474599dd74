import type { UseMutationResult } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { getText } from '../../locales';

interface OutdatedItemViewProps {
  title: string;
  message: string;
  /** Resolves to the id of the next item, or null when the queue is empty. */
  nextItem: UseMutationResult<string | null, Error, void>;
  onDone: (nextId: string | null) => void;
}

/** Replaces a queue item that has changed, or that another moderator has decided. */
export function OutdatedItemView(props: OutdatedItemViewProps): ReactElement {
  const { title, message, nextItem, onDone } = props;
  return (
    <EmptyView icon={RefreshCw} title={title} message={message}>
      <Button
        label={getText('common.continue')}
        isLoading={nextItem.isPending}
        onPress={() => nextItem.mutate(undefined, { onSuccess: onDone })}
      />
    </EmptyView>
  );
}
