import {formatDuration} from './time';

test.each([
  [5.9, '0:05'],
  [100, '1:40'],
  [3700, '1:01:40'],
])('%d seconds read %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
