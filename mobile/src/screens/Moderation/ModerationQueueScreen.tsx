import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useModerationCounts } from '../../api/moderation';
import { Chip } from '../../components/ui/Chip';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Screen } from '../../components/ui/Screen';
import { getText } from '../../locales';
import { sizes, spacing } from '../../theme';
import { ListingQueue } from './ListingQueue';
import { ModerationMenu } from './ModerationMenu';
import { ReportQueue } from './ReportQueue';
import { StudentQueue } from './StudentQueue';
import { UniversityQueue } from './UniversityQueue';

const QUEUES = [
  { kind: 'listings', List: ListingQueue },
  { kind: 'students', List: StudentQueue },
  { kind: 'reports', List: ReportQueue },
  { kind: 'universities', List: UniversityQueue },
] as const;

export function ModerationQueueScreen(): ReactElement {
  const [shownQueue, setShownQueue] = useState<(typeof QUEUES)[number]>(QUEUES[0]);
  const counts = useModerationCounts().data;
  return (
    <Screen
      header={
        <NavigationBar title={getText('moderation.title')}>
          <ModerationMenu />
        </NavigationBar>
      }
    >
      <View role="radiogroup">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.kinds}
        >
          {QUEUES.map((queue) => (
            <Chip
              key={queue.kind}
              role="radio"
              label={[getText(`moderation.kinds.${queue.kind}`), counts?.[queue.kind]]
                .filter(Boolean)
                .join(' ')}
              isSelected={queue === shownQueue}
              onPress={() => setShownQueue(queue)}
            />
          ))}
        </ScrollView>
      </View>
      <shownQueue.List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { gap: spacing.xs, paddingHorizontal: sizes.sideInset, paddingBottom: spacing.xs },
});
