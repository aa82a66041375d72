import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FakeServer } from '../../test/fakeServer';
import { buildPlan } from '../../test/planBuilders';
import { advanceTime, renderApp } from '../../test/render';
import { createProblem } from '../../test/responses';
import { navigationRef } from '../navigation/navigationRef';
import { appForegrounded } from '../store/appEvents';

it.each([
  { focusedTab: 'Plans', expectedCount: 1 },
  { focusedTab: 'Chats', expectedCount: 0 },
] as const)(
  'announces an error in Plans $expectedCount times while $focusedTab is shown',
  async ({ focusedTab, expectedCount }) => {
    const server = new FakeServer();
    server.on('GET /plans', () => ({ items: [buildPlan()] }));
    const route = { name: 'Home', params: { screen: 'Plans' } } as const;
    const { store } = await renderApp({ server, route });
    act(() => navigationRef.navigate('Home', { screen: focusedTab }));
    server.on('GET /plans', () => createProblem(500, 'internal_error'));

    await act(async () => store.dispatch(appForegrounded()));
    await advanceTime(100);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(expectedCount);
  },
);
