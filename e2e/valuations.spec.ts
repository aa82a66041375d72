import { expect, type Page } from '@playwright/test';

import { openTab, test } from './support/fixtures';
import { holdPendingRecord } from './support/pendingRecords';
import { choosePhotoFromLibrary } from './support/photos';

async function openNewValuation(page: Page) {
  await openTab(page, 'Valuations');
  await page.getByRole('button', { name: 'Value your first asset' }).click();
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('radio', { name: 'Watch' }).click();
}

async function submitFirstRequest(page: Page) {
  await page.getByRole('button', { name: 'Get estimate' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
}

test('one photo without a description gets low ≤ mid ≤ high in the chosen currency', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember());
  await openNewValuation(page);
  await page.getByRole('button', { name: 'Add photo' }).click();
  await choosePhotoFromLibrary(page);
  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByRole('searchbox').fill('euro');
  await page.getByRole('radio', { name: /^EUR/ }).click();
  const releaseRecord = await holdPendingRecord(page, '/valuations');

  await submitFirstRequest(page);

  await expect(page.getByRole('heading', { name: 'Estimating the value…' })).toBeVisible();
  await releaseRecord();
  const range = page.getByRole('img', { name: /^From €.+ to €.+, most likely €/ });
  const summary = (await range.getAttribute('aria-label')) ?? '';
  const [low, high, mid] = [...summary.matchAll(/€([\d,]+)/g)].map(([amount]) =>
    Number(amount.replace(/\D/g, '')),
  );
  expect(low).toBeLessThanOrEqual(mid!);
  expect(mid).toBeLessThanOrEqual(high!);
  await expect(page.getByRole('button', { name: 'View photo 1 of 1' })).toBeVisible();
});

test('an unidentified asset gets an estimate after a better description', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember());
  await openNewValuation(page);
  await page.getByLabel('Description', { exact: true }).fill('Simulate unidentified');
  await submitFirstRequest(page);

  await page.getByRole('button', { name: 'Edit photos or description' }).click();
  await page.getByLabel('Description', { exact: true }).fill('A steel dive watch from 2021');
  await page.getByRole('button', { name: 'Get new estimate' }).click();

  await expect(page.getByText('Estimated value', { exact: true })).toBeVisible();
});
