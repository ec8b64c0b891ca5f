import {buffer} from 'node:stream/consumers';
import {createItem, createLeader, createMember, createShare} from './support/api';
import {
  expect,
  getField,
  getVisibleText,
  openItem,
  openTab,
  pressButton,
  readShareSheet,
  test,
} from './support/app';
import {chooseSpreadsheet, openImport} from './support/spreadsheets';

const SAVED_FILE = [
  '\uFEFFOur scripts;;',
  'Message;Title;Category',
  '"Hi [Name],\r\nsee you at the café ☕";Invitation;Events',
  ';No message;Events',
  'Hi [Name], good to meet you.;First hello;Just curious',
].join('\r\n');

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return buffer(await (await downloadEvent).createReadStream());
}

test('the preview lists additions, existing items and problems by row', async ({openApp}) => {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await openImport(app);
  await chooseSpreadsheet(app, SAVED_FILE);

  await expect(getVisibleText(app, 'Invitation')).toBeVisible();
  await openTab(app, 'Existing: 1');
  await expect(getVisibleText(app, 'First hello')).toBeVisible();
  await openTab(app, 'Problems: 1');
  await expect(getVisibleText(app, 'Row 4')).toBeVisible();
  await expect(getVisibleText(app, 'The message is required.')).toBeVisible();
});

test('a member whose app is open can send an imported script', async ({openApp}) => {
  const leader = await createLeader();
  const memberApp = await openApp(await createMember(leader));
  await openTab(memberApp, 'Library');
  await expect(getVisibleText(memberApp, 'Nothing here yet')).toBeVisible();

  const app = await openApp(leader);
  await openImport(app);
  await chooseSpreadsheet(app, SAVED_FILE);
  await pressButton(app, 'Import 2 items');

  await openItem(memberApp, 'Events', 'Invitation');
  await getField(memberApp, 'Who is it for?').fill('Dana');
  await pressButton(memberApp, 'Share with Dana');
  expect(await readShareSheet(memberApp)).toMatch(/^Hi Dana,\nsee you at the café ☕\n\nhttp/);
});

test('pasted cells import, and pasting them again adds nothing', async ({openApp}) => {
  const app = await openApp(await createLeader());
  const previewCells = async () => {
    await openImport(app);
    await getField(app, 'Or paste cells or notes').fill(
      'Category\tTitle\tMessage\nEvents\tInvitation\tHi 👋',
    );
    await pressButton(app, 'Preview');
  };
  await previewCells();
  await pressButton(app, 'Import 1 item');
  await expect(getVisibleText(app, 'Events')).toBeVisible();

  await previewCells();
  await expect(getVisibleText(app, 'Everything here is already in your library.')).toBeVisible();
});

test('the leader says which column is which in a sheet without a header', async ({openApp}) => {
  const app = await openApp(await createLeader());
  await openImport(app);
  await chooseSpreadsheet(app, 'March,Too much,I hear you.\nApril,Later,Take your time.');
  await app.getByRole('combobox', {name: 'Column 1'}).click();
  await app.getByRole('option', {name: "Don't import"}).click();
  await getField(app, 'Add them to').fill('Objections');
  await pressButton(app, 'Show the preview');
  await pressButton(app, 'Import 2 items');

  await pressButton(app, /Objections/);
  await expect(getVisibleText(app, 'Too much')).toBeVisible();
});

test('a file in a legacy encoding gets instructions for saving it', async ({openApp}) => {
  const app = await openApp(await createLeader());
  await openImport(app);
  await chooseSpreadsheet(app, Buffer.from('category,title,message\nA,B,Café', 'latin1'));
  await expect(getVisibleText(app, /save it as "CSV UTF-8"/)).toBeVisible();
});

test('an exported library imports into another team', async ({openApp}) => {
  const leader = await createLeader();
  await createItem(leader, {title: '=Zoë'});
  const app = await openApp(leader);
  await openImport(app);
  const file = await downloadFile(app, 'Export library');

  const otherApp = await openApp(await createLeader());
  await openImport(otherApp);
  await chooseSpreadsheet(otherApp, file);
  await pressButton(otherApp, 'Import 1 item');
  await pressButton(otherApp, /Just curious/);
  await expect(getVisibleText(otherApp, '=Zoë')).toBeVisible();
});

test("the team's week exports by member", async ({openApp}) => {
  const leader = await createLeader();
  await createShare(await createMember(leader), await createItem(leader));
  const app = await openApp(leader);
  await openTab(app, 'Stats');
  await openTab(app, 'Team');
  await pressButton(app, 'Export this week');
  expect(String(await downloadFile(app, /By member/))).toContain('"Maya Rivera",1,0,0,0,0');
});

test('one tap fills an empty library with scripts that are ready to send', async ({openApp}) => {
  const app = await openApp(await createLeader());
  await openTab(app, 'Library');
  await pressButton(app, 'Use starter scripts');
  await expect(getVisibleText(app, '3 items')).toHaveCount(5);

  await openItem(app, 'Needs time', 'Checking in');
  await getField(app, 'Who is it for?').fill('Dana');
  await pressButton(app, 'Share with Dana');
  expect(await readShareSheet(app)).toMatch(/^Hi Dana, just checking in/);
});
