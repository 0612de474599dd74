import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRING } from '../../theme';

const BUTTON_SCALE = 2.5;
const MAX_SCALE = 5;
const SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** A sideways swipe while not zoomed: 1 asks for the next item and -1 for the previous. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Fills the window, zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomableView({
  isZoomed,
  onZoomChange,
  onSwipe,
  children,
}: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withSpring(1, SPRING));
      offsetX.set(withSpring(0, SPRING));
      offsetY.set(withSpring(0, SPRING));
    } else if (scale.get() === 1) {
      scale.set(withSpring(BUTTON_SCALE, SPRING));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      scheduleOnRN(onZoomChange, scale.get() > 1);
    },
  });
  const pan = usePanGesture({
    onUpdate: (event) => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(scale.get() > 1 ? offsetY.get() + event.changeY : 0);
    },
    onDeactivate: (event) => {
      const maxX = (width * (scale.get() - 1)) / 2;
      const maxY = (height * (scale.get() - 1)) / 2;
      offsetX.set(withSpring(clamp(offsetX.get(), -maxX, maxX), SPRING));
      offsetY.set(withSpring(clamp(offsetY.get(), -maxY, maxY), SPRING));
      if (!isZoomed && scale.get() === 1 && Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 12,
    onActivate: () => {
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap);
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gestures}>
      <View style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
