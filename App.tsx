import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontAssets } from './src/constants/fontAssets';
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
  /** Resolves once the store holds the cache and the session. */
  whenRestored: Promise<void>;
}

export function App({ adapters, store, whenRestored }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void whenRestored.then(() => setIsRestored(true));
  }, [whenRestored]);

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
