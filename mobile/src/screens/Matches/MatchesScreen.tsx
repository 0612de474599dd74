import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import History from 'lucide-react-native/icons/history';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { useMatches } from '../../api/matches';
import type { Schema } from '../../api/types';
import { RoommateMenu } from '../../components/roommates/RoommateMenu';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { IconButton } from '../../components/ui/IconButton';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate } from '../../utils/dates';
import { getFirstName } from '../../utils/roommateText';
import { getMatchPhotoKey } from './matchPhoto';
import { StudentRow } from './StudentRow';

export function MatchesScreen({ navigation }: ScreenProps<'Matches'>): ReactElement {
  const query = useMatches();
  return (
    <Screen
      header={
        <NavigationBar title={getText('matches.title')}>
          <IconButton
            icon={History}
            label={getText('matches.ended.title')}
            onPress={() => navigation.navigate('EndedMatches')}
          />
        </NavigationBar>
      }
    >
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={(match) => match.id}
        // The key keeps a recycled row from inheriting another match's open menu.
        renderItem={({ item }) => <MatchRow key={item.id} match={item} />}
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyView={
          <EmptyView
            icon={HeartHandshake}
            title={getText('matches.empty.title')}
            message={getText('matches.empty.message')}
          >
            <Button label={getText('matches.empty.action')} onPress={navigation.goBack} />
          </EmptyView>
        }
      />
    </Screen>
  );
}

function MatchRow({ match }: { match: Schema<'Match'> }): ReactElement {
  const navigation = useNavigation();
  const { user, profile, conversationId } = match;
  const profileAction = profile && {
    label: getText('deck.openProfile'),
    icon: UserRound,
    onPress: () => navigation.navigate('RoommateProfile', { userId: user.id, profile }),
  };
  return (
    <StudentRow
      name={getFirstName(user)}
      photoKey={getMatchPhotoKey(match)}
      facts={[
        profile?.universityName,
        getText('matches.matchedOn', { date: formatDate(new Date(match.createdAt), 'short') }),
      ]}
      onPress={() => navigation.navigate('Conversation', { conversationId })}
    >
      <RoommateMenu user={user} matchId={match.id} actions={profileAction ? [profileAction] : []} />
    </StudentRow>
  );
}
