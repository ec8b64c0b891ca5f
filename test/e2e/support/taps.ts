import {DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS} from '../../../src/components/ignoreDoubleTap';

/**
 * Playwright clicks faster than a person, so two clicks on one spot would be a double tap. This
 * covers the spot for that time, and Playwright waits until its target is uncovered.
 */
export function preventDoubleTaps(context) {
  return context.addInitScript(
    ({intervalMs, radius}) => {
      window.addEventListener(
        'click',
        ({clientX, clientY}) => {
          if (window.allowsDoubleTap) {
            return;
          }
          const cover = document.createElement('div');
          cover.style.cssText = `position: fixed; z-index: 2147483647; left: ${clientX - radius}px;
            top: ${clientY - radius}px; width: ${2 * radius}px; height: ${2 * radius}px`;
          document.documentElement.append(cover);
          setTimeout(() => cover.remove(), intervalMs);
        },
        {capture: true},
      );
    },
    {intervalMs: DOUBLE_TAP_INTERVAL_MS, radius: DOUBLE_TAP_RADIUS},
  );
}

/** Taps the center of `locator`, and 250 ms later whatever is at that position. */
export async function doubleTap(locator) {
  const page = locator.page();
  // A trial click dispatches events too, which would cover the spot.
  await page.evaluate(() => (window.allowsDoubleTap = true));
  await locator.click({trial: true});
  const box = await locator.boundingBox();
  const position = {x: box.x + box.width / 2, y: box.y + box.height / 2};
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now();
  // The events carry their times, so that a slow machine cannot stretch the interval.
  for (const delayMs of [0, 250]) {
    await page.waitForTimeout(delayMs);
    for (const type of ['mousePressed', 'mouseReleased']) {
      const timestamp = (startTime + delayMs) / 1000;
      const event = {type, ...position, button: 'left', clickCount: 1, timestamp};
      await session.send('Input.dispatchMouseEvent', event);
    }
  }
  await page.evaluate(() => (window.allowsDoubleTap = false));
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
}
