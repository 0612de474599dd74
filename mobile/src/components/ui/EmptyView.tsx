import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { createStylesHook, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyViewProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills the space of missing content with the reason and the next step. */
export function EmptyView({ icon, title, message, children }: EmptyViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const isCompact = useIsCompactWindow();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, { paddingBottom }]}
    >
      <View style={[styles.arch, isCompact && styles.compactArch]}>
        <Icon icon={icon} size={isCompact ? 26 : 34} color="brand" />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="secondary" color="foregroundMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.sideInset,
  },
  arch: {
    width: 80,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    marginBottom: spacing.sm,
    borderTopLeftRadius: 40,
    borderTopRightRadius: 40,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
    backgroundColor: colors.brandContainer,
  },
  compactArch: { width: 56, height: 64, marginBottom: 0 },
  message: { maxWidth: 320 },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.xs, marginTop: spacing.md },
}));
