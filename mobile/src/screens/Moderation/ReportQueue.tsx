import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useModerationCounts } from '../../api/moderation';
import { useReportQueue } from '../../api/reportModeration';
import type { Schema } from '../../api/types';
import { MediaImage } from '../../components/MediaImage';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { UserAvatar } from '../../components/UserAvatar';
import { getText } from '../../locales';
import { createStylesHook, radii, spacing } from '../../theme';
import { joinFacts } from '../../utils/text';
import { getAuthorName } from './EvidenceView';
import { QueueList } from './QueueList';
import { formatWaitingTime } from './waitingTime';

const THUMBNAIL_SIZE = 56;

export function ReportQueue(): ReactElement {
  const count = useModerationCounts().data?.reports;
  return (
    <QueueList
      queue={useReportQueue()}
      countText={count ? getText('reportReview.count', { count }) : null}
      emptyMessage={getText('reportReview.emptyMessage')}
      skeleton={<RowsSkeleton leading="avatar" />}
      renderRow={(reportCase) => <CaseRow reportCase={reportCase} />}
    />
  );
}

function CaseRow({ reportCase }: { reportCase: Schema<'ReportCase'> }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, targetType, evidence, reasons, reportCount, openedAt } = reportCase;
  const name = getAuthorName(evidence);
  const photoKey = evidence.listing?.photoKeys[0];
  const title = targetType === 'message' ? getText('reportReview.messageFrom', { name }) : name;
  return (
    <Touchable
      onPress={() => navigation.navigate('ReportReview', { caseId: id })}
      style={styles.row}
    >
      {photoKey ? (
        <MediaImage
          mediaKey={photoKey}
          size="thumbnail"
          cachePolicy="memory"
          style={styles.photo}
        />
      ) : (
        <UserAvatar
          name={evidence.firstName}
          avatarKey={evidence.avatarKey}
          diameter={THUMBNAIL_SIZE}
        />
      )}
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {evidence.listing?.title ?? title}
        </Text>
        <Text variant="caption" color="foregroundMuted" numberOfLines={2}>
          {joinFacts(reasons.map((reason) => getText(`report.reason.${reason}`)))}
        </Text>
        <Text variant="captionStrong" color="brand">
          {joinFacts([
            getText('reportReview.reportCount', { count: reportCount }),
            formatWaitingTime(openedAt),
          ])}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.field },
  labels: { flex: 1, gap: 2 },
}));
