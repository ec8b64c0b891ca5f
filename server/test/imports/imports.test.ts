import {beforeEach, describe, expect, test} from 'vitest';
import {limits} from '../../src/limits.ts';
import {lockTeam} from '../../src/modules/teams/lockTeam.ts';
import {createCategory, createItem, createLeader, createMember} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {
  buildWorkbook,
  HEADER,
  importFile,
  listLibraryContent,
  postFile,
  previewFile,
} from '../support/spreadsheets.ts';
import {database} from '../support/testServer.ts';

const FULL_HEADER = `${HEADER},version,type,url,recipient title,guide text`;
const NOTHING_ADDED = {addedCategoryCount: 0, addedItemCount: 0, extendedItemCount: 0};

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

function buildCsv(...lines) {
  return [FULL_HEADER, ...lines].join('\n');
}

function generateCsv(rowCount, getLine) {
  return buildCsv(...Array.from({length: rowCount}, (_, index) => getLine(index)));
}

describe('rows', () => {
  test('rows with the same category and title become versions of one item', async () => {
    await importFile(
      leader,
      buildCsv('Price,Hello,One,Warm', 'Time,Later,Two', 'PRICE,hello,Three'),
    );
    expect(await listLibraryContent(leader)).toMatchObject([
      {
        category: 'Price',
        title: 'Hello',
        versions: [
          {label: 'Warm', body: 'One'},
          {label: 'Version 2', body: 'Three'},
        ],
      },
      {category: 'Time', title: 'Later'},
    ]);
  });

  test.each(['[Name]', '[first name]', '{{first_name}}', '{Name}'])(
    '%s becomes the name token',
    async token => {
      const {items} = await previewFile(leader, buildCsv(`A,B,Hi ${token}!`));
      expect(items[0].versions[0].body).toBe('Hi {first_name}!');
    },
  );

  test('no-break spaces in and before a name token are replaced', async () => {
    const {items} = await previewFile(leader, buildCsv('A,B,Hi\u00A0[first\u00A0name]!'));
    expect(items[0].versions[0].body).toBe('Hi {first_name}!');
  });

  test("a script's title is hidden from recipients by default", async () => {
    await importFile(leader, buildCsv('Price,It costs too much,Hi'));
    expect(await listLibraryContent(leader)).toMatchObject([{recipientTitle: 'A message for you'}]);
  });

  test('an empty type follows from the url or guide text', async () => {
    await importFile(leader, buildCsv('A,Shop,,,,example.com/shop', 'A,Steps,,,,,,# Start'));
    expect(await listLibraryContent(leader)).toMatchObject([
      {type: 'link', url: 'https://example.com/shop', versions: []},
      {type: 'guide', guideBody: '# Start'},
    ]);
  });

  test('a workbook imports', async () => {
    await importFile(leader, await buildWorkbook({Scripts: [HEADER.split(','), ['A', 'B', 'Hi']]}));
    expect(await listLibraryContent(leader)).toMatchObject([
      {title: 'B', versions: [{body: 'Hi'}]},
    ]);
  });

  test.each([
    ['A,,Hi', 'The title is required.'],
    ['A,B,', 'The message is required.'],
    [`A,B,${'x'.repeat(2001)}`, 'at most 2,000 characters'],
    ['A,B,Hi,,podcast', 'must be script, guide or link'],
    ['A,B,Hi,,Video', 'video needs its file'],
    ['A,B,Hi,,PDF', 'PDF needs its file'],
    ['A,B,Hi,,link,javascript:alert(1)', 'Enter a web address'],
    ['A,B,Hi,,script,example.com', "A script can't have a url"],
    ['A,B,Hi,,script,,,Text', "A script can't have guide text"],
    ['A,B,Hi {frist_name}', "{frist_name} isn't a placeholder"],
  ])('problem %#: the row is reported by number and skipped', async (line, expected) => {
    const preview = await previewFile(leader, buildCsv('A,Shop,,,link,example.com', line));
    expect(preview).toMatchObject({
      items: [{title: 'Shop', versions: []}],
      validationErrors: [{rowNumber: 3, message: expect.stringContaining(expected)}],
    });
  });

  test('a sixth version is reported', async () => {
    const preview = await previewFile(
      leader,
      generateCsv(6, index => `A,B,Text ${index}`),
    );
    expect(preview.validationErrors).toMatchObject([{rowNumber: 7}]);
  });
});

describe('an item with a problem', () => {
  const SPLIT_ROW = 'Ready,Order page,Hi [Name], you can order here,example.com/shop';
  const SIBLING_ROW = 'Ready,Order page,Order whenever you like,';
  const buildOrderCsv = row => [`${HEADER},url`, row, SIBLING_ROW].join('\n');

  test('is imported whole once its row is corrected', async () => {
    expect(await importFile(leader, buildOrderCsv(SPLIT_ROW))).toEqual(NOTHING_ADDED);
    await importFile(leader, buildOrderCsv(SPLIT_ROW.replace(/Hi.*here/, '"$&"')));
    expect(await listLibraryContent(leader)).toMatchObject([{type: 'link', versions: [{}, {}]}]);
  });

  test('keeps the recipient title of its corrected row', async () => {
    const buildFile = message => buildCsv(`A,B,${message},,,,Your plan`, 'A,B,Hello');
    await importFile(leader, buildFile('Hi {frist_name}'));
    await importFile(leader, buildFile('Hi {first_name}'));
    expect(await listLibraryContent(leader)).toMatchObject([{recipientTitle: 'Your plan'}]);
  });

  test.each([
    [buildOrderCsv(SPLIT_ROW), 2, 'more cells'],
    ['message,title,category\nHello,B,A\nHi, you,B,A', 3, 'more cells'],
    [buildCsv('A,Shop,,,link,example.com', 'A,Shop,Hi,,link,example.org'), 3, 'different url'],
    [buildCsv('A,B,One,Short', 'A,B,Two,short'), 3, 'named "short" too'],
  ])('case %#: is skipped with all of its rows', async (file, rowNumber, expectedText) => {
    const {items, validationErrors} = await previewFile(leader, file);
    expect(items).toEqual([]);
    expect(validationErrors).toMatchObject([
      {rowNumber, message: expect.stringContaining(expectedText)},
    ]);
    expect(validationErrors[0].message).toContain('other rows are skipped too');
  });
});

