import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

interface IntroductionProps {
  title: string;
  message?: string;
}

/** The question and explanation that open a one-task screen. */
export function Introduction({ title, message }: IntroductionProps): ReactElement {
  return (
    <View style={{ gap: spacing.xs }}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message !== undefined && <Text color="foregroundMuted">{message}</Text>}
    </View>
  );
}
