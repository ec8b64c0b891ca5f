import {createItem, createLeader} from '../e2e/support/api';
import {expect, getField, getVisibleText, openTab, pressButton, test} from '../e2e/support/app';
import {chooseSpreadsheet, openImport} from '../e2e/support/spreadsheets';
import {captureScreen, failRequests, stallRequests} from './support/capture';

const EXISTING_ROWS = `category,title,message,type,url
Just curious,First hello,"Hi [Name], good to meet you."`;

const MIXED_ROWS = `${EXISTING_ROWS}
Asking about price,It costs too much,"I hear you, [Name]. Shall we look at what's included?"
Asking about price,It costs too much,"Fair enough, [Name]."
Asking about price,Price list,,link,example.com/prices
People who asked for more time last week,What to say when they want to talk it over with their partner and their friends,Take your time.
Skeptical,Customer story,,video
Skeptical,,Fair question.`;

test('starter library', async ({openApp}) => {
  const app = await openApp(await createLeader());
  await openTab(app, 'Library');
  await pressButton(app, 'Use starter scripts');
  await expect(getVisibleText(app, 'Ready to start')).toBeVisible();
  await captureScreen(app, 'starter-added');
});

test('import source', async ({openApp}) => {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await openImport(app);
  await expect(getVisibleText(app, 'Import a spreadsheet')).toBeVisible();
  await captureScreen(app, 'import');

  await chooseSpreadsheet(app, Buffer.from('Café', 'latin1'));
  await expect(getVisibleText(app, /can't read this file/)).toBeVisible();
  await captureScreen(app, 'import-unreadable');

  await app.context().setOffline(true);
  await getField(app, 'Or paste cells or notes').fill('category\ttitle\tmessage');
  await captureScreen(app, 'import-offline');
  await app.context().setOffline(false);

  await pressButton(app, 'Preview');
  await expect(getVisibleText(app, /no rows to import/)).toBeVisible();
  await captureScreen(app, 'import-paste-error', getVisibleText(app, /no rows to import/));

  await stallRequests(app, /imports\/preview/);
  await chooseSpreadsheet(app, MIXED_ROWS);
  await captureScreen(app, 'import-loading');
});

test('import preview', async ({openApp}) => {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await openImport(app);
  await chooseSpreadsheet(app, EXISTING_ROWS);
  await expect(getVisibleText(app, 'Start over')).toBeVisible();
  await captureScreen(app, 'import-preview-existing');

  await pressButton(app, 'Start over');
  await chooseSpreadsheet(
    app,
    MIXED_ROWS,
    'Team Summit scripts and objections, spring (final).csv',
  );
  await expect(getVisibleText(app, 'Import 3 items')).toBeVisible();
  await captureScreen(app, 'import-preview');
  await openTab(app, 'Problems: 2');
  await captureScreen(app, 'import-preview-problems');

  await failRequests(app, /library\/imports$/);
  await pressButton(app, 'Import 3 items');
  await expect(getVisibleText(app, /can't reach Pitchkey/)).toBeVisible();
  await captureScreen(app, 'import-preview-error');
});

test('import columns', async ({openApp}) => {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await openImport(app);
  await chooseSpreadsheet(
    app,
    'Situation,What I say\nToo much,"I hear you, [Name]. Shall we look at what is included?"\nLater,Take your time.',
  );
  await expect(getVisibleText(app, 'Which column is which?')).toBeVisible();
  await captureScreen(app, 'import-columns');
  await captureScreen(app, 'import-category', getVisibleText(app, 'Add them to'));
});

test('stats export', async ({openApp}) => {
  const app = await openApp(await createLeader());
  await openTab(app, 'Stats');
  await openTab(app, 'Team');
  await pressButton(app, 'Export this week');
  await expect(getVisibleText(app, 'By member')).toBeVisible();
  await captureScreen(app, 'stats-export-menu');
  await app.keyboard.press('Escape');
  await expect(getVisibleText(app, 'By member')).toBeHidden();
  await captureScreen(app, 'stats-export', getVisibleText(app, 'Export this week'));
});
