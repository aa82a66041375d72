import { expect, type Page } from '@playwright/test';

import { getButton } from './support/controls';
import { API_URL } from './support/environment';
import { openTab, test } from './support/fixtures';

const TITLE = 'Birch Lane Storage';
const CLOSING_DATE = `${new Date().getFullYear() + 1}-02-28`;

async function openFeed(page: Page) {
  await openTab(page, 'People');
  await page.getByRole('radio', { name: 'Deals' }).click();
}

async function fillRequiredTerms(page: Page) {
  await page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  await page.getByRole('textbox', { name: 'Sponsor' }).fill('Birch Partners');
  await getButton(page, 'Category: Choose').click();
  await page.getByRole('radio', { name: /Real estate/ }).click();
  await page.getByRole('radio', { name: 'Investor' }).click();
  await page.getByRole('textbox', { name: 'Summary' }).fill('A storage facility with 400 units.');
}

async function fillOptionalTerms(page: Page) {
  await page.getByRole('textbox', { name: 'Minimum investment' }).fill('25000');
  await page.getByRole('textbox', { name: /Target return/ }).fill('12');
  await getButton(page, /^Closing date/).click();
  await page.getByLabel('Closing date', { exact: true }).fill(CLOSING_DATE);

  const buffer = await page.pdf({ pageRanges: '1' });
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach a PDF').click();
  await (await fileChooser).setFiles({ name: 'Offering.pdf', mimeType: 'application/pdf', buffer });
  await expect(getButton(page, 'Remove PDF')).toBeVisible();
}

test('a connection reads a deal and marks interest until the poster blocks them', async ({
  createMember,
  openApp,
}) => {
  const [ada, ben] = await Promise.all([createMember('Ada Brooks'), createMember('Ben Carter')]);
  await expect(await ada.api.post('/connections', { data: { addresseeId: ben.id } })).toBeOK();
  await expect(await ben.api.post('/connections', { data: { addresseeId: ada.id } })).toBeOK();
  const [adaPage, benPage] = await Promise.all([openApp(ada), openApp(ben)]);
  await Promise.all([openFeed(adaPage), openFeed(benPage)]);

  await getButton(adaPage, 'Share a deal').click();
  await fillRequiredTerms(adaPage);
  await fillOptionalTerms(adaPage);
  await getButton(adaPage, 'Share deal').click();

  await getButton(benPage, /Birch Lane Storage.*\$25,000.*12% a year.*Feb 28/).click();
  await expect(benPage.getByText('Covestly has not verified this deal')).toBeVisible();
  await getButton(benPage, 'I’m interested').click();
  await getButton(benPage, /Offering\.pdf/).click();
  await expect(benPage.getByText('Page 1 of 1')).toBeVisible();

  await getButton(adaPage, /Who’s interested.*1 member/).click();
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
  const response = await ada.api.post('/groups', {
    data: { name: 'Storage Club', visibility: 'public' },
  });
  await expect(await ben.api.post(`/groups/${(await response.json()).id}/join`)).toBeOK();
  const [adaPage, benPage] = await Promise.all([openApp(ada), openApp(ben)]);
  await Promise.all([adaPage, benPage].map((page) => getButton(page, /Storage Club/).click()));

  await getButton(adaPage, 'Add a photo or deal').click();
  await getButton(adaPage, /Share a deal/).click();
  await expect(adaPage.getByText(/may not be advertised/)).toBeVisible();
  await fillRequiredTerms(adaPage);
  await getButton(adaPage, 'Share deal').click();
  const card = getButton(benPage, /Ada Brooks shared a deal/);
  await expect(card).toContainText(TITLE);

  await getButton(adaPage, /View deal/).click();
  await getButton(adaPage, 'Edit deal').click();
  await adaPage.getByRole('textbox', { name: /Target return/ }).fill('9.5');
  await getButton(adaPage, 'Save deal').click();
  await expect(card).toContainText(/9\.5% a year.*edited/);

  await getButton(adaPage, 'More actions').click();
  await getButton(adaPage, /Mark it as no longer open/).click();
  await getButton(adaPage, 'Close deal').click();
  await expect(card).toContainText('Closed');

  await getButton(adaPage, 'More actions').click();
  await getButton(adaPage, /Delete deal/).click();
  await getButton(adaPage, 'Delete').click();
  await expect(card).toBeHidden();
  await expect(benPage.getByText('Message deleted').last()).toBeVisible();
});

test('a deal whose audience changes after a lost response is shared once', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const group = { name: 'Storage Club', visibility: 'private' };
  await expect(await member.api.post('/groups', { data: group })).toBeOK();
  const page = await openApp(member);
  await openFeed(page);
  await getButton(page, 'Share a deal').click();
  await fillRequiredTerms(page);
  await page.route(`${API_URL}/deals`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getButton(page, 'Share deal').click();
  await expect(page.getByText(/couldn’t reach Covestly/)).toBeVisible();

  await getButton(page, /^Share with/).click();
  await page.getByRole('radio', { name: /Storage Club/ }).click();
  await getButton(page, 'Share deal').click();

  await expect(page.getByText('Shared with Storage Club')).toBeVisible();
  const { items } = await (await member.api.get('/deals')).json();
  expect(items).toMatchObject([{ title: TITLE, group: { name: group.name } }]);
});
