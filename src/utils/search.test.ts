import fc from 'fast-check';
import vectors from '../../test/vectors/search.json';
import {buildSearchIndex, searchItems} from './search';

const index = buildSearchIndex(vectors.categories, vectors.items);

test.each(vectors.cases)('$name', ({query, expectedItemIds}) => {
  expect(searchItems(index, query).map(item => item.id)).toEqual(expectedItemIds);
});

test('an item is found by its own title, whatever the characters', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), title => {
      const item = {categoryId: 'category-1', title, versions: []};
      expect(searchItems(buildSearchIndex([], [item]), title)).toEqual([item]);
    }),
  );
});

test('adding a word never adds a result', () => {
  fc.assert(
    fc.property(fc.string({maxLength: 2}), fc.string({maxLength: 2}), (query, word) => {
      expect(searchItems(index, query)).toEqual(
        expect.arrayContaining(searchItems(index, `${query} ${word}`)),
      );
    }),
  );
});
