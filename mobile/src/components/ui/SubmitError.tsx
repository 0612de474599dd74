import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { getErrorText } from '../../api/errorText';
import { hasConnectionReason, isRetryable } from '../../api/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getText } from '../../locales';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

interface SubmitErrorProps {
  error: Error | null;
  onRetry: () => void;
}

/** A failed write that belongs to no field. An offline write has its toast, and shows nothing here. */
export function SubmitError({ error, onRetry }: SubmitErrorProps): ReactElement | null {
  const message = error && !hasConnectionReason(error, 'offline') ? getErrorText(error) : undefined;
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Notice icon={CircleAlert} tone="error" message={message}>
      {isRetryable(error) && (
        <TextButton
          label={getText('common.retry')}
          color="error"
          onPress={onRetry}
          style={{ marginVertical: -10 }}
        />
      )}
    </Notice>
  );
}
