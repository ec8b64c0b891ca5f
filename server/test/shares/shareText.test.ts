import {expect, test} from 'vitest';
import {composeShareText} from '../../src/modules/shares/shareText.ts';

test('the link follows the body after a blank line', () => {
  expect(composeShareText('Hi', {}, 'https://a.example/s/1')).toBe('Hi\n\nhttps://a.example/s/1');
});

test('without a body the text is the link', () => {
  expect(composeShareText(null, {}, 'https://a.example/s/1')).toBe('https://a.example/s/1');
});
