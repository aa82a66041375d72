import { expect, type Page } from '@playwright/test';

import { pressButton } from './support/controls';
import { test } from './support/fixtures';
import { readServerLog } from './support/serverLog';

async function openHelpCenter(page: Page) {
  await pressButton(page, 'My profile');
  await pressButton(page, 'Help Center');
}

test('articles render, and a support ticket is saved, confirmed and mailed', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp(member);
  await openHelpCenter(page);

  await pressButton(page, 'Chats and groups');
  await expect(page.getByRole('heading', { name: 'Public and private groups' })).toBeVisible();
  await pressButton(page, /Contact support/);
  await page.getByLabel('Subject').fill('Missing K-1');
  await page.getByRole('textbox', { name: 'Message' }).fill('It is not in the checklist.');
  await pressButton(page, 'Send message');

  await expect(page.getByRole('heading', { name: 'We got your message' })).toBeVisible();
  const confirmation = await page.getByText(/Your reference is/).innerText();
  const [reference] = /[0-9A-F]{8}/.exec(confirmation) ?? [];
  await expect.poll(readServerLog).toContainEqual(
    expect.objectContaining({
      to: 'support@example.com',
      subject: `[Covestly ${reference}] Missing K-1`,
      body: expect.stringContaining(member.email),
    }),
  );
});

test('loaded articles can be searched and read offline', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember());
  await openHelpCenter(page);
  await expect(page.getByRole('button', { name: 'Chats and groups' })).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('searchbox', { name: 'Search help' }).fill('guaranteed');
  await pressButton(page, /How to spot an investment scam/);

  await expect(page.getByRole('heading', { name: 'Warning signs' })).toBeVisible();
});
