import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { Adapters } from '../platform/adapters';
import type { AppStore } from '../store/createAppStore';
import { useAppSelector } from '../store/hooks';
import { selectAppearance } from '../store/preferencesSlice';
import { AdaptersContext } from './AdaptersContext';
import { CalendarDateProvider } from './CalendarDateContext';
import { PaletteProvider } from './PaletteContext';

interface AppProvidersProps extends PropsWithChildren {
  adapters: Adapters;
  store: AppStore;
}

function PreferredPaletteProvider({ children }: PropsWithChildren) {
  const appearance = useAppSelector(selectAppearance);
  return <PaletteProvider appearance={appearance}>{children}</PaletteProvider>;
}

/** The providers that draw nothing themselves. */
export function AppProviders({ adapters, store, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Provider store={store}>
            <AdaptersContext value={adapters}>
              <PreferredPaletteProvider>
                <CalendarDateProvider>{children}</CalendarDateProvider>
              </PreferredPaletteProvider>
            </AdaptersContext>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
