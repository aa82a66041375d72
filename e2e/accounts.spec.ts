import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { pressButton } from './support/controls';
import { API_URL } from './support/environment';
import { openTab, test } from './support/fixtures';
import { choosePhotoFromLibrary } from './support/photos';
import { readServerLog } from './support/serverLog';

const EMPTY_STATE_TITLES = {
  Chats: 'No chats yet',
  Plans: 'No plans yet',
  Valuations: 'No valuations yet',
  Documents: 'Your vault is empty',
  People: 'No connections yet',
};

function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

function findResetCode(email: string): string {
  const mail = readServerLog().find((entry) => entry.to === email);
  return /^\w{8}$/m.exec(String(mail?.body))?.[0] ?? '';
}

test('a new member sets up a profile and finds every list empty', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Create account');
  await fillField(page, 'Display name', 'Robin Shaw');
  await fillField(page, 'Email', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', randomUUID());
  await pressButton(page, 'Create account');

  await pressButton(page, 'Add photo');
  await choosePhotoFromLibrary(page);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await fillField(page, 'About Me', 'Saving for a duplex.');
  await pressButton(page, 'Save profile');

  await expect(page.getByRole('heading', { name: 'My profile' })).toBeVisible();
  await expect(page.getByText('Saving for a duplex.')).toBeVisible();
  await expect(page.locator('img[src*="/files/"]')).not.toHaveJSProperty('naturalWidth', 0);

  await pressButton(page, 'Back');
  for (const [tabName, title] of Object.entries(EMPTY_STATE_TITLES)) {
    await openTab(page, tabName);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  }
});

test('a member resets a forgotten password by mailed code', async ({ createMember, openApp }) => {
  const { email } = await createMember();
  const password = randomUUID();
  const page = await openApp();
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Forgot password?');
  await expect(page.getByRole('heading', { name: 'Reset your password' })).toBeVisible();
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');

  await expect.poll(() => findResetCode(email)).not.toBe('');
  await fillField(page, 'Code', findResetCode(email).toLowerCase());
  await fillField(page, 'New password', password);
  await pressButton(page, 'Change password');

  await expect(page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
  await openApp({ email, password });
});

test('a session survives a restart without the server', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember('Robin Shaw'));

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await pressButton(page, 'My profile');

  await expect(page.getByRole('heading', { name: 'Robin Shaw' })).toBeVisible();
  await expect(page.getByText('You’re offline.').filter({ visible: true })).toBeVisible();
});

test('signing out leaves nothing of the member on the device', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp(member);
  await pressButton(page, 'My profile');
  await pressButton(page, 'Account');

  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(member.id);
});
