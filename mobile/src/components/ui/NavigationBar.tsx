import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NavigationBarProps {
  /** A string, or content that takes the title's position. */
  title?: string | ReactElement;
  /** Replaces leaving the screen, for a screen with several steps. */
  onBack?: () => void;
  /** Controls at the right edge. */
  children?: ReactNode;
}

/** The header of a pushed screen: a back button, a title and actions. */
export function NavigationBar({ title, onBack, children }: NavigationBarProps): ReactElement {
  const navigation = useNavigation();
  const titleVariant = useIsCompactWindow() ? 'price' : 'heading';
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={getText('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant={titleVariant} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1, paddingLeft: spacing.xxs },
});
