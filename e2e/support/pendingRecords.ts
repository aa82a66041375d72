import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/**
 * Keeps the next AI record that the page creates pending, however soon the model answers, by
 * repeating the server's first response. Resolves to the function that ends this.
 */
export async function holdPendingRecord(page: Page, collectionPath: '/plans' | '/valuations') {
  const collectionUrl = API_URL + collectionPath;
  const recordUrlPattern = new RegExp(`^${collectionUrl}/[0-9a-f-]{36}$`);
  const creation = page.waitForResponse(
    (response) => response.url() === collectionUrl && response.request().method() === 'POST',
    { timeout: 0 },
  );
  await page.route(recordUrlPattern, async (route) =>
    route.fulfill({ json: await (await creation).json() }),
  );
  return () => page.unroute(recordUrlPattern);
}
