import { fireEvent, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../test/builders';
import { TEST_PASSWORD } from '../../../test/inMemoryAuth';
import { enterText, pressButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';
import { createDeferredResponse } from '../../../test/responses';

const LOGIN_ROUTE = 'POST /auth/login';

async function renderSignIn() {
  const app = await renderApp({ user: null, route: { name: 'SignIn' } });
  app.server.auth.addAccount(buildCurrentUser());
  return app;
}

async function submitCredentials(email: string, password: string) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

it('opens Home for an address typed with spaces and capitals', async () => {
  await renderSignIn();

  await submitCredentials(' Alex@Example.com ', TEST_PASSWORD);

  expect(await screen.findByRole('tab', { name: 'Plans' })).toBeOnTheScreen();
});

it('shows validation errors without sending a request', async () => {
  const { server } = await renderSignIn();

  await submitCredentials('alex', 'short');

  expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(server.getRequests(LOGIN_ROUTE)).toHaveLength(0);
});

it('shows a refusal inline', async () => {
  await renderSignIn();

  await submitCredentials('alex@example.com', 'wrong password');

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
});

it('asks to try again after 10 s without a response, and keeps the input', async () => {
  const { server } = await renderSignIn();
  server.on(LOGIN_ROUTE, () => createDeferredResponse().promise);

  await submitCredentials('alex@example.com', TEST_PASSWORD);
  await advanceTime(10_000);

  expect(screen.getByText(/taking too long.*try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
});

it('sends one request when the return key follows the button', async () => {
  const { server } = await renderSignIn();
  server.on(LOGIN_ROUTE, () => createDeferredResponse().promise);

  await submitCredentials('alex@example.com', TEST_PASSWORD);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(0);

  expect(server.getRequests(LOGIN_ROUTE)).toHaveLength(1);
});
