import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import { fontAssets } from './src/constants/fontAssets';
import type { Adapters } from './src/platform/adapters';
import { createAppStore } from './src/store/createAppStore';
import { subscribeToDeviceEvents } from './src/store/deviceEvents';

/** Starts the app with an entry point's adapters. */
export function registerApp(adapters: Adapters) {
  void SplashScreen.preventAutoHideAsync();
  // The fonts load while the store is created. If they fail, text uses the system's font.
  const whenFontsSettled = loadAsync(fontAssets).catch(() => undefined);

  const { store, whenRestored } = createAppStore(adapters);
  subscribeToDeviceEvents(store.dispatch, adapters.apiUrl);
  adapters.crashReporter.start();

  const whenReady = Promise.all([whenFontsSettled, whenRestored]);
  registerRootComponent(() => <App adapters={adapters} store={store} whenReady={whenReady} />);
}
