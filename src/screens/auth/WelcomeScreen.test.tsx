import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../test/render';

it('explains a session that the server ended', async () => {
  const { server } = await renderApp();
  server.auth.revokeSessions();

  await userEvent.press(screen.getByRole('button', { name: 'My profile' }));

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
