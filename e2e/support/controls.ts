import type { Locator, Page } from '@playwright/test';

// Well above the app's threshold, since a busy page fires its timer late.
const LONG_PRESS_DURATION_MS = 900;

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the last match: an open sheet or dialog follows its screen in the document. */
export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last().click();
}

export function longPressControl(control: Locator) {
  return control.click({ delay: LONG_PRESS_DURATION_MS });
}

/** Presses the button that opens the browser's file chooser, and answers it with `file`. */
export async function chooseFile(page: Page, buttonName: string | RegExp, file: TestFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}
