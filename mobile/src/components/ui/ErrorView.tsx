import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { getErrorText } from '../../api/errorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getText } from '../../locales';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that could not be loaded and is not in the cache. */
export function ErrorView({ error, onRetry }: ErrorViewProps): ReactElement {
  if (!useIsOnline()) {
    return (
      <EmptyView
        icon={WifiOff}
        title={getText('common.notCachedTitle')}
        message={getText('common.notCachedMessage')}
      />
    );
  }
  return (
    <EmptyView
      icon={CloudAlert}
      title={getText('common.loadErrorTitle')}
      message={getErrorText(error)}
    >
      <Button label={getText('common.retry')} onPress={onRetry} />
    </EmptyView>
  );
}
