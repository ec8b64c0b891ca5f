import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {beforeEach, expect, test} from 'vitest';
import {escapeFormula, unescapeFormula} from '../../src/modules/imports/formulaEscaping.ts';
import {
  createCategory,
  createItem,
  createLeader,
  createMember,
  createShare,
  openLink,
} from '../support/factories.ts';
import {importFile, listLibraryContent, previewFile} from '../support/spreadsheets.ts';
import {MIDDAY_TIME_ZONE} from '../support/timeZone.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

async function exportLibrary() {
  return (await leader.client.get('/library/export').expect(200)).body.content;
}

async function exportStats(table) {
  const response = await leader.client
    .get('/stats/team/export')
    .query({timeZone: MIDDAY_TIME_ZONE, table});
  return parse(response.body.content, {bom: true, columns: true});
}

async function createVariedLibrary() {
  const {id: categoryId} = await createCategory(leader, '+ Price; "cost"');
  const versions = [
    {label: '=1', body: '- Hi {first_name},\n\n"Zoë" 👩‍🎨'},
    {label: '2', body: "'=already escaped"},
  ];
  await createItem(leader, {categoryId, title: '@home', versions});
  await createItem(leader, {categoryId, title: '@Home', recipientTitle: 'For you'});
  await createItem(leader, {categoryId, type: 'guide', guideBody: '- [Name](a.com)', versions});
  await createItem(leader, {type: 'link', url: 'example.com/?a=1,2', versions: []});
}

test('scripts, guides and links import into another team unchanged', async () => {
  await createVariedLibrary();
  const otherLeader = await createLeader();
  await importFile(otherLeader, await exportLibrary());
  expect(await listLibraryContent(otherLeader)).toEqual(await listLibraryContent(leader));
});

test("a team's own export exists already", async () => {
  await createVariedLibrary();
  const {items, validationErrors} = await previewFile(leader, await exportLibrary());
  expect(items.map(item => item.status)).toEqual(Array(4).fill('existing'));
  expect(validationErrors).toEqual([]);
});

test('exported videos and PDFs are reported as needing their files', async () => {
  await createItem(leader, {type: 'video'});
  await createItem(leader, {type: 'pdf', versions: []});
  const {validationErrors} = await previewFile(await createLeader(), await exportLibrary());
  const problem = {message: expect.stringContaining('needs its file')};
  expect(validationErrors).toMatchObject([problem, problem]);
});

test('no exported cell starts a formula', async () => {
  await createVariedLibrary();
  const cells = parse(await exportLibrary(), {bom: true}).flat();
  expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
});

test('an empty library exports its header', async () => {
  expect(await exportLibrary()).toMatch(/^\uFEFF"category","title","message",.*"guide text"\r\n$/);
});

test('unescaping inverts escaping', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(..."'=+-@\t＝a")}), text => {
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
    }),
  );
});

test("the members' stats hold counts, with a formula in a name neutralized", async () => {
  const member = await createMember(leader, '=SUM(A1)');
  await openLink(await createShare(member, await createItem(leader)));
  expect(await exportStats('members')).toMatchObject([
    {member: "'=SUM(A1)", shares: '1', 'open rate (%)': '100'},
    {member: 'Jordan Okafor', shares: '0', 'open rate (%)': ''},
  ]);
});

test("the items' stats hold a row for each shared item", async () => {
  await createShare(leader, await createItem(leader));
  expect(await exportStats('items')).toMatchObject([
    {item: 'First hello', shares: '1', opened: '0'},
  ]);
});
