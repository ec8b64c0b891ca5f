import {beforeEach, describe, expect, test} from 'vitest';
import {createLeader} from '../support/factories.ts';
import {
  buildWorkbook,
  importFile,
  listLibraryContent,
  postFile,
  previewFile,
} from '../support/spreadsheets.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

/** Each item as its category, title and messages. */
async function previewItems(content, query = {}) {
  const {items, validationErrors} = await previewFile(leader, content, query);
  expect(validationErrors).toEqual([]);
  return items.map(({category, title, versions}) => [
    category,
    title,
    ...versions.map(({body}) => body),
  ]);
}

test.each([
  ['Message 2,Message 1,Title\nTwo,One,B', [['Imported', 'B', 'One', 'Two']]],
  ['Folder,Name,Script\nPrice,Hello,Hi', [['Price', 'Hello', 'Hi']]],
  ['Categoría;Título;Mensaje\nPrice;Hello;Hi, you', [['Price', 'Hello', 'Hi, you']]],
  ['Title,Message\nHello,Hi', [['Imported', 'Hello', 'Hi']]],
  [
    'Category,Message\nA,Hi\nA,"Hi\nyou"',
    [
      ['A', 'Hi', 'Hi'],
      ['A', 'Hi', 'Hi\nyou'],
    ],
  ],
  [
    'Category,Title,Message 1,Message 2\nA,B,One,Two\nA,C,,Three',
    [
      ['A', 'B', 'One', 'Two'],
      ['A', 'C', 'Three'],
    ],
  ],
  [
    'Category,Title,Message\nA,B,One\n,C,Two\nD,,\n,E,Three',
    [
      ['A', 'B', 'One'],
      ['A', 'C', 'Two'],
      ['D', 'E', 'Three'],
    ],
  ],
  ['Category,Title,Version,Message\nA,B,Warm,One\n,,Short,Two', [['A', 'B', 'One', 'Two']]],
  ['Category,Name,Title,Message\nA,Maya,"First\nhello",Hi', [['A', 'First hello', 'Hi']]],
])('%j is read without a question', async (content, expectedItems) => {
  expect(await previewItems(content)).toEqual(expectedItems);
});

test('rows without a category go to the one that the leader picks', async () => {
  await importFile(leader, 'Title,Message\nHello,Hi', {categoryName: 'Price'});
  expect(await listLibraryContent(leader)).toMatchObject([{category: 'Price', title: 'Hello'}]);
});

test('a merged category cell applies to its rows', async () => {
  const rows = [
    ['Category', 'Title', 'Message'],
    [{value: 'A', rowSpan: 2}, 'B', 'One'],
    [null, 'C', 'Two'],
  ];
  expect(await previewItems(await buildWorkbook({Scripts: rows}))).toEqual([
    ['A', 'B', 'One'],
    ['A', 'C', 'Two'],
  ]);
});

test('several sheets without a category column are a category each', async () => {
  const rows = [
    ['Title', 'Message'],
    ['B', 'Hi'],
  ];
  expect(await previewItems(await buildWorkbook({Price: rows, Time: rows}))).toEqual([
    ['Price', 'B', 'Hi'],
    ['Time', 'B', 'Hi'],
  ]);
});

describe('unknown columns', () => {
  const ROWS = 'Price,Too much,"I hear you, [Name]."\nTime,Later,Take all the time you need.';
  const columns = ['category', 'title', 'message'];

  test.each([
    ['no header', ROWS, false],
    ['a space after each comma', ROWS.replace(/,(?! )/g, ', '), false],
    ['unknown names', `Bucket,Situation,What I say\n${ROWS}`, true],
    ['an unknown message column', `Category,Title,What I say\n${ROWS}`, true],
    ['ambiguous names', `Category,Script,Message\n${ROWS}`, true],
  ])(
    'with %s, the preview shows the first rows and a suggestion',
    async (_name, content, hasHeader) => {
      const {items, mapping} = await previewFile(leader, content);
      expect(items).toEqual([]);
      expect(mapping).toMatchObject({needsConfirmation: true, hasHeader, columns});
      expect(mapping.sampleRows).toContainEqual(['Price', 'Too much', 'I hear you, [Name].']);
    },
  );

  test('are not imported on a suggestion', async () => {
    expect((await postFile(leader, '/library/imports', ROWS)).body.code).toBe('import_unreadable');
  });

  test('are read as the leader says', async () => {
    const query = {columns: 'title,ignore,message', hasHeader: true, categoryName: 'Mine'};
    expect(await previewItems(ROWS, query)).toEqual([
      ['Mine', 'Time', 'Take all the time you need.'],
    ]);
  });

  test('name their versions if several are messages', async () => {
    const query = {columns: 'title,message,message'};
    const {items} = await previewFile(leader, 'Situation,Warm,Short\nHello,Hi there,Hi', query);
    expect(items[0].versions).toMatchObject([{label: 'Warm'}, {label: 'Short'}]);
  });
});

describe('notes', () => {
  const NOTES =
    'Too much:\nI hear you, [Name].\n\n\nHi [Name],\nhow are you?\n\nHi [Name],\nhow are you?\nIt costs $1,200.\n\nThanks, really!';

  test('become one script each, titled from the first line', async () => {
    expect(await previewItems(NOTES)).toEqual([
      ['Imported', 'Too much', 'I hear you, {first_name}.'],
      ['Imported', 'Hi, how are you?', 'Hi {first_name},\nhow are you?'],
      ['Imported', 'Hi, how are you?', 'Hi {first_name},\nhow are you?\nIt costs $1,200.'],
      ['Imported', 'Thanks, really!', 'Thanks, really!'],
    ]);
  });

  test.each([
    ['Hi [Name], look\n\nThanks, really!\n\nBye, then', 3],
    ['Hi [Name], look\nThanks, really!', 1],
    ['Hi [Name], how are you?\nI saw this, and thought of you.\nBest, Maya', 1],
  ])('such as %j are not taken for a table', async (content, expectedCount) => {
    expect(await previewItems(content)).toHaveLength(expectedCount);
  });

  test('are added once', async () => {
    await importFile(leader, NOTES);
    expect(await importFile(leader, NOTES)).toMatchObject({
      addedItemCount: 0,
      extendedItemCount: 0,
    });
  });

  test('with a long first line get a shortened title', async () => {
    const [[, title]] = await previewItems('A few words '.repeat(20));
    expect(title).toMatch(/^(A few words ){6}A few…$/);
  });
});
