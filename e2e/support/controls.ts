import type { Page } from '@playwright/test';

/** Presses the last match: an open sheet or dialog follows its screen in the document. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}
