import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render';

it('explains a session that the server ended', async () => {
  const { server } = await renderApp();
  server.auth.revokeSessions();

  await pressButton('My profile');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
