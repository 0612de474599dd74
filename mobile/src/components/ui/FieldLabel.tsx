import type { ReactElement } from 'react';

import { Text } from './Text';

export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="captionStrong" color="foregroundMuted">
      {text}
    </Text>
  );
}
