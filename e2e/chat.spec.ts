import { expect, type Page } from '@playwright/test';

import { longPressControl, pressButton, sendMessage } from './support/controls';
import { test, type Member } from './support/fixtures';
import { choosePhotoFromLibrary } from './support/photos';
import { connectMembers } from './support/records';
import { readServerLog } from './support/serverLog';

const DELIVERY_TIMEOUT_MS = 3000;

interface Chat {
  ada: Member;
  ben: Member;
  /** In the direct conversation with Ben. */
  adaPage: Page;
  /** On the chats list. */
  benPage: Page;
}

const chatTest = test.extend<{ chat: Chat }>({
  chat: async ({ createMember, openApp }, provideFixture) => {
    const [ada, ben] = await Promise.all([createMember('Ada Brooks'), createMember('Ben Carter')]);
    await connectMembers(ada, ben);
    const [adaPage, benPage] = await Promise.all([openApp(ada), openApp(ben)]);

    await pressButton(adaPage, 'New chat');
    await pressButton(adaPage, /New direct chat/);
    await pressButton(adaPage, /Ben Carter/);
    await expect(adaPage.getByText('No messages yet')).toBeVisible();
    await provideFixture({ ada, ben, adaPage, benPage });
  },
});

function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

function getMessage(page: Page, label: string) {
  return page.getByRole('article', { name: label, exact: true });
}

/** The preview derives its AppState from the document's visibility. */
function setAppVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

chatTest('a direct message arrives within 3 s and is then seen', async ({ chat }) => {
  const { adaPage, benPage } = chat;

  await sendMessage(adaPage, 'hello');

  const row = benPage.getByRole('button', { name: /^Ada Brooks, 1 unread, hello/ });
  await expect(row).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS });
  await row.click();
  await expect(getMessage(benPage, 'Ada Brooks: hello')).toBeVisible();
  await expect(adaPage.getByText(/· Seen$/)).toBeVisible();
});

chatTest('a member in the background gets a push, then the message', async ({ chat }) => {
  const { adaPage, ben, benPage } = chat;
  await setAppVisibility(benPage, 'hidden');

  await sendMessage(adaPage, 'hello');

  await expect
    .poll(() => readServerLog().filter(({ msg, userId }) => msg === 'push' && userId === ben.id))
    .toMatchObject([{ title: 'Ada Brooks', body: 'hello', target: 'conversation' }]);
  await expect(benPage.getByText('No chats yet')).toBeVisible();
  await setAppVisibility(benPage, 'visible');
  await expect(benPage.getByRole('button', { name: /^Ada Brooks, 1 unread/ })).toBeVisible();
});

chatTest('an offline message fails after 30 s, and Retry delivers it', async ({ chat }) => {
  const { adaPage, benPage } = chat;
  await adaPage.clock.install();
  await adaPage.context().setOffline(true);
  await expect(adaPage.getByText(/offline/i).last()).toBeVisible();

  await sendMessage(adaPage, 'hello');
  await expect(adaPage.getByText('Sending…')).toBeVisible();
  await adaPage.clock.fastForward(30_000);
  await expect(adaPage.getByText('Not sent. Tap to retry')).toBeVisible();

  await adaPage.context().setOffline(false);
  await expect(adaPage.getByText(/offline/i)).toHaveCount(0);
  await expect(benPage.getByText('No chats yet')).toBeVisible();
  await pressButton(adaPage, 'Retry');

  await expect(adaPage.getByText(/· Sent$/)).toBeVisible();
  await expect(benPage.getByRole('button', { name: /^Ada Brooks, 1 unread, hello/ })).toBeVisible();
});

chatTest('a photo arrives and opens in the viewer', async ({ chat }) => {
  const { adaPage, benPage } = chat;

  await pressButton(adaPage, 'Add a photo');
  await choosePhotoFromLibrary(adaPage);
  await pressButton(adaPage, 'Send');

  await pressButton(benPage, /Ada sent a photo/);
  await getMessage(benPage, 'Ada Brooks: Photo').click();
  await expect(benPage.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);
});

chatTest('a deleted message also disappears from its quote', async ({ chat }) => {
  const { adaPage, benPage } = chat;
  await sendMessage(adaPage, 'my account number');
  await pressButton(benPage, /^Ada Brooks, 1 unread/);
  await longPressControl(getMessage(benPage, 'Ada Brooks: my account number'));
  await pressButton(benPage, 'Reply');
  await sendMessage(benPage, 'wrong chat?');
  await expect(getMessage(adaPage, 'Ben Carter: wrong chat?')).toBeVisible();

  await longPressControl(getMessage(adaPage, 'You: my account number'));
  await pressButton(adaPage, 'Delete');
  await adaPage.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(benPage.getByText('Message deleted')).toHaveCount(2);
  await expect(benPage.getByText('my account number')).toHaveCount(0);
});

chatTest('a chat turns read-only when the other member blocks', async ({ chat }) => {
  const { ada, adaPage, ben } = chat;

  await expect(await ben.api.put(`/blocks/${ada.id}`)).toBeOK();

  await expect(adaPage.getByText(/no longer connected/)).toBeVisible();
  await expect(getComposer(adaPage)).toHaveCount(0);
});
