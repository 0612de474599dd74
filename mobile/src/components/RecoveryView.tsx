import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { erasePersistedCache } from '../api/cachePersistence';
import { getText } from '../locales';
import { setSearchFilters } from '../stores/searchFilters';
import { Button } from './ui/Button';
import { EmptyView } from './ui/EmptyView';
import { Screen } from './ui/Screen';

/** Replaces the app after a render error. */
export function RecoveryView({ resetErrorBoundary }: FallbackProps): ReactElement {
  // The first screen reads these, so a value that an older version stored would crash every start.
  async function restartApp(): Promise<void> {
    setSearchFilters(null);
    await erasePersistedCache();
    resetErrorBoundary();
  }

  return (
    <Screen>
      <EmptyView
        icon={Wrench}
        title={getText('common.recovery.title')}
        message={getText('common.recovery.message')}
      >
        <Button label={getText('common.recovery.restart')} onPress={restartApp} />
      </EmptyView>
    </Screen>
  );
}
