import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildCurrentUser } from '../../test/builders';
import { FakeServer } from '../../test/fakeServer';
import { TEST_PASSWORD } from '../../test/inMemoryAuth';
import { enterText, pressButton } from '../../test/interactions';
import { buildPlan } from '../../test/planBuilders';
import { renderApp } from '../../test/render';
import { parseDeepLink } from './deepLinks';
import { navigationRef } from './navigationRef';

function getRouteNames() {
  return navigationRef.getRootState()?.routes.map((route) => route.name);
}

function openLink(url: string) {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  return act(async () => listener?.({ url }));
}

describe('parseDeepLink', () => {
  it('returns the route and its parameters', () => {
    expect(parseDeepLink('covestly://plans/plan-1')).toMatchObject({
      name: 'PlanDetail',
      params: { planId: 'plan-1' },
    });
  });

  it.each([
    'https://example.com/plans/plan-1',
    'covestly://unknown',
    'covestly://plans/a%2Fb',
    'covestly://plans/plan-1?planId=other',
  ])('ignores %s', (url) => {
    expect(parseDeepLink(url)).toBeUndefined();
  });
});

describe('useDeepLinks', () => {
  it('opens the link that launched the app over the tabs', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('covestly://plans/plan-1');
    const server = new FakeServer();
    server.on('GET /plans/plan-1', () => buildPlan());

    await renderApp({ server });

    expect(await screen.findByText('Steady saving matters most.')).toBeOnTheScreen();
    expect(getRouteNames()).toEqual(['Home', 'PlanDetail']);
  });

  it('opens no member screen for a visitor', async () => {
    await renderApp({ user: null });

    await openLink('covestly://plans/plan-1');

    expect(getRouteNames()).toEqual(['Welcome']);
  });

  it('opens a visitor’s link after sign-in', async () => {
    const { server } = await renderApp({ user: null, route: { name: 'SignIn' } });
    const user = buildCurrentUser();
    server.auth.addAccount(user);
    server.on('GET /plans/plan-1', () => buildPlan());
    await openLink('covestly://plans/plan-1');

    await enterText('Email', user.email);
    await enterText('Password', TEST_PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByText('Steady saving matters most.')).toBeOnTheScreen();
  });
});
