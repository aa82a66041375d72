import { expect, type Page } from '@playwright/test';

import { chooseFile, getButton, pressButton } from './support/controls';
import { API_URL } from './support/environment';
import { openTab, test } from './support/fixtures';
import { connectMembers, createSharedGroup, postRecord } from './support/records';

const TITLE = 'Birch Lane Storage';
const CLOSING_DATE = `${new Date().getFullYear() + 1}-02-28`;

async function openFeed(page: Page) {
  await openTab(page, 'People');
  await page.getByRole('radio', { name: 'Deals' }).click();
}

async function fillRequiredTerms(page: Page) {
  await page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  await page.getByRole('textbox', { name: 'Sponsor' }).fill('Birch Partners');
  await pressButton(page, 'Category: Choose');
  await page.getByRole('radio', { name: /Real estate/ }).click();
  await page.getByRole('radio', { name: 'Investor' }).click();
  await page.getByRole('textbox', { name: 'Summary' }).fill('A storage facility with 400 units.');
}

async function fillOptionalTerms(page: Page) {
  await page.getByRole('textbox', { name: 'Minimum investment' }).fill('25000');
  await page.getByRole('textbox', { name: /Target return/ }).fill('12');
  await pressButton(page, /^Closing date/);
  await page.getByLabel('Closing date', { exact: true }).fill(CLOSING_DATE);

  const buffer = await page.pdf({ pageRanges: '1' });
  await chooseFile(page, 'Attach a PDF', {
    name: 'Offering.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await expect(getButton(page, 'Remove PDF')).toBeVisible();
}

test('a connection reads a deal and marks interest until the poster blocks them', async ({
  createMember,
  openApp,
}) => {
  const [ada, ben] = await Promise.all([createMember('Ada Brooks'), createMember('Ben Carter')]);
  await connectMembers(ada, ben);
  const [adaPage, benPage] = await Promise.all([openApp(ada), openApp(ben)]);
  await Promise.all([openFeed(adaPage), openFeed(benPage)]);

  await pressButton(adaPage, 'Share a deal');
  await fillRequiredTerms(adaPage);
  await fillOptionalTerms(adaPage);
  await pressButton(adaPage, 'Share deal');

  await pressButton(benPage, /Birch Lane Storage.*\$25,000.*12% a year.*Feb 28/);
  await expect(benPage.getByText('Covestly has not verified this deal')).toBeVisible();
  await pressButton(benPage, 'I’m interested');
  await pressButton(benPage, /Offering\.pdf/);
  await expect(benPage.getByText('Page 1 of 1')).toBeVisible();

  await pressButton(adaPage, /Who’s interested.*1 member/);
  await expect(getButton(adaPage, /Ben Carter/)).toBeVisible();

  await expect(await ada.api.put(`/blocks/${ben.id}`)).toBeOK();
  await expect(getButton(benPage, 'Go back')).toBeVisible();
  await expect(benPage.getByText('Page 1 of 1')).toBeHidden();
});

test('a group’s card follows its deal through an edit, closing and deletion', async ({
  createMember,
  openApp,
}) => {
  const [ada, ben] = await Promise.all([createMember('Ada Brooks'), createMember('Ben Carter')]);
  await createSharedGroup(ada, ben, 'Storage Club');
  const [adaPage, benPage] = await Promise.all([openApp(ada), openApp(ben)]);
  await Promise.all([adaPage, benPage].map((page) => pressButton(page, /Storage Club/)));

  await pressButton(adaPage, 'Add a photo or deal');
  await pressButton(adaPage, /Share a deal/);
  await expect(adaPage.getByText(/may not be advertised/)).toBeVisible();
  await fillRequiredTerms(adaPage);
  await pressButton(adaPage, 'Share deal');
  const card = getButton(benPage, /Ada Brooks shared a deal/);
  await expect(card).toContainText(TITLE);

  await pressButton(adaPage, /View deal/);
  await pressButton(adaPage, 'Edit deal');
  await adaPage.getByRole('textbox', { name: /Target return/ }).fill('9.5');
  await pressButton(adaPage, 'Save deal');
  await expect(card).toContainText(/9\.5% a year.*edited/);

  await pressButton(adaPage, 'More actions');
  await pressButton(adaPage, /Mark it as no longer open/);
  await pressButton(adaPage, 'Close deal');
  await expect(card).toContainText('Closed');

  await pressButton(adaPage, 'More actions');
  await pressButton(adaPage, /Delete deal/);
  await pressButton(adaPage, 'Delete');
  await expect(card).toBeHidden();
  await expect(benPage.getByText('Message deleted').last()).toBeVisible();
});

test('a deal whose audience changes after a lost response is shared once', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const group = { name: 'Storage Club', visibility: 'private' };
  await postRecord(member, '/groups', group);
  const page = await openApp(member);
  await openFeed(page);
  await pressButton(page, 'Share a deal');
  await fillRequiredTerms(page);
  await page.route(`${API_URL}/deals`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await pressButton(page, 'Share deal');
  await expect(page.getByText(/couldn’t reach Covestly/)).toBeVisible();

  await pressButton(page, /^Share with/);
  await page.getByRole('radio', { name: /Storage Club/ }).click();
  await pressButton(page, 'Share deal');

  await expect(page.getByText('Shared with Storage Club')).toBeVisible();
  const { items } = await (await member.api.get('/deals')).json();
  expect(items).toMatchObject([{ title: TITLE, group: { name: group.name } }]);
});
