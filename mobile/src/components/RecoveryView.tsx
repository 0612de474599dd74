import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { translate } from '../locales';
import { Button } from './ui/Button';
import { EmptyView } from './ui/EmptyView';
import { Screen } from './ui/Screen';

/** Replaces the app after a render error. */
export function RecoveryView({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <EmptyView
        icon={Wrench}
        title={translate('common.recovery.title')}
        message={translate('common.recovery.message')}
      >
        <Button label={translate('common.recovery.restart')} onPress={resetErrorBoundary} />
      </EmptyView>
    </Screen>
  );
}
