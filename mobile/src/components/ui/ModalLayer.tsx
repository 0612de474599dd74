import {
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { dequeueModal, enqueueModal, useModalQueue } from '../../stores/modalQueue';
import { darkElevatedColors, ThemeContext, useTheme } from '../../theme';
import { ToastHost } from './ToastHost';

/** iOS fades a modal in within half a second. */
const PRESENTATION_TIMEOUT_MS = 1_000;

interface ModalLayerProps {
  isOpen: boolean;
  /** The modal's name for screen readers. */
  label: string;
  /** Called for Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Called once the modal has left the screen, when a system picker or viewer can be presented. */
  onDismissed?: () => void;
  children: ReactNode;
}

/**
 * The app's only use of React Native's `Modal`. iOS freezes when one modal is presented while
 * another is still on screen, so a layer waits in a queue until the previous one is dismissed.
 */
export function ModalLayer(props: ModalLayerProps): ReactElement | null {
  // A notification or a link can cover the screen, whose modal must not keep the queue waiting.
  const isOpen = useIsScreenFocused() && props.isOpen;
  const id = useId();
  const isFirstInQueue = useModalQueue((queue) => queue.ids[0] === id);
  const [isPresented, setIsPresented] = useState(false);
  if (isOpen && isFirstInQueue && !isPresented) {
    setIsPresented(true);
  }

  const isQueued = isOpen || isPresented;
  useEffect(() => {
    if (!isQueued) {
      return;
    }
    enqueueModal(id);
    return () => dequeueModal(id);
  }, [id, isQueued]);

  if (!isPresented) {
    return null;
  }
  return (
    <PresentedModal
      {...props}
      isOpen={isOpen}
      onDismissed={() => {
        setIsPresented(false);
        props.onDismissed?.();
      }}
    />
  );
}

function PresentedModal({
  isOpen,
  label,
  onClose,
  onDismissed,
  children,
}: Required<ModalLayerProps>): ReactElement {
  const { colorScheme, colors } = useTheme();
  const theme = { colorScheme, colors: colorScheme === 'dark' ? darkElevatedColors : colors };

  // Android removes a modal at once and never calls `onDismiss`.
  useEffect(() => {
    if (!isOpen && Platform.OS === 'android') {
      onDismissed();
    }
  }, [isOpen, onDismissed]);

  // iOS silently drops a modal while a system picker, viewer or share sheet is on screen. It then
  // calls neither `onShow` nor `onDismiss`, and only a new `Modal` tries again.
  const [attemptCount, setAttemptCount] = useState(1);
  const [isShown, setIsShown] = useState(false);
  const isAwaitingShow = Platform.OS === 'ios' && !isShown;
  const handleTimeout = useEffectEvent(() =>
    isOpen ? setAttemptCount(attemptCount + 1) : onDismissed(),
  );
  useEffect(() => {
    if (!isAwaitingShow) {
      return;
    }
    const timer = setTimeout(() => handleTimeout(), PRESENTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingShow, attemptCount]);

  function handleDismiss(): void {
    // The next confirmation reuses this component.
    setIsShown(false);
    onDismissed();
  }

  return (
    <Modal
      key={attemptCount}
      // iOS may also drop a dismissal that is requested during the presentation.
      visible={isOpen || isAwaitingShow}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onShow={() => setIsShown(true)}
      onDismiss={handleDismiss}
    >
      <ThemeContext value={theme}>
        <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
          {children}
          <ToastHost />
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
