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
import { translate } from '../../locales';
import { formatDate } from '../../utils/dates';
import { getFirstName } from '../../utils/roommateText';
import { StudentRow } from './StudentRow';

export function EndedMatchesScreen(): ReactElement {
  const query = useEndedMatches();
  return (
    <Screen header={<NavigationBar title={translate('matches.ended.title')} />}>
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={(match) => match.id}
        renderItem={({ item: { id, user, endedAt } }) => (
          <StudentRow
            key={id}
            name={getFirstName(user)}
            photoKey={user.avatarKey}
            facts={[translate('matches.ended.endedOn', { date: formatDate(new Date(endedAt)) })]}
          >
            <RoommateMenu user={user} />
          </StudentRow>
        )}
        ListHeaderComponent={
          <Text variant="secondary" color="foregroundMuted">
            {translate('matches.ended.explanation')}
          </Text>
        }
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyView={
          <EmptyView
            icon={History}
            title={translate('matches.ended.emptyTitle')}
            message={translate('matches.ended.explanation')}
          />
        }
      />
    </Screen>
  );
}
