import { useNavigation } from '@react-navigation/native';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Undo from 'lucide-react-native/icons/undo-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { useDeckFilter } from '../../stores/deckFilter';
import { formatDuration, formatTime } from '../../utils/dates';
import type { DeckState } from './useDeck';

const UPDATE_INTERVAL_SECONDS = 60;

export function EmptyDeckView({ deck }: { deck: DeckState }): ReactElement {
  const isNearbyOnly = useDeckFilter((filter) => filter.isNearbyOnly);
  return (
    <EmptyView
      icon={UsersRound}
      title={getText('deck.empty.title')}
      message={getText(isNearbyOnly ? 'deck.empty.nearbyMessage' : 'deck.empty.message')}
    >
      {isNearbyOnly && (
        <Button
          label={getText('deck.empty.widen')}
          onPress={() => useDeckFilter.setState({ isNearbyOnly: false })}
        />
      )}
      <Button
        label={getText('deck.empty.refresh')}
        variant="secondary"
        isLoading={deck.query.isFetching}
        onPress={deck.query.refetch}
      />
      <UndoButton deck={deck} />
    </EmptyView>
  );
}

interface SwipeLimitViewProps {
  deck: DeckState;
  allowance: Schema<'SwipeAllowance'>;
}

export function SwipeLimitView({ deck, allowance }: SwipeLimitViewProps): ReactElement {
  const navigation = useNavigation();
  const [now, setNow] = useState(() => new Date());
  const resetTime = new Date(allowance.resetsAt);

  const updateCountdown = useEffectEvent(() => {
    setNow(new Date());
    if (resetTime <= new Date()) {
      void deck.query.refetch();
    }
  });
  useEffect(() => {
    const timer = setInterval(updateCountdown, UPDATE_INTERVAL_SECONDS * 1000);
    return () => clearInterval(timer);
  }, []);

  const message = getText('deck.limit.message', {
    limit: allowance.dailyLimit,
    time: formatTime(resetTime),
    duration: formatDuration(
      Math.max(differenceInSeconds(resetTime, now), UPDATE_INTERVAL_SECONDS),
    ),
  });
  return (
    <EmptyView icon={MoonStar} title={getText('deck.limit.title')} message={message}>
      <Button
        label={getText('chats.findPlace')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
      />
      <UndoButton deck={deck} />
    </EmptyView>
  );
}

function UndoButton({ deck }: { deck: DeckState }): ReactElement | null {
  if (!deck.query.data?.allowance?.canUndo) {
    return null;
  }
  return (
    <TextButton
      icon={Undo}
      label={getText('deck.undo')}
      isDisabled={deck.isUndoing}
      onPress={deck.undoPass}
    />
  );
}
