import {countCharacters, formatCharacterCount, getInitials, truncateText} from './text';

test.each([
  ['a letter', 'é', 1],
  ['an emoji', '😀', 1],
  ['an emoji with a skin tone', '👍🏽', 2],
  ['text between white space', ' a b\n', 3],
])('countCharacters counts %s as the server does', (_description, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test('formatCharacterCount counts an emoji as one character', () => {
  expect(formatCharacterCount('😀'.repeat(1_200), 2_000)).toBe('1,200 of 2,000 characters');
});

test('truncateText keeps whole emoji', () => {
  expect(truncateText('a😀😀', 2)).toBe('a😀');
});

test.each([
  ['Maria Gonzalez (gym)', 'MG'],
  ['Maria (from yoga', 'M'],
  ['"Dana" - élan 🌻', 'DÉ'],
  ['(gym)', 'G'],
  ['🌻', '🌻'],
])('the initials of %s are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
