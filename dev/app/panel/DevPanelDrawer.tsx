import { darkColors, lightColors } from '@semestead/mobile/src/theme';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

/**
 * A handle on the screen's edge that shows `children` over the app. It is no `Modal`, because iOS
 * freezes when the app presents a second one.
 */
export function DevPanelDrawer({ children }: { children: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        hitSlop={{ left: 20 }}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Text style={styles.handleLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable
        role="button"
        aria-label="Close the dev panel"
        onPress={() => setIsOpen(false)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.drawer}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '35%',
    right: 0,
    paddingHorizontal: 5,
    paddingVertical: 10,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: darkColors.elevatedBackground,
  },
  handleLabel: { fontSize: 10, fontWeight: '700', textAlign: 'center', color: darkColors.brand },
  scrim: { paddingTop: 72, paddingHorizontal: 16, backgroundColor: lightColors.scrim },
  drawer: { maxHeight: '80%', borderRadius: 20, overflow: 'hidden' },
});
