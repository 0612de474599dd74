import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';

import { getErrorText } from '../../api/errorText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getText } from '../../locales';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';

interface UploadFailureProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function UploadFailure({ title, error, onRetry }: UploadFailureProps): ReactElement {
  useAnnouncement(title);
  return (
    <Notice icon={CloudAlert} tone="error" title={title} message={getErrorText(error)}>
      <TextButton
        label={getText('uploads.retry')}
        color="error"
        onPress={onRetry}
        style={{ marginVertical: -10 }}
      />
    </Notice>
  );
}
