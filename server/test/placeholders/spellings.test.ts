import fc from 'fast-check';
import {expect, test} from 'vitest';
import {normalizeUrlTemplate} from '../../src/linkUrl.ts';
import {
  findPlaceholderProblem,
  listBracketedText,
  normalizePlaceholders,
} from '../../src/placeholders.ts';

const fieldKeys = ['shop_link'];

test.each([
  ['[Name]', '{first_name}'],
  ['{name}', '{first_name}'],
  ['{{ name }}', '{first_name}'],
  ['[Nombre]', '{first_name}'],
  ['[Prénom]', '{first_name}'],
  ['<<First Name>>', '{first_name}'],
  ['{FirstName}', '{first_name}'],
  ['[Your name]', '{my_name}'],
  ['[Mi nombre]', '{my_name}'],
  ['[Shop link]', '{shop_link}'],
  ['{{Shop-Link}}', '{shop_link}'],
  ['[Company]', '[Company]'],
  ['[Shop link](https://a.example)', '[Shop link](https://a.example)'],
])('%j is saved as %j', (text, expectedText) => {
  expect(normalizePlaceholders(text, fieldKeys)).toBe(expectedText);
});

test('saving a saved text again changes nothing', () => {
  const parts = fc.array(
    fc.constantFrom('[Name]', '{{name}}', '{', '}', 'name', ' ', '\u00A0', '('),
  );
  fc.assert(
    fc.property(parts, textParts => {
      const text = normalizePlaceholders(textParts.join(''));
      expect(normalizePlaceholders(text)).toBe(text);
    }),
    {seed: 16, numRuns: 1000},
  );
});

test.each([
  ['Hi {frist_name}', "{frist_name} isn't a placeholder."],
  ['From {{Company Name}}', "{{Company Name}} isn't a placeholder."],
  ['Hi {first_name, look', '{first_name is missing a bracket. Write {first_name}.'],
  ['Hi first_name}, look', 'first_name} is missing a bracket. Write {first_name}.'],
  ['See {shop_link]', '{shop_link] is missing a bracket. Write {shop_link}.'],
])('the problem with %j names the placeholder', (text, expectedMessage) => {
  expect(findPlaceholderProblem(text, fieldKeys)).toContain(expectedMessage);
});

test.each(['{first_name} {my_name} {shop_link}', 'Sad :-{ but {1} of [Company]'])(
  '%j has no problem',
  text => {
    expect(findPlaceholderProblem(text, fieldKeys)).toBeUndefined();
  },
);

test('text in square brackets is listed, apart from links and checkboxes', () => {
  expect(listBracketedText('[x] At [Company], [see](a.example) [Company]')).toEqual(['[Company]']);
});

test.each([
  ['{shop_link}', '{shop_link}'],
  ['https://[Shop link]', '{shop_link}'],
  ['{shop_link}/new in?a=1', '{shop_link}/new%20in?a=1'],
  ['{user}.Example.com/{code}', 'https://{user}.example.com/{code}'],
  ['example.com/{first_name', 'https://example.com/{first_name'],
  ['javascript:{shop_link}', undefined],
])('the address %j is saved as %j', (input, expectedTemplate) => {
  expect(normalizeUrlTemplate(input, fieldKeys)).toBe(expectedTemplate);
});
