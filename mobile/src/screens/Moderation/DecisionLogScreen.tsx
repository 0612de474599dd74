import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDecisionLog } from '../../api/reportModeration';
import type { Schema } from '../../api/types';
import { EmptyView } from '../../components/ui/EmptyView';
import { Icon } from '../../components/ui/Icon';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { createStylesHook, spacing, type ColorName } from '../../theme';
import { formatDate, formatTime } from '../../utils/dates';
import { joinFacts } from '../../utils/text';

const GRANTED = { icon: CircleCheck, color: 'brand' } as const;
const REFUSED = { icon: CircleX, color: 'error' } as const;

const ACTION_ICONS: Record<Schema<'ModerationAction'>, { icon: LucideIcon; color: ColorName }> = {
  approve_listing: GRANTED,
  approve_student: GRANTED,
  add_university: GRANTED,
  lift_suspension: GRANTED,
  reject_listing: REFUSED,
  reject_student: REFUSED,
  decline_university: REFUSED,
  remove_listing: REFUSED,
  remove_profile: REFUSED,
  remove_message: REFUSED,
  suspend_account: { icon: Ban, color: 'error' },
  dismiss_report: { icon: CircleMinus, color: 'foregroundMuted' },
};

export function DecisionLogScreen(): ReactElement {
  const log = useDecisionLog();
  return (
    <Screen header={<NavigationBar title={getText('decisionLog.title')} />}>
      <QueryList
        query={log}
        items={log.data}
        keyExtractor={(decision) => decision.id}
        renderItem={({ item }) => <DecisionRow decision={item} />}
        skeleton={<RowsSkeleton />}
        emptyView={
          <EmptyView
            icon={ScrollText}
            title={getText('decisionLog.emptyTitle')}
            message={getText('decisionLog.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function DecisionRow({ decision }: { decision: Schema<'LoggedDecision'> }): ReactElement {
  const styles = useStyles();
  const deletedUser = getText('conversation.deletedUser');
  const decidedAt = new Date(decision.decidedAt);
  return (
    <View accessible style={styles.row}>
      <Icon {...ACTION_ICONS[decision.action]} />
      <View style={styles.labels}>
        <Text variant="bodyStrong">{getText(`decisionLog.action.${decision.action}`)}</Text>
        <Text variant="secondary">
          {joinFacts([decision.userName ?? deletedUser, decision.subjectName])}
        </Text>
        {decision.reason !== null && (
          <Text variant="secondary" color="foregroundMuted">
            {decision.reason}
          </Text>
        )}
        <Text variant="caption" color="foregroundMuted">
          {getText('decisionLog.byline', {
            moderator: decision.moderatorName ?? deletedUser,
            date: formatDate(decidedAt, 'short'),
            time: formatTime(decidedAt),
          })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  labels: { flex: 1, gap: 2 },
}));
