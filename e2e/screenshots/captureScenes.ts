import type { Page } from '@playwright/test';

import { allTours } from '../scenes/allTours';
import { runTour, waitForRendering } from '../scenes/tour';
import { test } from '../support/fixtures';
import { exposeFontScale, scaleText, setFontScale } from './textScaling';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

// The order changes the viewport and the colour scheme as rarely as possible.
const variants = [
  { name: 'light', viewport: REGULAR_VIEWPORT, colorScheme: 'light', fontScale: 1 },
  { name: 'large-text', viewport: REGULAR_VIEWPORT, colorScheme: 'light', fontScale: 2 },
  { name: 'dark', viewport: REGULAR_VIEWPORT, colorScheme: 'dark', fontScale: 1 },
  { name: 'small-dark', viewport: SMALL_VIEWPORT, colorScheme: 'dark', fontScale: 1 },
  { name: 'small-light', viewport: SMALL_VIEWPORT, colorScheme: 'light', fontScale: 1 },
] as const;

const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
const selectedVariants = variants.filter(({ name }) => selectedNames?.includes(name) ?? true);

async function captureVariants(page: Page, fileName: string) {
  for (const { name, viewport, colorScheme, fontScale } of selectedVariants) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await setFontScale(page, fontScale);
    await waitForRendering(page);
    const restoreText = await scaleText(page, fontScale);
    await waitForRendering(page);
    await page.screenshot({ path: `screenshots/${name}/${fileName}.png` });
    await restoreText();
  }
  await page.setViewportSize(REGULAR_VIEWPORT);
  await setFontScale(page, 1);
}

for (const tour of allTours) {
  test(`captures the ${tour.name} scenes`, async ({ createMember, openApp }) => {
    const page = await openApp(await tour.getMember?.(createMember));
    await exposeFontScale(page);
    await runTour(page, tour, (sceneName) => captureVariants(page, `${tour.name}.${sceneName}`));
  });
}
