import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import type { Adapters } from './src/platform/adapters';
import { createAppStore } from './src/store/createAppStore';
import { subscribeToDeviceEvents } from './src/store/deviceEvents';

/** Starts the app with an entry point's adapters. */
export function registerApp(adapters: Adapters) {
  void SplashScreen.preventAutoHideAsync();

  const { store, whenRestored } = createAppStore(adapters);
  subscribeToDeviceEvents(store.dispatch, adapters.apiUrl);
  adapters.crashReporter.start();

  registerRootComponent(() => (
    <App adapters={adapters} store={store} whenRestored={whenRestored} />
  ));
}
