import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../test/builders';
import { TEST_RESET_CODE } from '../../../test/inMemoryAuth';
import { enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';

const email = 'alex@example.com';

async function renderPasswordReset() {
  const app = await renderApp({ user: null, route: { name: 'PasswordReset', params: { email } } });
  app.server.auth.addAccount(buildCurrentUser({ email }));
  return app;
}

async function submitCode(code: string) {
  await enterText('Code', code);
  await enterText('New password', 'a new password');
  await pressButton('Change password');
}

it('signs in with a code pasted in lower case with spaces', async () => {
  await renderPasswordReset();

  await submitCode(` ${TEST_RESET_CODE.toLowerCase()} `);

  expect(await screen.findByRole('tab', { name: 'Plans' })).toBeOnTheScreen();
});

it('explains a wrong code', async () => {
  await renderPasswordReset();

  await submitCode('ZZZZZZZZ');

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
});

it('signs in when an attempt whose response was lost has used the code', async () => {
  const { server } = await renderPasswordReset();
  server.isReachable = false;
  await submitCode(TEST_RESET_CODE);
  server.isReachable = true;
  server.auth.addAccount(buildCurrentUser({ email }), 'a new password');
  server.on('POST /auth/password-reset/confirm', () => createProblem(400, 'invalid_reset_code'));

  await submitCode(TEST_RESET_CODE);

  expect(await screen.findByRole('tab', { name: 'Plans' })).toBeOnTheScreen();
});

it('requests a new code for the same address', async () => {
  const { server } = await renderPasswordReset();

  await pressButton('Send a new code');

  expect(server.getRequests('POST /auth/password-reset')).toMatchObject([{ body: { email } }]);
});
