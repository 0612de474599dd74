import { useEffect, useImperativeHandle, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Schema } from '../../api/types';
import { RoommateCard } from '../../components/roommates/RoommateCard';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { createStylesHook, FLOATING_SHADOW, radii, SPRING } from '../../theme';
import { SwipeStamp } from './SwipeStamp';

const SWIPE_DISTANCE = 110;
/** A flick counts as the distance that the card would travel in this time. */
const FLICK_SECONDS = 0.12;
const EXIT_DURATION_MS = 220;
const DEGREES_PER_POINT = 0.04;
const FULL_SHADOW_DISTANCE = 30;
const LOWER_CARD_SCALE = 0.95;

export interface SwipeCardHandle {
  swipeAway: (liked: boolean) => void;
}

interface SwipeCardProps {
  ref?: Ref<SwipeCardHandle>;
  profile: Schema<'RoommateProfile'>;
  isTop: boolean;
  /** The card slides in from the right for 1 and from the left for -1. */
  entrySide: -1 | 0 | 1;
  /** Called once the card has left the screen. */
  onSwipe: (liked: boolean) => void;
  onOpen: () => void;
}

export function SwipeCard(props: SwipeCardProps): ReactElement {
  const { ref, profile, isTop, entrySide, onSwipe, onOpen } = props;
  const styles = useStyles();
  const { system } = useServices();
  const exitDistance = useWindowDimensions().width * 1.3;
  const offset = useSharedValue(entrySide * exitDistance);
  const scale = useSharedValue(isTop ? 1 : LOWER_CARD_SCALE);
  const isLeaving = useSharedValue(false);

  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);
  useEffect(() => scale.set(withSpring(isTop ? 1 : LOWER_CARD_SCALE, SPRING)), [isTop, scale]);

  function swipeAway(liked: boolean): void {
    if (isLeaving.get()) {
      return;
    }
    isLeaving.set(true);
    if (liked) {
      system.playHaptic('selection');
    }
    const target = liked ? exitDistance : -exitDistance;
    offset.set(
      withTiming(target, { duration: EXIT_DURATION_MS }, () => scheduleOnRN(onSwipe, liked)),
    );
  }
  useImperativeHandle(ref, () => ({ swipeAway }));

  const pan = usePanGesture({
    enabled: isTop,
    activeOffsetX: [-10, 10],
    onUpdate: (event) => {
      if (!isLeaving.get()) {
        offset.set(event.translationX);
      }
    },
    onDeactivate: (event) => {
      const projectedOffset = event.translationX + event.velocityX * FLICK_SECONDS;
      const isDecided =
        Math.abs(projectedOffset) > SWIPE_DISTANCE && projectedOffset * event.translationX > 0;
      if (isDecided && !event.canceled) {
        scheduleOnRN(swipeAway, projectedOffset > 0);
      } else if (!isLeaving.get()) {
        offset.set(withSpring(0, SPRING));
      }
    },
  });
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get() },
      { rotate: `${offset.get() * DEGREES_PER_POINT}deg` },
      { scale: scale.get() },
    ],
  }));
  const shadowOpacity = useAnimatedStyle(() => ({
    opacity: Math.min(Math.abs(offset.get()) / FULL_SHADOW_DISTANCE, 1),
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View aria-hidden={!isTop} style={[StyleSheet.absoluteFill, position]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.edge, shadowOpacity]} />
        <View
          accessible
          role="article"
          accessibilityActions={[
            { name: 'activate', label: getText('deck.openProfile') },
            { name: 'like', label: getText('deck.like') },
            { name: 'pass', label: getText('deck.pass') },
          ]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            actionName === 'activate' ? onOpen() : swipeAway(actionName === 'like')
          }
          style={styles.content}
        >
          <RoommateCard profile={profile} onOpen={onOpen} />
        </View>
        <SwipeStamp kind="like" offset={offset} fullOffset={SWIPE_DISTANCE} />
        <SwipeStamp kind="pass" offset={offset} fullOffset={-SWIPE_DISTANCE} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flex: 1 },
  // Sets a moving card off from the next one. A shadow alone does not show in the dark.
  edge: {
    margin: -2,
    borderRadius: radii.sheet + 2,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
}));
