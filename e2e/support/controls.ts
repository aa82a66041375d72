import type { Locator, Page } from '@playwright/test';

// Well above the app's threshold, since a busy page fires its timer late.
const LONG_PRESS_DURATION_MS = 900;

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
