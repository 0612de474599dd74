import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface NoticeProps {
  icon: LucideIcon;
  tone?: Tone;
  title?: string;
  message?: string;
  /** Shows that pressing the notice opens something. */
  hasChevron?: boolean;
  /** Shown under the text, typically a `TextButton`. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted panel that explains a state. An `error` notice is announced when it appears. */
export function Notice({
  icon,
  tone = 'neutral',
  title,
  message,
  hasChevron = false,
  children,
  style,
}: NoticeProps): ReactElement {
  const { fill, accent } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.panel, { backgroundColor: useColors()[fill] }, style]}
    >
      <Icon icon={icon} color={accent} />
      <View style={styles.content}>
        {title !== undefined && <Text variant="secondaryStrong">{title}</Text>}
        {message !== undefined && (
          <Text variant="caption" color={title === undefined ? 'foreground' : 'foregroundMuted'}>
            {message}
          </Text>
        )}
        {children}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} color={accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
