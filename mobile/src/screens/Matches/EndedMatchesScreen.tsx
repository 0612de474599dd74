import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { useEndedMatches } from '../../api/matches';
import { RoommateMenu } from '../../components/roommates/RoommateMenu';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { formatDate } from '../../utils/dates';
import { getFirstName } from '../../utils/roommateText';
import { StudentRow } from './StudentRow';

export function EndedMatchesScreen(): ReactElement {
  const query = useEndedMatches();
  return (
    <Screen header={<NavigationBar title={getText('matches.ended.title')} />}>
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={(match) => match.id}
        renderItem={({ item: { id, user, endedAt } }) => (
          <StudentRow
            key={id}
            name={getFirstName(user)}
            photoKey={user.avatarKey}
            facts={[
              getText('matches.ended.endedOn', { date: formatDate(new Date(endedAt), 'short') }),
            ]}
          >
            <RoommateMenu user={user} />
          </StudentRow>
        )}
        ListHeaderComponent={
          <Text variant="secondary" color="foregroundMuted">
            {getText('matches.ended.explanation')}
          </Text>
        }
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyView={
          <EmptyView
            icon={History}
            title={getText('matches.ended.emptyTitle')}
            message={getText('matches.ended.explanation')}
          />
        }
      />
    </Screen>
  );
}
