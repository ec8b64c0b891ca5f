import type {Page} from '@playwright/test';
import {metrics} from '../../../src/theme/metrics';

/** Chromium itself logs the requests that a test fails on purpose. */
const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export async function listConsoleWarnings(page: Page) {
  return (await page.consoleMessages())
    .filter(message => ['warning', 'error'].includes(message.type()))
    .map(message => message.text())
    .filter(text => !FAILED_REQUEST_PATTERN.test(text));
}

/** Describes each visible control that has no name or is smaller than a touch target. */
export function findControlFaults(page: Page) {
  return page
    .locator(
      'button, input:not([aria-hidden] *), textarea, [role=button], [role=switch]:not(input), [role=link], [role=tab], [role=radio], [role=slider]',
    )
    .filter({visible: true})
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap(control => {
          const name =
            control.getAttribute('aria-label') || (control.labels?.[0] ?? control).textContent;
          // A tap on a label that wraps a radio button selects it.
          const {offsetWidth: width, offsetHeight: height} =
            control.type === 'radio' ? control.labels[0] : control;
          if (!name) {
            return `No name: ${control.outerHTML.slice(0, 200)}`;
          }
          return Math.min(width, height) < minSize ? `${name} is ${width} by ${height}` : [];
        }),
      metrics.touchTarget,
    );
}
