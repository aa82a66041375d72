import { act, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../test/builders';
import { pressButton } from '../../test/interactions';
import { advanceTime, renderApp } from '../../test/render';
import { createDeferredResponse } from '../../test/responses';

it('keeps a screen that a notification opened while a form was saving', async () => {
  const { adapters, server } = await renderApp({ route: { name: 'ProfileEdit' } });
  const [tapNotification] = jest.mocked(adapters.pushNotifications.addTapListener).mock.lastCall!;
  const response = createDeferredResponse();
  server.on('PATCH /users/me', () => response.promise);
  await pressButton('Save profile');

  act(() => tapNotification({ target: 'invitations' }));
  response.resolve(buildCurrentUser());
  await advanceTime(0);

  expect(screen.getByRole('heading', { name: 'Invitations' })).toBeOnTheScreen();
});
