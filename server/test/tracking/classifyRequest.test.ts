import {expect, test} from 'vitest';
import {classifyRequest, classifyUserAgent} from '../../src/modules/tracking/classifyRequest.ts';

const CHROME =
  'Mozilla/5.0 (Linux; Android 14; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36';

test.each([
  ['an empty string', ''],
  ['Signal', 'WhatsApp/2'],
  [
    'iMessage',
    'Mozilla/5.0 (Macintosh) Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0',
  ],
  ['Outlook', 'OneOutlook/1.2026.101.100'],
  ['a background client', 'Dalvik/2.1.0 (Linux; U; Android 14; Pixel 8)'],
  [
    'Samsung Messages',
    'Mozilla/5.0 (X11; Ubuntu; Linux i686; rv:24.0) Gecko/20100101 Firefox/24.0',
  ],
])('%s is a bot', (_client, userAgent) => {
  expect(classifyUserAgent(userAgent)).toBe('bot');
});

test.each([
  ['Chrome', CHROME],
  ["Instagram's browser", `${CHROME} Instagram 380.0.0.1 Android`],
])('%s is human', (_client, userAgent) => {
  expect(classifyUserAgent(userAgent)).toBe('human');
});

test('HEAD is not an open', () => {
  expect(classifyRequest('HEAD', {'user-agent': CHROME})).toBe('bot');
});
