import { expect, type Page } from '@playwright/test';

import { pressButton } from './support/controls';
import { openTab, test } from './support/fixtures';
import { holdPendingRecord } from './support/pendingRecords';
import { choosePhotoFromLibrary } from './support/photos';

async function openNewValuation(page: Page) {
  await openTab(page, 'Valuations');
  await pressButton(page, 'Value your first asset');
  await pressButton(page, /^Category/);
  await page.getByRole('radio', { name: 'Watch' }).click();
}

async function submitFirstRequest(page: Page) {
  await pressButton(page, 'Get estimate');
  await pressButton(page, 'Agree and continue');
}

test('one photo without a description gets low ≤ mid ≤ high in the chosen currency', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember());
  await openNewValuation(page);
  await pressButton(page, 'Add photo');
  await choosePhotoFromLibrary(page);
  await pressButton(page, /^Currency/);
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

  await pressButton(page, 'Edit photos or description');
  await page.getByLabel('Description', { exact: true }).fill('A steel dive watch from 2021');
  await pressButton(page, 'Get new estimate');

  await expect(page.getByText('Estimated value', { exact: true })).toBeVisible();
});
