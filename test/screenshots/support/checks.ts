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

/** Lists the visible words that wrap between two letters. Addresses and file names may. */
export function findBrokenWords(page: Page) {
  return page.evaluate(() => {
    const brokenWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const {currentNode: node} = walker;
      if (node.parentElement.closest('[aria-hidden=true]')) {
        continue;
      }
      const text = node.data.replace(/\S+[./@]\w\S*/g, address => ' '.repeat(address.length));
      for (const {0: word, index} of text.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const [firstLine, ...otherLines] = range.getClientRects();
        // A line that `numberOfLines` cuts off is laid out, but not shown.
        const {bottom} = node.parentElement.getBoundingClientRect();
        if (otherLines.some(({top, height}) => top > firstLine.top && top + height / 2 < bottom)) {
          brokenWords.push(word);
        }
      }
    }
    return brokenWords;
  });
}
