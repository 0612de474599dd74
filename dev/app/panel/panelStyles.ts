import { darkColors, spacing, typography } from '@semestead/mobile/src/theme';
import { StyleSheet } from 'react-native';

/** The panel is dark in both appearances, which sets it apart from the app. */
export const panelStyles = StyleSheet.create({
  panel: { flexGrow: 0, width: '100%', backgroundColor: darkColors.background },
  content: { padding: spacing.lg, gap: spacing.xs },
  heading: { ...typography.captionStrong, color: darkColors.brand, marginTop: spacing.xs },
  row: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 12,
    backgroundColor: darkColors.inputBackground,
  },
  pressedRow: { backgroundColor: darkColors.brandContainer },
  code: { ...typography.bodyStrong, fontSize: 22, letterSpacing: 3, color: darkColors.foreground },
  title: { ...typography.secondaryStrong, color: darkColors.foreground },
  detail: { ...typography.caption, color: darkColors.foregroundMuted },
  error: { ...typography.caption, color: darkColors.error },
});
