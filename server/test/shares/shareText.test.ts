import fc from 'fast-check';
import {expect, test} from 'vitest';
import {composeShareText, personalizeBody} from '../../src/modules/shares/shareText.ts';

test.each([
  ['Hi {first_name}, look', 'Dana', 'Hi Dana, look'],
  ['Hi {first_name}, look', ' Dana ', 'Hi Dana, look'],
  ['Hi {first_name}, look', '', 'Hi, look'],
  ['Hi {first_name}, look', '   ', 'Hi, look'],
  ['{first_name} you made it', '', 'you made it'],
  ['{first_name}, look', '', 'look'],
  ['{first_name} - look', '', 'look'],
  ['{first_name}—look', '', 'look'],
  ['{first_name}… look', '', 'look'],
  ['{first_name} ! Regarde', '', 'Regarde'],
  ['{first_name}、見て', '', '見て'],
  ['{first_name} -20% today', '', '-20% today'],
  ['{first_name} :) look', '', ':) look'],
  ["{first_name}'s offer", '', 'offer'],
  ['Open {first_name}’s offer', '', 'Open offer'],
  ['Hello!\n{first_name}, look', '', 'Hello!\nlook'],
  ['Thanks {first_name} for coming', '', 'Thanks for coming'],
  ['Fair question, {first_name}. Look', '', 'Fair question. Look'],
  ['Well, {first_name}, look', '', 'Well, look'],
  ['Thanks, {first_name}\nLook', '', 'Thanks\nLook'],
  ['Today, {first_name} wins', '', 'Today, wins'],
  ['Hi {first_name}! Bye {first_name}.', 'Zoë', 'Hi Zoë! Bye Zoë.'],
  ['Hi {first_name}', 'A$&B', 'Hi A$&B'],
  ['Hi {first_name}', "D'Arcy", "Hi D'Arcy"],
  ['Hi {first_name}', '<b>', 'Hi <b>'],
])('%j with the name %j gives %j', (body, name, expectedText) => {
  expect(personalizeBody(body, name)).toBe(expectedText);
});

test('a blank name leaves no token in any body', () => {
  const parts = fc.array(fc.constantFrom('{first_name}', ' ', ',', '\n', 'Hi', '!'));
  fc.assert(
    fc.property(parts, bodyParts => {
      expect(personalizeBody(bodyParts.join(''), null)).not.toMatch(/[{}]/);
    }),
  );
});

test('the link follows the body after a blank line', () => {
  expect(composeShareText('Hi', null, 'https://a.example/s/1')).toBe('Hi\n\nhttps://a.example/s/1');
});

test('without a body the text is the link', () => {
  expect(composeShareText(null, 'Dana', 'https://a.example/s/1')).toBe('https://a.example/s/1');
});
