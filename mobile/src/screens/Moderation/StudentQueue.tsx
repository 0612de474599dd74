import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { useModerationCounts } from '../../api/moderation';
import { useStudentQueue } from '../../api/studentModeration';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { QueryList } from '../../components/ui/QueryList';
import { Row } from '../../components/ui/Row';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { UserAvatar } from '../../components/UserAvatar';
import { translate } from '../../locales';
import { joinFacts } from '../../utils/text';
import { formatWaitingTime } from './waitingTime';

export function StudentQueue(): ReactElement {
  const navigation = useNavigation();
  const queue = useStudentQueue();
  const count = useModerationCounts().data?.students;
  return (
    <QueryList
      query={queue}
      items={queue.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <Row
          leading={<UserAvatar name={item.displayName} avatarKey={null} />}
          label={item.displayName ?? translate('roommateProfile.unnamed')}
          description={joinFacts([item.university.shortName, formatWaitingTime(item.submittedAt)])}
          onPress={() => navigation.navigate('StudentReview', { verificationId: item.id })}
        />
      )}
      ListHeaderComponent={
        <Text variant="secondary" color="foregroundMuted">
          {count ? translate('studentReview.count', { count }) : null}
        </Text>
      }
      skeleton={<RowsSkeleton leading="avatar" />}
      emptyView={
        <EmptyView
          icon={CheckCheck}
          title={translate('moderation.emptyTitle')}
          message={translate('studentReview.emptyMessage')}
        >
          <Button
            label={translate('moderation.refresh')}
            variant="secondary"
            isLoading={queue.isFetching}
            onPress={queue.refetch}
          />
        </EmptyView>
      }
    />
  );
}
