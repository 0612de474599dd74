import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '../../hooks/useBottomClearance';
import { sizes, spacing } from '../../theme';
import { ActionBar } from './ActionBar';
import { BackgroundFade } from './BackgroundFade';
import { Screen } from './Screen';

interface ScrollScreenProps {
  header?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A new value starts the content at the top, for a screen with several steps. */
  contentKey?: string | number;
  children: ReactNode;
}

/** A screen whose content scrolls, and keeps the focused field clear of the keyboard. */
export function ScrollScreen({
  header,
  footer,
  contentKey,
  children,
}: ScrollScreenProps): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        key={contentKey}
        // The margin leaves room for the error text under the focused field.
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        // Lets a hardware keyboard scroll content that has no control.
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.xl : bottomClearance },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <View>
            <BackgroundFade
              edge="bottom"
              height={spacing.lg}
              gradientHeight={spacing.lg}
              maxOpacity={1}
            />
          </View>
          <ActionBar>{footer}</ActionBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingTop: spacing.xs,
    paddingHorizontal: sizes.sideInset,
  },
});
