import {screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform, getStoredText} from '../../../test/support/createFakePlatform';
import {buildAccount, buildItem, buildLibrary} from '../../../test/support/fixtures';
import {openCategory, openEditor} from '../../../test/support/itemEditor';
import {fillField, pressLabel, pressText} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
// A new item's unsaved text in the format of release 1.0.0. Never edit it.
import version1Rows from '../../../test/vectors/unsavedTextRowsVersion1.json';

function listSentIds(route) {
  return [...new Set(server.getRequests(route).map(({body}) => body.id))];
}

async function saveWithLostReply(label = 'Save') {
  await pressLabel(label);
  await screen.findByText(/can't reach Pitchkey/);
}

async function typeStoredTitle(platform) {
  await fillField('Title', 'My title');
  await waitFor(() => expect(getStoredText(platform)).toContain('My title'));
}

async function changeAccount(overrides) {
  server.setReply('GET /me', buildAccount('leader', overrides));
  await server.emitEvent('team:updated', {teamId: 'team-1'});
}

describe('a new item whose reply was lost', () => {
  beforeEach(async () => {
    const platform = await openCategory();
    await pressLabel('New item');
    await fillField('Message', 'Hello');
    await typeStoredTitle(platform);
    await saveWithLostReply();
    await screen.unmountAsync();
    await openCategory(platform);
    await pressLabel('New item');
  });

  test('keeps its ID after a restart', async () => {
    await saveWithLostReply();
    expect(listSentIds('POST /items')).toHaveLength(1);
  });

  test('is not overwritten by the next item after its text is discarded', async () => {
    await pressLabel('Discard');
    await pressLabel('Discard changes');
    await fillField('Title', 'Another');
    await fillField('Message', 'Hello');
    await saveWithLostReply();
    expect(listSentIds('POST /items')).toHaveLength(2);
  });
});

test('a retried new category keeps its ID', async () => {
  await openCategory();
  await pressLabel('Back');
  await pressLabel('Add to library');
  await pressText('New category');
  await fillField('Category name', 'Skeptical');
  await saveWithLostReply('Save category');
  server.setReply('POST /categories', ({body}) => ({...body, sortIndex: 1}), 201);

  await pressLabel('Save category');

  await screen.findByText('Skeptical');
  expect(listSentIds('POST /categories')).toEqual([expect.any(String)]);
});

test("the leader's own save with a lost reply is no conflict for the next one", async () => {
  await openEditor();
  await fillField('Title', 'First');
  await saveWithLostReply();
  // The server has "First" as revision 2.
  const conflict = {status: 409, code: 'item_changed', title: 'Changed elsewhere.'};
  const replyWithItem = ({body}) => buildItem({title: body.title, revision: body.revision + 1});
  server.setReply(
    'PUT /items/item-1',
    () => {
      server.setReply('PUT /items/item-1', replyWithItem);
      return conflict;
    },
    409,
  );

  await fillField('Title', 'Second');
  await pressLabel('Save');

  expect(await screen.findByRole('heading', {name: 'Second'})).toBeOnTheScreen();
});

test('text that is typed during a slow save stays in the editor', async () => {
  await openEditor();
  let sendReply;
  server.setReply('PUT /items/item-1', () => new Promise(resolve => (sendReply = resolve)));
  await fillField('Title', 'Mine');
  await pressLabel('Save');
  await waitFor(() => expect(sendReply).toBeDefined());
  await fillField('Title', 'Mine, and more');

  sendReply(buildItem({title: 'Mine', revision: 2}));

  await screen.findByText(/Save again/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mine, and more');
  await pressLabel('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('the text of an item that was deleted elsewhere', () => {
  test('can be saved as a new item', async () => {
    await openEditor();
    await fillField('Title', 'Mine');
    server.setProblem('PUT /items/item-1', 404, 'item_not_found', 'Gone.');
    server.setReply('GET /library', buildLibrary([]));
    server.setReply('POST /items', ({body}) => buildItem({id: body.id, title: body.title}), 201);
    await pressLabel('Save');

    await pressLabel('Save as a new item');

    expect(await screen.findByRole('heading', {name: 'Mine'})).toBeOnTheScreen();
  });

  test('is offered in a new item after a restart', async () => {
    const platform = await openEditor();
    await typeStoredTitle(platform);
    await screen.unmountAsync();
    server.setReply('GET /library', buildLibrary([]));
    await openCategory(platform);
    await screen.findByText('Nothing here yet');

    await pressLabel('New item');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My title');
  });
});

test('unsaved text returns when a lapsed subscription is renewed', async () => {
  await typeStoredTitle(await openEditor());
  await changeAccount({subscription: {status: 'expired', source: 'store'}});
  await waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());

  await changeAccount({});

  await pressLabel('Library');
  await pressText('Just curious');
  await pressText('First hello');
  await pressLabel('Edit item');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('My title');
});

test('unsaved text is erased when the user is no longer on the team', async () => {
  const platform = await openEditor();
  await typeStoredTitle(platform);

  await changeAccount({team: null, membership: null, permissions: []});

  await waitFor(() => expect(getStoredText(platform)).not.toContain('My title'));
});

test('a new item that release 1.0.0 left unsaved is saved with its text', async () => {
  const platform = createFakePlatform();
  Object.entries(version1Rows).forEach(([key, row]) => platform.keyValueStorage.rows.set(key, row));
  await openCategory(platform);
  await pressLabel('New item');

  await pressLabel('Save');

  expect((await server.waitForRequest('POST /items')).body).toMatchObject({
    title: 'My title',
    versions: [{label: 'Version 1', body: 'Hello'}],
  });
});
