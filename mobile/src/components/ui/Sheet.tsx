import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { contentColumn, createStylesHook, radii, sizes, spacing, SPRING } from '../../theme';
import { ActionBar } from './ActionBar';
import { ModalLayer } from './ModalLayer';
import { Scrim } from './Scrim';
import { Text } from './Text';

const CLOSE_DRAG_DISTANCE = 110;
const CLOSE_DRAG_VELOCITY = 900;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Hides the title from view, for content that brings its own. */
  isTitleHidden?: boolean;
  /** A control at the right of the title. */
  headerAction?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling and side insets to `children`. */
  isFullHeight?: boolean;
  onClose: () => void;
  onDismissed?: () => void;
  /** Mounted each time that the sheet opens. */
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement {
  const { isOpen, title, onClose, onDismissed } = props;
  return (
    <ModalLayer isOpen={isOpen} label={title} onClose={onClose} onDismissed={onDismissed}>
      <Scrim onPress={onClose} />
      <SheetSurface {...props} />
    </ModalLayer>
  );
}

function SheetSurface({
  isOpen,
  title,
  isTitleHidden = false,
  headerAction,
  footer,
  isFullHeight = false,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withSpring(isOpen ? 0 : windowHeight, SPRING));
  }, [isOpen, offset, windowHeight]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => {
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      offset.set(withSpring(0, SPRING));
      if (event.translationY > CLOSE_DRAG_DISTANCE || event.velocityY > CLOSE_DRAG_VELOCITY) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View style={[styles.surface, isFullHeight && styles.fullHeight, position]}>
        <GestureDetector gesture={dragGesture}>
          <View>
            <View style={styles.handle} />
            {!isTitleHidden && (
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
                {headerAction}
              </View>
            )}
          </View>
        </GestureDetector>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? spacing.xxs : insets.bottom + spacing.md },
            ]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <ActionBar>{footer}</ActionBar>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  surface: {
    ...contentColumn,
    flexShrink: 1,
    pointerEvents: 'auto',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.separator,
  },
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.sideInset,
  },
  title: { flex: 1 },
  content: { paddingTop: spacing.xxs, paddingHorizontal: sizes.sideInset },
}));
