import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import {describe, expect, test} from 'vitest';
import {buildPlaceholderValues, fillMarkdown, fillText, fillUrl} from '../../src/placeholders.ts';

const SEED = {seed: 16, numRuns: 500};
const fieldValues = {shop_link: 'https://shop.example/maya?ref=7', code: 'A&B 10%'};

function buildValues(recipientName) {
  return buildPlaceholderValues(recipientName, 'Maya Rivera', fieldValues);
}

describe('a message', () => {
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
    ['Great chat! {first_name}, what do you think?', '', 'Great chat! what do you think?'],
    ['Great chat 😊 {first_name}, look', '', 'Great chat 😊 look'],
    ['¡{first_name}! Mira', '', 'Mira'],
    ['¡Hola, {first_name}! Mira', '', '¡Hola! Mira'],
    ['Hola. ¿{first_name}, vienes?', '', 'Hola. ¿vienes?'],
    ['for you ({first_name})', '', 'for you'],
    ['for you ({first_name}), today', '', 'for you, today'],
    ['Look (for {first_name})', '', 'Look (for)'],
    ['Hi *{first_name}*, look', '', 'Hi, look'],
    ['Say "{first_name}, look"', '', 'Say "look"'],
    ['Hi {first_name} :) look', '', 'Hi :) look'],
    ['Hey - {first_name} - look', '', 'Hey - look'],
    ['Note: {first_name}, look', '', 'Note: look'],
    ['Salut, {first_name} ! Regarde', '', 'Salut ! Regarde'],
    ['Hi,\n{first_name}!\nLook', '', 'Hi,\n\nLook'],
    ['Hi {first_name}', '{my_name}', 'Hi {my_name}'],
    ['This is {my_name}.', '', 'This is Maya Rivera.'],
    ['Use {code} at {shop_link}.', '', 'Use A&B 10% at https://shop.example/maya?ref=7.'],
    ['See example.com/?code={code}.', '', 'See example.com/?code=A%26B%2010%25.'],
    ['See {shop_link}/sale!', '', 'See https://shop.example/maya/sale?ref=7!'],
    ['Hi {first_name}/{my_name}', 'Zoë B', 'Hi Zoë B/Maya Rivera'],
    ['Book at https://example.com/{booking}, today', '', 'Book at, today'],
    ['Hi {frist_name}, look', 'Dana', 'Hi, look'],
    ['Hi {first_name, look', 'Dana', 'Hi Dana, look'],
    ['Hi {constructor}!', '', 'Hi!'],
    ['From [Company] :-{ {1}', '', 'From [Company] :-{ {1}'],
  ])('%j with the name %j gives %j', (body, name, expectedText) => {
    expect(fillText(body, buildValues(name))).toBe(expectedText);
  });

  const words = fc.constantFrom('look', 'Great chat', 'mira esto', 'für dich');
  const name = fc.constantFrom(
    '{first_name}',
    '({first_name})',
    '“{first_name}”',
    '*{first_name}*',
  );
  const clause = fc.oneof(
    words,
    name,
    fc.tuple(name, fc.constantFrom(', ', ' ', ' - ', ': '), words).map(parts => parts.join('')),
    fc.tuple(words, fc.constantFrom(', ', ' ', ' - '), name).map(parts => parts.join('')),
    fc.tuple(words, name, words).map(parts => parts.join(', ')),
  );
  const sentence = fc
    .tuple(clause, fc.constantFrom('_.', '_!', '_?', '_…', '_?!', '¡_!', '¿_?'))
    .map(([text, frame]) => frame.replace('_', text));
  const message = fc
    .array(fc.tuple(sentence, fc.constantFrom(' ', '\n', '\n\n')), {minLength: 1, maxLength: 5})
    .map(parts => parts.flat().join('').trim());

  test('without a name has no stray punctuation, and keeps every word', () => {
    const strayPunctuation =
      /[{}*]|\(\)|“”|(?:^|[ ¡¿])[,:.!?…]|[,:-] ?[,.!?…]|[.!?…][,:]|^[ -]| {2}| $/m;
    fc.assert(
      fc.property(message, body => {
        const text = fillText(body, buildValues(null));
        expect(text).not.toMatch(strayPunctuation);
        expect(text.match(/\p{L}+/gu)).toEqual(
          body.replaceAll('{first_name}', '').match(/\p{L}+/gu),
        );
      }),
      SEED,
    );
  });

  test('with a name holds that name unchanged', () => {
    const anyName = fc
      .string({unit: 'grapheme', minLength: 1})
      .filter(text => text === text.trim());
    fc.assert(
      fc.property(message, anyName, (body, recipientName) => {
        expect(fillText(body, buildValues(recipientName))).toBe(
          body.split('{first_name}').join(recipientName),
        );
      }),
      SEED,
    );
  });
});

describe('a web address', () => {
  test.each([
    ['{shop_link}', 'https://shop.example/maya?ref=7'],
    ['{shop_link}/sale?c={code}#top', 'https://shop.example/maya/sale?ref=7&c=A%26B%2010%25#top'],
    [
      'https://a.example/?to={shop_link}',
      'https://a.example/?to=https%3A%2F%2Fshop.example%2Fmaya%3Fref%3D7',
    ],
    ['https://a.example/?name={first_name}', 'https://a.example/?name='],
    ['https://a.example/{booking}', null],
    ['{booking}', null],
    ['{code}', null],
  ])('%j gives %j', (template, expectedUrl) => {
    expect(fillUrl(template, buildValues(null))).toBe(expectedUrl);
  });

  test('carries any text value as one parameter', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme', minLength: 1}), value => {
        const url = fillUrl('https://a.example/?c={code}&x=1', {code: `a${value}z`});
        expect([...new URL(url).searchParams.values()]).toEqual([`a${value}z`, '1']);
      }),
      SEED,
    );
  });
});

describe('a guide', () => {
  const markdownIt = new MarkdownIt({linkify: true});
  const renderGuide = (markdown, recipientName) =>
    markdownIt.render(fillMarkdown(markdown, buildValues(recipientName))).trim();

  test('shows any name as text', () => {
    const markup = fc.array(
      fc.constantFrom('*', '_', '[a](b)', '<b>', '`', '|', '#', '\\', '&amp;', 'https://a.example'),
    );
    fc.assert(
      fc.property(markup, parts => {
        const name = `D${parts.join('')}`;
        expect(renderGuide('Hi {first_name} there', name)).toBe(
          `<p>Hi ${markdownIt.utils.escapeHtml(name)} there</p>`,
        );
      }),
      SEED,
    );
  });

  test.each([
    ['[Order]({shop_link})', '<p><a href="https://shop.example/maya?ref=7">Order</a></p>'],
    [
      '{shop_link}',
      '<p><a href="https://shop.example/maya?ref=7">https://shop.example/maya?ref=7</a></p>',
    ],
    ['[Book]({booking})', '<p>Book</p>'],
    ['# {first_name}, welcome', '<h1>welcome</h1>'],
    ['Hi **{first_name}**, look', '<p>Hi, look</p>'],
  ])('%j without a name renders as %j', (markdown, expectedHtml) => {
    expect(renderGuide(markdown, null)).toBe(expectedHtml);
  });
});
