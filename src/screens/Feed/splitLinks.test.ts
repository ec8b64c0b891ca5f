import fc from 'fast-check';
import {splitLinks} from './splitLinks';

test.each([
  ['Join at https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(http://example.com) or https://example.org!', ['http://example.com', 'https://example.org']],
  ['See www.example.com.', ['http://www.example.com']],
  ['https://example.com/wiki/Pitch_(sales)', ['https://example.com/wiki/Pitch_(sales)']],
  ['Call tel:123 or open pitchkey://join/abc', []],
])('the links in "%s" are %j', (text, expectedLinks) => {
  expect(splitLinks(text).flatMap(part => part.url ?? [])).toEqual(expectedLinks);
});

test('the parts add up to the text', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string(), fc.webUrl())), pieces => {
      const parts = splitLinks(pieces.join(''));
      expect(parts.map(part => part.text).join('')).toBe(pieces.join(''));
    }),
  );
});
