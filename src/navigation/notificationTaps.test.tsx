import { act, screen, userEvent } from '@testing-library/react-native';

import { createFakeAdapters } from '../../test/fakeAdapters';
import { pressButton } from '../../test/interactions';
import { advanceTime, renderApp } from '../../test/render';
import type { TestApp } from '../../test/testApp';
import { navigationRef } from './navigationRef';

async function tapNotification({ adapters }: TestApp, data: Record<string, unknown>) {
  act(() => jest.mocked(adapters.pushNotifications.addTapListener).mock.lastCall?.[0](data));
  await advanceTime(0);
}

function getStackNames() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

it.each([
  { target: 'conversation', name: 'Conversation', params: { conversationId: 'id-1' } },
  { target: 'invitations', name: 'Invitations', params: undefined },
  { target: 'plan', name: 'PlanDetail', params: { planId: 'id-1' } },
  { target: 'user', name: 'UserProfile', params: { userId: 'id-1' } },
  { target: 'valuation', name: 'ValuationDetail', params: { valuationId: 'id-1' } },
])('opens $name for the target $target', async ({ target, name, params }) => {
  const app = await renderApp();

  await tapNotification(app, { target, targetId: 'id-1' });

  expect(getStackNames()).toEqual(['Home', name]);
  expect(navigationRef.getCurrentRoute()?.params).toEqual(params);
});

it('opens the screen over Home when the tap launched the app', async () => {
  const adapters = createFakeAdapters();
  jest.mocked(adapters.pushNotifications.addTapListener).mockImplementation((listener) => {
    listener({ target: 'plan', targetId: 'id-1' });
    return jest.fn();
  });

  await renderApp({ adapters });

  expect(getStackNames()).toEqual(['Home', 'PlanDetail']);
});

it('opens no second copy of the screen that is showing', async () => {
  const app = await renderApp({ route: { name: 'PlanDetail', params: { planId: 'id-1' } } });

  await tapNotification(app, { target: 'plan', targetId: 'id-1' });

  expect(getStackNames()).toEqual(['Home', 'PlanDetail']);
});

it('closes the sheet that would cover the screen', async () => {
  const app = await renderApp({ route: { name: 'MyProfile' } });
  await pressButton(/^Appearance/);

  await tapNotification(app, { target: 'invitations' });

  expect(screen.getByRole('heading', { name: 'Invitations' })).toBeOnTheScreen();
});

it('closes a dialog without confirming it', async () => {
  const app = await renderApp({ route: { name: 'SupportTicketCreate' } });
  await userEvent.paste(screen.getByLabelText('Subject'), 'Missing K-1');
  await pressButton('Back');

  await tapNotification(app, { target: 'invitations' });

  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  expect(getStackNames()).toEqual(['Home', 'SupportTicketCreate', 'Invitations']);
});

it.each([{}, { target: 'unknown' }, { target: 'plan', targetId: '../users/me' }])(
  'ignores the data %j',
  async (data) => {
    const app = await renderApp();

    await tapNotification(app, data);

    expect(getStackNames()).toEqual(['Home']);
  },
);
