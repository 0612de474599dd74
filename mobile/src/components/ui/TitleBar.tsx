import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Text } from './Text';

interface TitleBarProps {
  /** A string, or a control that takes the title's position. */
  title: string | ReactElement;
  /** Controls at the right edge. */
  children?: ReactNode;
}

/** The header of a tab or an editor: a large title with its actions. */
export function TitleBar({ title, children }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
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
    paddingHorizontal: sizes.sideInset,
  },
  title: { flex: 1 },
});