describe('a library with content', () => {
  let item;
  beforeEach(async () => {
    const category = await createCategory(leader, 'Price');
    const versions = [{label: 'Warm', body: 'Hi {first_name}'}];
    item = await createItem(leader, {categoryId: category.id, title: 'Hello', versions});
  });

  test('the preview tells existing items from new ones', async () => {
    const preview = await previewFile(leader, buildCsv('price,hello,Hi [Name]', 'Time,Later,Bye'));
    expect(preview).toMatchObject({
      items: [{category: 'Price', status: 'existing'}, {status: 'new'}],
      newCategoryNames: ['Time'],
    });
  });

  test('a stored message under other version names is listed once', async () => {
    const {items} = await previewFile(
      leader,
      generateCsv(3, index => `Price,Hello,Hi [Name],V${index}`),
    );
    expect(items[0].versions).toEqual([{label: 'Warm', body: 'Hi {first_name}', isNew: false}]);
  });

  test('a preview changes nothing', async () => {
    const library = (await leader.client.get('/library')).body;
    await previewFile(leader, buildCsv('Price,Hello,Another', 'Time,Later,Bye'));
    expect((await leader.client.get('/library')).body).toEqual(library);
  });

  test("a preview does not wait for the team's lock", async () => {
    const preview = await database.transaction(async transaction => {
      await lockTeam(transaction, leader.team.id);
      return previewFile(leader, buildCsv('Time,Later,Bye'));
    });
    expect(preview.items).toHaveLength(1);
  });

  test('a new item follows the existing ones', async () => {
    await importFile(leader, buildCsv('Price,Added,Hi'));
    expect(await listLibraryContent(leader)).toMatchObject([{title: 'Hello'}, {title: 'Added'}]);
  });

  test('a new message becomes a version of the existing item', async () => {
    await importFile(leader, buildCsv('Price,Hello,Hey,Short'));
    expect(await listLibraryContent(leader)).toMatchObject([
      {versions: [{label: 'Warm'}, {label: 'Short'}]},
    ]);
  });

  test('an editor opened before the import cannot drop the added version', async () => {
    await importFile(leader, buildCsv('Price,Hello,Hey,Short'));
    expect((await leader.client.put(`/items/${item.id}`).send(item)).status).toBe(409);
  });

  test.each([
    ['Price,Hello,Changed,Warm', 'in your library with other text'],
    ['Price,Hello,Hi,,link,example.com', 'a different script with this title'],
  ])('%s is reported instead of overwriting the item', async (line, expected) => {
    expect((await previewFile(leader, buildCsv(line))).validationErrors).toMatchObject([
      {message: expect.stringContaining(expected)},
    ]);
  });
});

describe('confirming', () => {
  const csv = buildCsv('A,B,One', 'A,B,Two', 'A,Shop,,,,example.com', 'C,Steps,Read,,,,,Text');

  test('repeating an import adds nothing', async () => {
    await importFile(leader, csv);
    expect(await importFile(leader, csv)).toEqual(NOTHING_ADDED);
  });

  test('repeating an import with no-break spaces adds nothing', async () => {
    await importFile(leader, buildCsv('A,B,Hi there'));
    expect(await importFile(leader, buildCsv('A,B,Hi\u00A0there'))).toEqual(NOTHING_ADDED);
  });

  test('concurrent imports add each item once', async () => {
    await Promise.all([importFile(leader, csv), importFile(leader, csv), previewFile(leader, csv)]);
    expect(await listLibraryContent(leader)).toHaveLength(3);
  });

  test.each(['/library/imports', '/library/imports/preview'])(
    "%s refuses a file past the library's capacity, and adds nothing",
    async path => {
      const response = await postFile(
        leader,
        path,
        generateCsv(201, index => `C${index},B,Hi`),
      );
      expect(response.body.code).toBe('library_full');
      expect(await listLibraryContent(leader)).toEqual([]);
    },
  );

  test('a file with more items than a library holds is refused with its item count', async () => {
    const file = generateCsv(limits.itemsPerTeam + 1, index => `A,Title ${index},Hi`);
    const response = await postFile(leader, '/library/imports', file);
    expect(response.body.title).toContain('5,001 items');
  });

  test('a file over the size limit is refused', async () => {
    const response = await postFile(leader, '/library/imports', 'x'.repeat(limits.importBytes + 1));
    expect(response.body).toMatchObject({status: 413, title: expect.stringContaining('35 MB')});
  });

  test('a request without a body is refused', async () => {
    expect((await leader.client.post('/library/imports')).status).toBe(400);
  });

  test('members get an event that makes them refetch, without the items', async () => {
    const {getEvents} = await connectSocket(await createMember(leader));
    await importFile(leader, csv);
    await expect
      .poll(() => getEvents('item:updated'))
      .toMatchObject([{previousEtag: '', items: []}]);
  });
});
