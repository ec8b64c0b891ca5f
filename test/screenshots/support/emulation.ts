import {expect, type Page} from '@playwright/test';
import {darkColors, lightColors} from '../../../src/theme/colors';

export function waitForPaint(page: Page) {
  return page.evaluate(async () => {
    // Loads the unused weights too, before a test goes offline.
    await Promise.allSettled([...document.fonts].map(font => font.load()));
    const waitForFrames = () =>
      new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    await waitForFrames();
    // react-native-safe-area-context reads new insets when a CSS transition ends.
    const transitions = document
      .getAnimations()
      .filter(animation => animation instanceof CSSTransition);
    await Promise.allSettled(transitions.map(transition => transition.finished));
    await waitForFrames();
  });
}

function hasBackgroundColor(page: Page, hexColor: string) {
  const channels = hexColor.match(/\w\w/g).map(digits => parseInt(digits, 16));
  return page.evaluate(
    color =>
      [...document.querySelectorAll('div')].some(
        element => getComputedStyle(element).backgroundColor === color,
      ),
    `rgb(${channels.join(', ')})`,
  );
}

/**
 * Chromium drops a media query's `change` event if the query is read before the next frame, which
 * any render of the preview does. So the change is repeated until the old theme is gone.
 */
export function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const [oldScheme, oldColors] =
    colorScheme === 'dark' ? (['light', lightColors] as const) : (['dark', darkColors] as const);
  return expect(async () => {
    for (const scheme of [oldScheme, colorScheme]) {
      await page.emulateMedia({colorScheme: scheme, reducedMotion: 'reduce'});
      await waitForPaint(page);
    }
    expect(await hasBackgroundColor(page, oldColors.background)).toBe(false);
  }).toPass();
}

/** Runs in the page. The DOM lacks a text's scaling limit, so it is read from React's tree. */
function scaleAppText(scale: number) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  // Animations override React's inline styles without changing them.
  window.textScaleAnimations?.forEach(animation => animation.cancel());
  const elements = scale === 1 ? [] : document.querySelectorAll('[dir=auto], [dir=auto] > *');
  window.textScaleAnimations = [...elements]
    .map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      const scaleLength = length =>
        length.replace(/[\d.]+/, size => size * Math.min(scale, getMaxScale(element)));
      return [element, {fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight)}];
    })
    .map(([element, style]) => element.animate(style, {fill: 'forwards'}));
}

/**
 * Emulates the phone's text size setting, which react-native-web lacks. `resizeViewport` must
 * change the viewport, because the app reads `fontScale` again only on a resize.
 */
export async function setTextScale(page: Page, scale: number, resizeViewport: () => Promise<void>) {
  const isApp = await page.evaluate(fontScale => {
    window.fontScaleSubscription?.remove();
    window.fontScaleSubscription = window.Dimensions?.addEventListener('change', dimensions =>
      Object.assign(dimensions.window, {fontScale}),
    );
    return 'Dimensions' in window;
  }, scale);
  await resizeViewport();
  await waitForPaint(page);
  if (isApp) {
    await page.evaluate(scaleAppText, scale);
  } else {
    await page.evaluate(size => (document.documentElement.style.fontSize = size), `${scale}em`);
  }
}
