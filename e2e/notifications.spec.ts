import { expect, type Page } from '@playwright/test';

import { pressButton } from './support/controls';
import { test } from './support/fixtures';
import { postRecord } from './support/records';
import { readServerLog } from './support/serverLog';

async function openNotificationSettings(page: Page) {
  await pressButton(page, 'My profile');
  await pressButton(page, 'Notifications');
  await expect(page.getByRole('switch', { name: 'Messages' })).toBeVisible();
}

test('a changed notification preference is stored', async ({ createMember, openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await openNotificationSettings(page);

  await page.getByRole('switch', { name: 'Group invites' }).click();

  await expect
    .poll(async () => (await member.api.get('/notification-preferences')).json())
    .toEqual({ messages: true, invites: false, requests: true, aiReady: true });
});

test('a denied permission shows a hint and leaves the settings usable', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember());
  await page.evaluate(() => localStorage.setItem('notifications:permission', 'denied'));
  await page.reload();

  await openNotificationSettings(page);

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Messages' })).toBeEnabled();
});

test('tapping the push of a connection request opens the invitation', async ({
  createMember,
  openApp,
}) => {
  const [requester, addressee] = [await createMember('Dana Kim'), await createMember()];
  const page = await openApp(addressee);
  await Promise.all([page.waitForResponse(/\/device-token$/), page.reload()]);
  // The response can be that of the page before the reload, and a tap needs the running app.
  await expect(page.getByRole('tab', { name: /Chats/ })).toBeVisible();
  await postRecord(requester, '/connections', { addresseeId: addressee.id });
  const findPush = () =>
    readServerLog().find(({ msg, userId }) => msg === 'push' && userId === addressee.id);
  await expect.poll(findPush).toBeDefined();

  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('notificationtap', { detail })),
    findPush(),
  );

  await expect(page.getByRole('heading', { name: 'Invitations' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Accept/ })).toBeVisible();
});
