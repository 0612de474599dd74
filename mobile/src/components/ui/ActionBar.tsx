import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, sizes, spacing } from '../../theme';

interface ActionBarProps {
  hasSeparator?: boolean;
  children: ReactNode;
}

/** Holds a screen's buttons at the bottom, clear of the home indicator. */
export function ActionBar({ hasSeparator = false, children }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  return (
    <View style={[styles.bar, hasSeparator && styles.separator, { paddingBottom }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.sideInset,
    backgroundColor: colors.background,
  },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
}));
