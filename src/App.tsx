import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ConfirmProvider } from './components/overlays/ConfirmProvider';
import { ToastProvider } from './components/overlays/ToastProvider';
import { ServicesContext, type AppServices } from './hooks/useServices';
import { SessionRouter } from './navigation/SessionRouter';
import { CrashBoundary } from './providers/CrashBoundary';
import { LockGate } from './providers/LockGate';
import { PreferencesProvider } from './providers/PreferencesProvider';
import { createAppStore } from './redux/createAppStore';

interface AppProps {
  services: AppServices;
  initialMetrics?: Metrics | null;
}

export function App({ services, initialMetrics = initialWindowMetrics }: AppProps) {
  const [{ store, persistor }] = useState(() =>
    createAppStore(services.platform.openStorage('preferences')),
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <PreferencesProvider>
                <CrashBoundary reportError={services.platform.reportError}>
                  <LockGate>
                    <ToastProvider>
                      <ConfirmProvider>
                        <SessionRouter />
                      </ConfirmProvider>
                    </ToastProvider>
                  </LockGate>
                </CrashBoundary>
              </PreferencesProvider>
            </PersistGate>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
