import { fireEvent, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../test/builders';
import { TEST_PASSWORD } from '../../../test/inMemoryAuth';
import { enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render';

function renderSignUp() {
  return renderApp({ user: null, route: { name: 'SignUp' } });
}

async function submitForm({ displayName = 'Alex Rivera', password = TEST_PASSWORD } = {}) {
  await enterText('Display name', displayName);
  await enterText('Email', 'alex@example.com');
  await enterText('Password', password);
  await pressButton('Create account');
}

it('accepts a display name of 50 emoji', async () => {
  await renderSignUp();

  await submitForm({ displayName: '😀'.repeat(50) });

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

it('refuses a display name of 51 emoji', async () => {
  await renderSignUp();

  await submitForm({ displayName: '😀'.repeat(51) });

  expect(await screen.findByText('Use at most 50 characters.')).toBeOnTheScreen();
});

it('refuses a password of more than 72 bytes', async () => {
  await renderSignUp();

  await submitForm({ password: 'é'.repeat(37) });

  expect(await screen.findByText('This password is too long.')).toBeOnTheScreen();
});

it('says when the email address already has an account', async () => {
  const { server } = await renderSignUp();
  server.auth.addAccount(buildCurrentUser());

  await submitForm();

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

describe('a retry after a lost response', () => {
  async function retrySignUp({ storedPassword }: { storedPassword: string }) {
    const { server } = await renderSignUp();
    server.isReachable = false;
    await submitForm();
    server.isReachable = true;
    server.auth.addAccount(buildCurrentUser(), storedPassword);
    await submitForm();
  }

  it('continues to the profile setup if the first attempt created the account', async () => {
    await retrySignUp({ storedPassword: TEST_PASSWORD });

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  });

  it('still reports an account that has another password', async () => {
    await retrySignUp({ storedPassword: 'another password' });

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});

it('opens My Profile once the profile is set up', async () => {
  await renderSignUp();
  await submitForm();

  fireEvent.changeText(await screen.findByLabelText('About Me'), 'Saving for a duplex.');
  await pressButton('Save profile');

  expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  expect(screen.getByText('Saving for a duplex.')).toBeOnTheScreen();
});

it('opens Home when the profile setup is skipped', async () => {
  await renderSignUp();
  await submitForm();

  await pressButton('Skip for now');

  expect(await screen.findByRole('tab', { name: 'Plans' })).toBeOnTheScreen();
});
