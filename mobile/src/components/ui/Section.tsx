import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A run of rows or fields under a heading. */
export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="price">
          {title}
        </Text>
      )}
      <View>{children}</View>
      {footnote !== undefined && (
        <Text variant="caption" color="foregroundMuted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
