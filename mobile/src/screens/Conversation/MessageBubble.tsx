import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { spacing, useColors, type ColorName } from '../../theme';
import { joinFacts } from '../../utils/text';

export const BUBBLE_RADIUS = 20;

export const BUBBLE_IMAGE_STYLE = { width: 228, height: 180, borderRadius: BUBBLE_RADIUS - 4 };

const BUBBLE_COLORS = {
  own: { fill: 'brand', text: 'onBrand', caption: 'onBrand' },
  received: { fill: 'inputBackground', text: 'foreground', caption: 'foregroundMuted' },
  erased: { fill: 'inputBackground', text: 'foregroundMuted', caption: 'foregroundMuted' },
  failed: { fill: 'errorContainer', text: 'foreground', caption: 'error' },
} satisfies Record<string, Record<'fill' | 'text' | 'caption', ColorName>>;

/** Lets a screen reader open the menu that a long press opens. */
export function createMenuAction(
  onOpenMenu: (() => void) | undefined,
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return onOpenMenu
    ? {
        accessibilityActions: [{ name: 'menu', label: getText('common.moreActions') }],
        onAccessibilityAction: onOpenMenu,
      }
    : {};
}

interface MessageBubbleProps {
  isOwn: boolean;
  variant?: keyof typeof BUBBLE_COLORS;
  text: string;
  image?: ReactNode;
  /** The time, or the state of an unsent message. */
  caption: string;
  markIcon?: LucideIcon;
  /** Says what `markIcon` means, if `caption` does not. */
  markLabel?: string;
  /** Runs on a long press, which otherwise selects the text. */
  onOpenMenu?: () => void;
  /** Shown under the bubble, on its side. */
  children?: ReactNode;
}

export function MessageBubble({
  isOwn,
  variant = isOwn ? 'own' : 'received',
  text,
  image,
  caption,
  markIcon,
  markLabel,
  onOpenMenu,
  children,
}: MessageBubbleProps): ReactElement {
  const colorNames = BUBBLE_COLORS[variant];
  const backgroundColor = useColors()[colorNames.fill];
  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={onOpenMenu}
        style={[styles.bubble, isOwn ? styles.own : styles.received, { backgroundColor }]}
      >
        {image}
        {text !== '' && (
          <Text
            {...createMenuAction(onOpenMenu)}
            selectable={!onOpenMenu}
            color={colorNames.text}
            style={[styles.text, variant === 'erased' && styles.erased]}
          >
            {text}
          </Text>
        )}
        <View
          accessible
          role="img"
          aria-label={joinFacts([caption, markLabel])}
          style={styles.meta}
        >
          <Text variant="caption" color={colorNames.caption} style={styles.caption}>
            {caption}
          </Text>
          {markIcon && <Icon icon={markIcon} size={15} color={colorNames.caption} />}
        </View>
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 3 },
  ownRow: { alignItems: 'flex-end' },
  bubble: { maxWidth: '84%', padding: spacing.xxs, borderRadius: BUBBLE_RADIUS },
  own: { borderBottomRightRadius: 6 },
  received: { borderBottomLeftRadius: 6 },
  text: { paddingHorizontal: 10, paddingTop: 5 },
  erased: { fontStyle: 'italic' },
  meta: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
  caption: { fontSize: 12, lineHeight: 16 },
});
