import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './src/contexts/AppProviders';
import { DialogProvider } from './src/contexts/DialogContext';
import { SnackbarProvider } from './src/contexts/SnackbarContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Adapters } from './src/platform/adapters';
import { AppLockGate } from './src/screens/appLock/AppLockGate';
import { CrashBoundary } from './src/screens/crash/CrashBoundary';
import type { AppStore } from './src/store/createAppStore';

interface AppProps {
  adapters: Adapters;
  store: AppStore;
  /** Resolves once the fonts have settled, and the store holds the cache and the session. */
  whenReady: Promise<unknown>;
}

export function App({ adapters, store, whenReady }: AppProps) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void whenReady.then(() => setIsReady(true));
  }, [whenReady]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <AppProviders adapters={adapters} store={store}>
      <CrashBoundary onError={adapters.crashReporter.reportError}>
        <AppLockGate>
          <SnackbarProvider>
            <DialogProvider>
              <RootNavigator />
            </DialogProvider>
          </SnackbarProvider>
        </AppLockGate>
      </CrashBoundary>
    </AppProviders>
  );
}
