import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { conversationKeys, useConversations } from '../../api/conversations';
import { useCurrentUser } from '../../api/currentUser';
import type { Schema } from '../../api/types';
import { AccountButton } from '../../components/AccountButton';
import { Button } from '../../components/ui/Button';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { EmptyView } from '../../components/ui/EmptyView';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { TitleBar } from '../../components/ui/TitleBar';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getText } from '../../locales';
import { sizes } from '../../theme';
import { ConversationRow } from './ConversationRow';
import { useUnstartedConversations } from './useUnstartedConversations';

const FILTERS = ['all', 'listing', 'roommate'] as const;

type Filter = (typeof FILTERS)[number];

export function ChatsScreen(): ReactElement {
  const isSeeker = useCurrentUser().roles.includes('seeker');
  const [chosenFilter, setFilter] = useState<Filter>('all');
  // Only a seeker has roommate chats to tell apart.
  const filter = isSeeker ? chosenFilter : 'all';
  const query = useConversations(filter === 'all' ? undefined : filter);
  const unstarted = useUnstartedConversations().filter(
    ({ id, kind }) =>
      (filter === 'all' || filter === kind) && !query.data?.some((listed) => listed.id === id),
  );
  const listRef = useRef<FlashListRef<Schema<'Conversation'>>>(null);
  useScrollToTop(listRef);
  useRefetchOnFocus(conversationKeys.overview);

  return (
    <Screen
      header={
        <TitleBar title={getText('tabs.chats')}>
          <AccountButton />
        </TitleBar>
      }
    >
      {isSeeker && (
        <View role="radiogroup" style={styles.filters}>
          <ChipGroup>
            {FILTERS.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={getText(`chats.filter.${option}`)}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <QueryList
        key={filter}
        ref={listRef}
        query={query}
        items={query.data && [...unstarted, ...query.data]}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyView={<NoChatsView filter={filter} offersSearch={isSeeker && filter !== 'roommate'} />}
      />
    </Screen>
  );
}

interface NoChatsViewProps {
  filter: Filter;
  offersSearch: boolean;
}

function NoChatsView({ filter, offersSearch }: NoChatsViewProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={MessageCircle}
      title={getText(`chats.empty.${filter}.title`)}
      message={getText(`chats.empty.${filter}.message`)}
    >
      {offersSearch && (
        <Button
          label={getText('chats.findPlace')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
        />
      )}
    </EmptyView>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: sizes.sideInset } });
