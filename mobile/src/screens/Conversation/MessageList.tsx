import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { useLoadOlderMessages } from '../../api/messages';
import type { Schema } from '../../api/types';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { FLOATING_SHADOW, spacing, useColors } from '../../theme';
import { formatDayHeading } from '../../utils/chatText';
import { parseCalendarDate } from '../../utils/dates';
import { OutgoingMessageRow } from './OutgoingMessageRow';
import { StoredMessageRow } from './StoredMessageRow';
import type { TimelineRow } from './timeline';

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
const INITIAL_ROW_COUNT = 16;
const WINDOW_SCREEN_COUNT = 7;

interface MessageListProps {
  conversation: Schema<'Conversation'>;
  rows: TimelineRow[];
  /** The sequence number of the oldest loaded message. */
  firstSequence: number;
  onOpenImage: (imageKey: string) => void;
  onOpenMenu: (message: Schema<'Message'>) => void;
}

/** Inverted, so that neither older pages nor the keyboard move the messages in view. */
export function MessageList({
  conversation,
  rows,
  firstSequence,
  onOpenImage,
  onOpenMenu,
}: MessageListProps): ReactElement {
  const colors = useColors();
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const olderMessages = useLoadOlderMessages(conversation.id);
  const [latestRow] = rows;

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function loadOlderMessages(): void {
    if (firstSequence > 1 && !olderMessages.isPending) {
      olderMessages.mutate(firstSequence);
    }
  }

  const followLatestRow = useEffectEvent(() => {
    if (isFollowing || latestRow?.kind === 'outgoing') {
      scrollToLatest();
    }
  });
  useEffect(() => followLatestRow(), [latestRow?.key]);

  function renderRow({ item }: { item: TimelineRow }): ReactElement {
    switch (item.kind) {
      case 'day':
        return <DayHeading calendarDate={item.calendarDate} />;
      case 'outgoing':
        return <OutgoingMessageRow message={item.message} />;
      case 'stored':
        return (
          <StoredMessageRow
            message={item.message}
            otherMemberId={conversation.otherMember.id}
            isOtherMemberDeleted={conversation.otherMember.isDeleted}
            onOpenImage={onOpenImage}
            onOpenMenu={onOpenMenu}
          />
        );
    }
  }

  return (
    <View style={styles.frame}>
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.key}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SCREEN_COUNT}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        onScroll={({ nativeEvent }) =>
          setIsFollowing(nativeEvent.contentOffset.y < FOLLOW_DISTANCE)
        }
        scrollEventThrottle={100}
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <View style={styles.olderStatus}>
            {olderMessages.isPending && !olderMessages.isPaused && (
              <ActivityIndicator aria-label={getText('common.loading')} color={colors.brand} />
            )}
            {olderMessages.isError && (
              <TextButton label={getText('common.retryNextPage')} onPress={loadOlderMessages} />
            )}
          </View>
        }
      />
      {!isFollowing && (
        <IconButton
          icon={ChevronDown}
          label={getText('conversation.showLatest')}
          fill="elevatedBackground"
          onPress={scrollToLatest}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

function DayHeading({ calendarDate }: { calendarDate: string }): ReactElement {
  return (
    <Text variant="caption" color="foregroundMuted" align="center" style={styles.day}>
      {formatDayHeading(parseCalendarDate(calendarDate))}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: spacing.md },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  olderStatus: { paddingVertical: spacing.xxs },
  latestButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.xs,
    boxShadow: FLOATING_SHADOW,
  },
});
