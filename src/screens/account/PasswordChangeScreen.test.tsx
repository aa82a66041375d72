import { screen, userEvent } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';

async function submitPasswordChange(response: unknown) {
  const server = new FakeServer();
  server.on('PUT /users/me/password', () => response);
  await renderApp({ server, route: { name: 'PasswordChange' } });
  await userEvent.paste(screen.getByLabelText('Current password'), 'old password');
  await userEvent.paste(screen.getByLabelText('New password'), ' new password ');
  await pressButton('Save password');
  return server;
}

it('sends both passwords as typed and confirms', async () => {
  const server = await submitPasswordChange({});

  expect(await screen.findByText('Password changed.')).toBeOnTheScreen();
  expect(server.getRequests('PUT /users/me/password')[0]?.body).toEqual({
    currentPassword: 'old password',
    newPassword: ' new password ',
  });
});

it('confirms a retry when an attempt whose response was lost has changed it', async () => {
  const server = await submitPasswordChange(createProblem(504, 'unavailable'));
  server.on('PUT /users/me/password', ({ body }) =>
    body.currentPassword === ' new password ' ? {} : createProblem(400, 'incorrect_password'),
  );

  await pressButton('Save password');

  expect(await screen.findByText(/^Password changed/)).toBeOnTheScreen();
});

it('explains an incorrect current password', async () => {
  const fieldErrors = [{ field: 'currentPassword', code: 'invalid', message: '' }];

  await submitPasswordChange(createProblem(400, 'incorrect_password', { fieldErrors }));

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});
