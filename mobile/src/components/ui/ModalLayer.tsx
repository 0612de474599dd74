import { useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { dequeueModal, enqueueModal, useModalQueue } from '../../stores/modalQueue';
import { darkElevatedColors, ThemeContext, useTheme } from '../../theme';
import { ToastHost } from './ToastHost';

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
export function ModalLayer({ isOpen, ...modalProps }: ModalLayerProps): ReactElement | null {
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
      {...modalProps}
      isOpen={isOpen}
      onDismissed={() => {
        setIsPresented(false);
        modalProps.onDismissed?.();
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

  return (
    <Modal
      visible={isOpen}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismissed}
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
