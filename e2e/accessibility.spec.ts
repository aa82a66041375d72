import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { allTours } from './scenes/allTours';
import { runTour, waitForRendering } from './scenes/tour';
import { test } from './support/fixtures';

const MIN_TARGET_SIZE = 44;
// axe's other rules concern web documents, such as landmarks and a first-level heading.
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// This rule wants a tab stop on a scroller, which a mouse-less desktop browser needs. VoiceOver and
// TalkBack scroll a native scroll view with a gesture, and a focusable one would be an extra stop.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Includes controls without a label, and text with too little contrast. */
async function findAxeViolations(page: Page) {
  // Legacy mode skips the second browser page that only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Returns the controls that have no role, or a touch target under MIN_TARGET_SIZE. */
function findControlViolations(page: Page) {
  return page.locator('[tabindex="0"], a, button, input, textarea').evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .flatMap((control) => {
          const { offsetWidth: width, offsetHeight: height, ariaLabel, innerText } = control;
          const name = ariaLabel ?? innerText;
          if (!control.matches('[role], a, button, input, textarea')) return [`no role: ${name}`];
          // WCAG exempts a link inside a sentence from the target size.
          const isInline = getComputedStyle(control).display === 'inline';
          return !isInline && Math.min(width, height) < minSize
            ? [`${width} × ${height}: ${name}`]
            : [];
        }),
    MIN_TARGET_SIZE,
  );
}

for (const tour of allTours) {
  test(`the ${tour.name} scenes are accessible`, async ({ createMember, openApp }) => {
    test.slow();
    const page = await openApp(await tour.getMember?.(createMember));
    const colorSchemes: ('light' | 'dark')[] = ['light', 'dark'];

    await runTour(page, tour, async (sceneName) => {
      expect.soft(await findControlViolations(page), sceneName).toEqual([]);
      // Each scene starts in the scheme that the previous one ended in, which saves a render.
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await waitForRendering(page);
        expect.soft(await findAxeViolations(page), `${sceneName}, ${colorScheme}`).toEqual([]);
      }
      colorSchemes.reverse();
    });
  });
}
