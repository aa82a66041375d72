import { expect, type Page } from '@playwright/test';

import type { Credentials, Fixtures } from '../support/fixtures';

export type Step = (page: Page) => Promise<unknown>;

/** A sequence of scenes that share one browser page. */
export interface Tour {
  name: string;
  /** Returns the member to sign in as. Without it, the tour starts signed out. */
  getMember?: (createMember: Fixtures['createMember']) => Promise<Credentials>;
  /**
   * The steps to each scene from the one before it, by the scene's name. A scene is ready when it
   * has no skeleton, unless its name ends in `-loading`.
   */
  scenes: Record<string, Step[]>;
}

/** The main member of the sample data. Tours share it, so none may edit or delete a record. */
export const getSampleMember = async () => ({
  email: 'alex@example.com',
  password: 'covestly-dev',
});

/** Resolves once images have loaded, finite animations have ended and lists have been laid out. */
export async function waitForRendering(page: Page) {
  await page.evaluate(async () => {
    // A list measures its rows in one frame and positions them in the following ones.
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
    const animations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled([
      ...animations.map((animation) => animation.finished),
      ...[...document.images]
        .filter((image) => image.checkVisibility())
        .map((image) => image.decode()),
    ]);
  });
}

export async function runTour(
  page: Page,
  tour: Tour,
  inspectScene: (sceneName: string) => Promise<void>,
) {
  for (const [sceneName, steps] of Object.entries(tour.scenes)) {
    for (const step of steps) await step(page);
    if (!sceneName.endsWith('-loading')) {
      await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
    }
    await waitForRendering(page);
    await inspectScene(sceneName);
  }
}
