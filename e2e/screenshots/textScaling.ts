import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
    adjustsFontSizeToFit?: boolean;
  };
}

/** Makes `useWindowDimensions` report the emulated font scale, where react-native-web has a fixed 1. */
export async function exposeFontScale(page: Page) {
  await page.route('**/index.bundle*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      'fontScale:1,',
      'fontScale:window.fontScale??1,',
    );
    await route.fulfill({ response, body });
  });
  await page.reload();
}

/** Lays the app out for `fontScale`, which `exposeFontScale` must have made possible. */
export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    Object.assign(window, { fontScale: scale });
    visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}

/**
 * Sizes the page's text as a phone with the system font scale `fontScale` would, until the returned
 * function is called. react-native-web ignores the scaling props, so they are read from React's tree.
 */
export async function scaleText(page: Page, fontScale: number) {
  const animations = await page.evaluateHandle((systemScale) => {
    function getScalingProps(element: Element) {
      const hostFiber: Fiber = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      const props: Fiber['memoizedProps'] = {};
      for (
        let fiber = hostFiber?.return;
        fiber && !(fiber.stateNode instanceof Element);
        fiber = fiber.return
      ) {
        Object.assign(props, { ...fiber.memoizedProps, ...props });
      }
      return props;
    }

    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
      .filter((element) => element.checkVisibility())
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const props = getScalingProps(element);
        const limit =
          props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? Infinity);
        return { element, fontSize, lineHeight, props, scale: Math.min(systemScale, limit) };
      });

    // An animation overrides a style without changing the one that React manages.
    function applyScale({ element, fontSize, lineHeight }: (typeof texts)[number], scale: number) {
      const keyframe = {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      };
      return element.animate(keyframe, { fill: 'forwards' });
    }

    const scaledTexts = texts
      .filter(({ scale }) => scale > 1)
      .map((text) => applyScale(text, text.scale));
    const fittedTexts = texts
      .filter(
        ({ element, props }) =>
          props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth,
      )
      .map((text) =>
        applyScale(text, (text.scale * (text.element.clientWidth - 2)) / text.element.scrollWidth),
      );
    return [...scaledTexts, ...fittedTexts];
  }, fontScale);

  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
