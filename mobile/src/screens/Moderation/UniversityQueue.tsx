import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';

import { useModerationCounts } from '../../api/moderation';
import { useUniversityQueue } from '../../api/universityRequests';
import { Row } from '../../components/ui/Row';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { getText } from '../../locales';
import { joinFacts } from '../../utils/text';
import { QueueList } from './QueueList';
import { formatWaitingTime } from './waitingTime';

export function UniversityQueue(): ReactElement {
  const navigation = useNavigation();
  const count = useModerationCounts().data?.universities;
  return (
    <QueueList
      queue={useUniversityQueue()}
      countText={count ? getText('universityReview.count', { count }) : null}
      emptyMessage={getText('universityReview.emptyMessage')}
      skeleton={<RowsSkeleton />}
      renderRow={(request) => (
        <Row
          icon={GraduationCap}
          label={request.name}
          description={joinFacts([request.city.name, formatWaitingTime(request.requestedAt)])}
          onPress={() => navigation.navigate('UniversityReview', { request })}
        />
      )}
    />
  );
}
