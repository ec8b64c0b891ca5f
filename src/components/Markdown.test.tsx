import {render, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {Markdown} from './Markdown';

test('a heading has the heading role', () => {
  render(<Markdown source="## Three steps" />);
  expect(screen.getByRole('heading')).toHaveTextContent('Three steps');
});

test('a numbered list counts from its first number', () => {
  render(<Markdown source={'3. Grind\n3. Brew'} />);
  expect(screen.root).toHaveTextContent('3.Grind4.Brew');
});

test('raw HTML stays text', () => {
  render(<Markdown source="<b>bold</b>" />);
  expect(screen.getByText('<b>bold</b>')).toBeOnTheScreen();
});

test('only web, mail and phone links can be opened', () => {
  render(<Markdown source="[web](https://example.com) [app](pitchkey://join/abc)" />);
  expect(screen.getByRole('link')).toHaveTextContent('web');
});

/** A phone crashes on a string that is not inside a Text. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
}

test('no markup puts a string outside a Text', () => {
  const fragments = [
    'a',
    ' ',
    '\n',
    '\n\n',
    '# ',
    '- ',
    '1. ',
    '> ',
    '**',
    '`',
    '```',
    '|',
    '|-|',
    '![a](b)',
    '---',
    '    ',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...fragments), {maxLength: 20}), parts => {
      const tree = render(<Markdown source={parts.join('')} />).toJSON();
      expect(findStringsOutsideText(tree)).toEqual([]);
    }),
  );
});
