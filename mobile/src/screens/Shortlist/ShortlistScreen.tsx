import ListPlus from 'lucide-react-native/icons/list-plus';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactElement } from 'react';

import { hasErrorCode } from '../../api/errors';
import { ListingCardsSkeleton } from '../../components/listings/ListingCard';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useLiveShortlist } from '../../hooks/useLiveShortlist';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { getMemberName } from '../../utils/chatText';
import { SharedSearchBar } from './SharedSearchBar';
import { ShortlistEntryCard } from './ShortlistEntryCard';

export function ShortlistScreen({ route, navigation }: ScreenProps<'Shortlist'>): ReactElement {
  const { matchId } = route.params;
  const query = useLiveShortlist(matchId);
  const shortlist = query.data;
  const header = <NavigationBar title={getText('shortlist.title')} />;
  const skeleton = <ListingCardsSkeleton />;

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={header}>
        <EmptyView
          icon={ListX}
          title={getText('shortlist.ended.title')}
          message={getText('shortlist.ended.message')}
        >
          <Button
            label={getText('conversation.gone.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Chats' })}
          />
        </EmptyView>
      </Screen>
    );
  }
  if (!shortlist) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <QueryList
        query={query}
        items={shortlist.entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <ShortlistEntryCard key={item.id} entry={item} partner={shortlist.partner} />
        )}
        skeleton={skeleton}
        emptyView={
          <EmptyView
            icon={ListPlus}
            title={getText('shortlist.empty.title')}
            message={getText('shortlist.empty.message', {
              name: getMemberName(shortlist.partner),
            })}
          />
        }
      />
      <SharedSearchBar matchId={matchId} shortlist={shortlist} />
    </Screen>
  );
}
