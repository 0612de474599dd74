import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useModerationCounts } from '../../api/moderation';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Screen } from '../../components/ui/Screen';
import { translate } from '../../locales';
import { sizes, spacing } from '../../theme';
import { ListingQueue } from './ListingQueue';
import { StudentQueue } from './StudentQueue';

const QUEUES = [
  { kind: 'listings', List: ListingQueue },
  { kind: 'students', List: StudentQueue },
] as const;

export function ModerationQueueScreen(): ReactElement {
  const [shownQueue, setShownQueue] = useState<(typeof QUEUES)[number]>(QUEUES[0]);
  const counts = useModerationCounts().data;
  return (
    <Screen header={<NavigationBar title={translate('moderation.title')} />}>
      <View role="radiogroup" style={styles.kinds}>
        <ChipGroup>
          {QUEUES.map((queue) => (
            <Chip
              key={queue.kind}
              role="radio"
              label={[translate(`moderation.kinds.${queue.kind}`), counts?.[queue.kind]]
                .filter(Boolean)
                .join(' ')}
              isSelected={queue === shownQueue}
              onPress={() => setShownQueue(queue)}
            />
          ))}
        </ChipGroup>
      </View>
      <shownQueue.List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: sizes.sideInset, paddingBottom: spacing.xs },
});
