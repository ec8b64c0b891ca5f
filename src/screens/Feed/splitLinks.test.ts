import fc from 'fast-check';
import {splitLinks} from './splitLinks';

test.each([
  ['Join at https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(http://example.com) or https://example.org!', ['http://example.com', 'https://example.org']],
  ['Call tel:123 or open pitchkey://join/abc', []],
])('the links in "%s" are %j', (text, expectedLinks) => {
  const links = splitLinks(text).filter(part => part.isLink);
  expect(links.map(link => link.text)).toEqual(expectedLinks);
});

test('the parts add up to the text', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string(), fc.webUrl())), pieces => {
      const parts = splitLinks(pieces.join(''));
      expect(parts.map(part => part.text).join('')).toBe(pieces.join(''));
    }),
  );
});
