import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface TagProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A short, static label such as "Verified" or "1 of 8". */
export function Tag({ label, icon, tone = 'plain', style }: TagProps): ReactElement {
  const { fill, accent, label: labelColor } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[fill] }, style]}>
      {icon && <Icon icon={icon} size={16} color={accent} />}
      <Text variant="captionStrong" color={labelColor} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs + 1,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
