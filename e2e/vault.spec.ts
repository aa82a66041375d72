import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { chooseFile, getButton, pressButton } from './support/controls';
import { openTab, test, type Member } from './support/fixtures';
import { postRecord, uploadFile } from './support/records';

const MEGABYTE = 1024 * 1024;
const FILING_TAX_YEAR = new Date().getFullYear() - 1;

/** Returns a unique one-page PDF. pdf.js rebuilds the cross-reference table that it omits. */
function createPdf(sizeBytes = 1024): Buffer {
  const objects = [
    '1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj',
    '2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj',
    '3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] >> endobj',
    'trailer << /Root 1 0 R >>\n%%EOF\n',
  ].join('\n');
  const header = `%PDF-1.4\n%${randomUUID()}`.padEnd(sizeBytes - objects.length - 1, '0');
  return Buffer.from(`${header}\n${objects}`);
}

async function chooseDocument(page: Page, name: string, buffer: Buffer) {
  await chooseFile(page, /Choose a file/, { name, mimeType: 'application/octet-stream', buffer });
}

async function startUpload(page: Page, name: string, buffer: Buffer) {
  await openTab(page, 'Documents');
  await pressButton(page, 'Upload a document');
  await chooseDocument(page, name, buffer);
}

async function shareFile(page: Page, buttonName: string | RegExp) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

async function createDocument(member: Member, details: object) {
  const file = { name: 'k1.pdf', mimeType: 'application/pdf', buffer: createPdf() };
  const fileKey = await uploadFile(member, 'document', file);
  await postRecord(member, '/documents', { fileKey, docType: 'k1', ...details });
}

test('an uploaded K-1 is readable by its owner only', async ({ createMember, openApp }) => {
  const [owner, otherMember] = await Promise.all([createMember(), createMember()]);
  const page = await openApp(owner);

  await startUpload(page, 'Maple Court.pdf', createPdf(2 * MEGABYTE));
  await pressButton(page, /^Tax year:/);
  await page.getByRole('radio', { name: '2023' }).click();
  await pressButton(page, 'Upload');
  await pressButton(page, /Maple Court.*K-1 · 2023 · 2 MB/);

  await expect(page.getByText('Page 1 of 1')).toBeVisible();

  const otherPage = await openApp(otherMember);
  await openTab(otherPage, 'Documents');
  await expect(otherPage.getByText('Your vault is empty')).toBeVisible();
  const [document] = (await (await owner.api.get('/documents')).json()).items;
  expect((await otherMember.api.get(`/documents/${document.id}`)).status()).toBe(404);
  expect((await otherMember.api.get(`/files/${document.fileKey}/url`)).status()).toBe(404);
});

test('a 30 MB file is refused before any upload', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember());
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await startUpload(page, 'Large.pdf', createPdf(30 * MEGABYTE));

  await expect(page.getByText('File exceeds 25 MB')).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('/files'))).toEqual([]);
});

test('a shared document keeps its name and content', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember());
  const content = Buffer.concat([Buffer.from('twelve bytes'), createPdf()]);
  await startUpload(page, 'Zeznanie żółć 税.pdf', content);
  await pressButton(page, 'Upload');
  await pressButton(page, /Zeznanie.*K-1/);

  expect(await shareFile(page, 'Share')).toEqual({ name: 'Zeznanie żółć 税.pdf', content });
});

test('a missing K-1 is uploaded from the checklist and packaged', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember());
  await openTab(page, 'Documents');
  await pressButton(page, 'Start a K-1 checklist');
  for (const name of ['Maple Court LP', 'Harbor Fund']) {
    await pressButton(page, 'New issuer');
    await page.getByLabel('Partnership name').fill(name);
    await pressButton(page, 'Save issuer');
  }
  await expect(page.getByText('0 of 2 received').last()).toBeVisible();

  await pressButton(page, 'Upload K-1 from Maple Court LP');
  await chooseDocument(page, 'scan.pdf', createPdf());
  await pressButton(page, 'Upload');

  await expect(page.getByText('1 of 2 received').last()).toBeVisible();
  const archive = await shareFile(page, /Tax package/);
  expect(archive.name).toBe(`Tax package ${FILING_TAX_YEAR}.zip`);
  // The entries are stored without compression, so their names and text appear in the archive.
  expect(archive.content.toString()).toContain('K-1/Maple Court LP.pdf');
  expect(archive.content.toString()).toContain(`Harbor Fund,${FILING_TAX_YEAR}`);
});

test('an amended K-1 marks the one that it replaces', async ({ createMember, openApp }) => {
  const member = await createMember();
  await createDocument(member, { name: 'Maple Court', taxYear: 2023 });
  const page = await openApp(member);
  await openTab(page, 'Documents');
  await pressButton(page, /Maple Court/);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Upload amended K-1');
  await chooseDocument(page, 'amended.pdf', createPdf());
  await pressButton(page, 'Upload');

  await expect(page.getByText('Amended', { exact: true }).filter({ visible: true })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /Maple Court.*Amended/)).toBeVisible();
  await expect(getButton(page, /Maple Court.*Replaced/)).toBeVisible();
});

test.describe('in Sydney', () => {
  test.use({ timezoneId: 'Australia/Sydney' });

  test('the upload date is local and the tax year is not', async ({ createMember, openApp }) => {
    const member = await createMember();
    await createDocument(member, { name: 'Maple Court', taxYear: 2025 });
    const page = await openApp(member);
    await page.route('**/documents/*', async (route) => {
      const response = await route.fetch();
      const json = { ...(await response.json()), uploadedAt: '2025-12-31T13:30:00Z' };
      await route.fulfill({ response, json });
    });

    await openTab(page, 'Documents');
    await pressButton(page, /Maple Court/);

    await expect(page.getByText('Uploaded Jan 1, 2026')).toBeVisible();
    await expect(page.getByText(/K-1 · 2025/).last()).toBeVisible();
  });
});
