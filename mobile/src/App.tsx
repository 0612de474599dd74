import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { QueryProvider } from './api/QueryProvider';
import { LaunchView } from './components/LaunchView';
import { RecoveryView } from './components/RecoveryView';
import { ConfirmationHost } from './components/ui/ConfirmationHost';
import { ToastHost } from './components/ui/ToastHost';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, type Services } from './services';
import { useModalQueue } from './stores/modalQueue';
import { useSessionStore } from './stores/session';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={RecoveryView}>
                <AppContent />
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function AppContent(): ReactElement {
  const isReady = useStartup();
  const userId = useSessionStore((state) => state.session?.userId);
  // An open modal covers this view, and shows the toast itself.
  const hasOpenModal = useModalQueue((queue) => queue.ids.length > 0);
  if (!isReady) {
    return <LaunchView />;
  }
  return (
    <QueryProvider key={userId} userId={userId}>
      <RootNavigator />
      <ConfirmationHost />
      {!hasOpenModal && <ToastHost />}
    </QueryProvider>
  );
}
