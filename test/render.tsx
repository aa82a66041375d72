import { NavigationContainer, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/contexts/AppProviders';
import { DialogProvider } from '../src/contexts/DialogContext';
import { SnackbarProvider } from '../src/contexts/SnackbarContext';
import { navigationRef } from '../src/navigation/navigationRef';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { AppLockGate } from '../src/screens/appLock/AppLockGate';
import type { AppRoutes } from '../src/types/routes/appRoutes';
import { startTestApp, type TestApp, type TestAppOptions } from './testApp';

type Route = {
  [Name in keyof AppRoutes]: { name: Name; params?: AppRoutes[Name] };
}[keyof AppRoutes];

const TestStack = createNativeStackNavigator();

/** Advances the fake clock and renders what that causes. With 0, it settles pending requests. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderInApp(content: ReactElement, options: TestAppOptions): Promise<TestApp> {
  const app = await startTestApp(options);
  render(
    <AppProviders adapters={app.adapters} store={app.store}>
      <AppLockGate>
        <SnackbarProvider>
          <DialogProvider>{content}</DialogProvider>
        </SnackbarProvider>
      </AppLockGate>
    </AppProviders>,
  );
  await advanceTime(0);
  return app;
}

/** Renders an element as the only screen of a stack. */
export function renderWithProviders(element: ReactElement, options: TestAppOptions = {}) {
  return renderInApp(
    <NavigationContainer>
      <TestStack.Navigator screenOptions={{ headerShown: false }}>
        <TestStack.Screen name="Test">{() => element}</TestStack.Screen>
      </TestStack.Navigator>
    </NavigationContainer>,
    options,
  );
}

/** Renders the whole app, and opens `route` if one is given. */
export async function renderApp({ route, ...options }: TestAppOptions & { route?: Route } = {}) {
  const app = await renderInApp(<RootNavigator />, options);
  if (route) {
    const createAction = route.name === 'Home' ? StackActions.popTo : StackActions.push;
    act(() => navigationRef.dispatch(createAction(route.name, route.params)));
    await advanceTime(0);
  }
  return app;
}
