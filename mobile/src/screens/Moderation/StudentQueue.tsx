import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useModerationCounts } from '../../api/moderation';
import { useStudentQueue } from '../../api/studentModeration';
import { Row } from '../../components/ui/Row';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { UserAvatar } from '../../components/UserAvatar';
import { getText } from '../../locales';
import { joinFacts } from '../../utils/text';
import { QueueList } from './QueueList';
import { formatWaitingTime } from './waitingTime';

export function StudentQueue(): ReactElement {
  const navigation = useNavigation();
  const queue = useStudentQueue();
  const count = useModerationCounts().data?.students;
  return (
    <QueueList
      queue={queue}
      countText={count ? getText('studentReview.count', { count }) : null}
      emptyMessage={getText('studentReview.emptyMessage')}
      skeleton={<RowsSkeleton leading="avatar" />}
      renderRow={(item) => (
        <Row
          leading={<UserAvatar name={item.displayName} avatarKey={null} />}
          label={item.displayName ?? getText('roommateProfile.unnamed')}
          description={joinFacts([item.university.shortName, formatWaitingTime(item.submittedAt)])}
          onPress={() => navigation.navigate('StudentReview', { verificationId: item.id })}
        />
      )}
    />
  );
}
