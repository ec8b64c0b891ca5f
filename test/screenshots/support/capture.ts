import type {Page} from '@playwright/test';

const SIZES = [
  {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  {width: 320, height: 568, insets: {top: 20, bottom: 0}},
];

/** Saves `screenshots/<name>.<theme>.<width>.png` for both themes and both phone sizes. */
export async function captureScreen(page: Page, name: string) {
  const session = await page.context().newCDPSession(page);
  // Ends on the default size and theme, so that the test can continue.
  for (const {width, height, insets} of [...SIZES].reverse()) {
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize({width, height});
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme, reducedMotion: 'reduce'});
      await page.evaluate(async () => {
        await document.fonts.ready;
        await Promise.all(
          document
            .getAnimations()
            .filter(animation => animation instanceof CSSTransition)
            .map(animation => animation.finished.catch(() => undefined)),
        );
        await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      });
      await page.screenshot({
        path: `screenshots/${name}.${colorScheme}.${width}.png`,
        animations: 'disabled',
      });
    }
  }
}

/** Leaves matching API requests pending, for a loading state. */
export function stallRequests(page: Page, urlPattern: RegExp) {
  return page.route(urlPattern, () => undefined);
}

export function failRequests(page: Page, urlPattern: RegExp) {
  return page.route(urlPattern, route => route.abort());
}
