import { FLOATING_SHADOW } from '@semestead/mobile/src/theme';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { panelStyles } from '../panel/panelStyles';
import type { FakePushService } from './FakePushService';

const POLL_INTERVAL_MS = 1000;

/** Shows the latest notification over the app. Pressing it simulates the tap. */
export function FakePushBanner({ push }: { push: FakePushService }): ReactNode {
  const { notification } = useStore(push.bannerStore);

  useEffect(() => {
    const timer = setInterval(push.collectNotifications, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [push]);

  if (!notification) {
    return null;
  }
  return (
    <View style={[panelStyles.row, styles.banner]}>
      <Pressable
        role="button"
        aria-label={`Notification from ${notification.title}: ${notification.body}`}
        onPress={() => push.simulateTap(notification.data)}
        style={styles.content}
      >
        <Text style={panelStyles.title}>{notification.title}</Text>
        <Text numberOfLines={2} style={panelStyles.detail}>
          {notification.body}
        </Text>
      </Pressable>
      <Pressable role="button" hitSlop={16} onPress={push.dismissAll}>
        <Text style={panelStyles.detail}>Dismiss</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 56,
    left: 12,
    right: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    boxShadow: FLOATING_SHADOW,
  },
  content: { flex: 1 },
});
