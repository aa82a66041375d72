import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { pressButton, sendMessage } from './support/controls';
import { test, type Member } from './support/fixtures';
import { createSharedGroup } from './support/records';

const WELCOME_TEXT = 'Plan your money, together.';

async function openAccountAction(page: Page, name: string) {
  await pressButton(page, 'My profile');
  await pressButton(page, 'Account');
  await pressButton(page, name);
}

async function deleteAccount(page: Page, { password }: Member, expectedWarning: RegExp) {
  await openAccountAction(page, 'Delete account');
  await page.getByLabel('Confirm with your password').fill(password);
  await pressButton(page, 'Delete my account');
  await expect(page.getByText(expectedWarning)).toBeVisible();
  await pressButton(page, 'Delete forever');
}

test('deleting an account signs out its devices and removes its group for others', async ({
  createMember,
  openApp,
}) => {
  const [ada, ben] = await Promise.all([createMember('Ada Brooks'), createMember('Ben Carter')]);
  await createSharedGroup(ada, ben, 'Duplex Owners');
  const [phone, tablet, benPage] = await Promise.all([openApp(ada), openApp(ada), openApp(ben)]);
  await expect(benPage.getByText('Duplex Owners')).toBeVisible();

  await deleteAccount(phone, ada, /^“Duplex Owners” will be deleted for all members/);

  await expect(phone.getByText('Your account has been deleted.')).toBeVisible();
  await expect(phone.getByText(WELCOME_TEXT)).toBeVisible();
  await expect(tablet.getByText(WELCOME_TEXT)).toBeVisible();
  await expect(benPage.getByText('Duplex Owners')).toBeHidden();
});

test('an open chat loses the messages and the name of a deleted member', async ({
  createMember,
  openApp,
}) => {
  const [ada, ben] = await Promise.all([createMember('Ada Brooks'), createMember('Ben Carter')]);
  await createSharedGroup(ben, ada, 'Coin Club');
  const [adaPage, benPage] = await Promise.all([openApp(ada), openApp(ben)]);
  await Promise.all([pressButton(adaPage, /Coin Club/), pressButton(benPage, /Coin Club/)]);
  await sendMessage(adaPage, 'My gold sovereigns');
  await expect(benPage.getByRole('article', { name: /My gold sovereigns/ })).toBeVisible();
  await pressButton(adaPage, 'Back');

  await deleteAccount(adaPage, ada, /gone for good/);

  await expect(benPage.getByText(/My gold sovereigns|Ada/)).toHaveCount(0);
  await expect(benPage.getByText('1 member · Public')).toBeVisible();
});

test('changing the password signs out the other device', async ({ createMember, openApp }) => {
  const member = await createMember();
  const [phone, tablet] = await Promise.all([openApp(member), openApp(member)]);
  await openAccountAction(phone, 'Change password');

  await phone.getByLabel('Current password').fill(member.password);
  await phone.getByLabel('New password').fill('a brand new password');
  await pressButton(phone, 'Save password');

  await expect(phone.getByText('Password changed.')).toBeVisible();
  await expect(tablet.getByText(WELCOME_TEXT)).toBeVisible();
});

test('the export arrives as one ZIP file', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember());
  await openAccountAction(page, 'Export my data');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Covestly export .*\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toContain('profile.json');
});
