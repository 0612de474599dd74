import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideToast, useToastStore } from '../../stores/toast';
import { contentColumn, createStylesHook, FLOATING_SHADOW, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 4_000;
const ACTION_TOAST_DURATION_MS = 8_000;

/** Shows the current toast at the top, where neither the keyboard nor the tab pill covers it. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xxs;
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, tone, action } = toast;
  const isError = tone === 'error';
  return (
    <View style={[styles.frame, { top }, action ? styles.withAction : styles.withoutAction]}>
      <Animated.View entering={FadeInUp.duration(180)} role="status" style={styles.toast}>
        <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'error' : 'brand'} />
        <View style={styles.content}>
          <Text variant="secondary" style={styles.message}>
            {message}
          </Text>
          {action && (
            <TextButton
              label={action.label}
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { position: 'absolute', left: spacing.md, right: spacing.md },
  withAction: { pointerEvents: 'auto' },
  // Presses pass through to the header that the toast covers.
  withoutAction: { pointerEvents: 'none' },
  toast: {
    ...contentColumn,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.button / 2,
    backgroundColor: colors.elevatedBackground,
    boxShadow: FLOATING_SHADOW,
  },
  // The action moves under a message that needs the width.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  message: { flexGrow: 1, flexBasis: 180 },
  action: { marginVertical: -10 },
}));
