import {screen, waitFor} from '@testing-library/react-native';
import {getStoredText} from '../../../test/support/createFakePlatform';
import {buildItem, buildLibrary} from '../../../test/support/fixtures';
import {openCategory, openEditor} from '../../../test/support/itemEditor';
import {fillField, pressLabel, pressText} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

test('a retried creation saves the text that was edited in between', async () => {
  await openCategory();
  await pressLabel('New item');
  await fillField('Title', 'First title');
  await fillField('Message', 'Hello');
  await pressLabel('Save');
  await screen.findByText(/can't reach Pitchkey/);
  // The first request had succeeded, so the server returns its item.
  const {id} = server.getRequests('POST /items')[0].body;
  server.setReply('POST /items', buildItem({id, title: 'First title'}), 201);
  server.setReply(`PUT /items/${id}`, ({body}) => buildItem({id, title: body.title, revision: 2}));

  await fillField('Title', 'Second title');
  await pressLabel('Save');

  expect(await screen.findByText('Second title')).toBeOnTheScreen();
});

test('a conflict keeps the typed text, and says who changed the item', async () => {
  await openEditor();
  server.setProblem('PUT /items/item-1', 409, 'item_changed', 'Noor changed this.');
  server.setReply('GET /library', buildLibrary([buildItem({title: 'Theirs', revision: 2})]));
  await fillField('Title', 'Mine');

  await pressLabel('Save');

  await screen.findByText('Noor changed this. Your text is still here.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mine');
});

test('a save that finishes after the editor was closed closes no other screen', async () => {
  await openEditor();
  let sendReply;
  server.setReply('PUT /items/item-1', () => new Promise(resolve => (sendReply = resolve)));
  await fillField('Title', 'Mine');
  await pressLabel('Save');
  await waitFor(() => expect(sendReply).toBeDefined());
  await pressLabel('Back');
  await pressLabel('Discard');

  sendReply(buildItem({title: 'Mine', revision: 2}));

  await screen.findAllByText('Mine');
  expect(screen.getByLabelText('Edit item')).toBeOnTheScreen();
});

test('a deletion that finishes after the editor was closed closes no other screen', async () => {
  await openEditor();
  let sendReply;
  server.setReply('DELETE /items/item-1', () => new Promise(resolve => (sendReply = resolve)));
  await pressLabel('Delete this item');
  await pressLabel('Delete item');
  await waitFor(() => expect(sendReply).toBeDefined());
  await pressLabel('Back');
  await pressLabel('Back');
  await pressLabel('New item');

  sendReply({});

  await screen.findByText('Nothing here yet', {includeHiddenElements: true});
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

test('the message counter counts an emoji as one character', async () => {
  await openEditor();
  await fillField('Message', '😀'.repeat(600));
  expect(screen.getByText('600 of 2,000 characters')).toBeOnTheScreen();
});

test('a refused save names the invalid fields, which may be off screen', async () => {
  await openEditor();
  await fillField('Title', '');
  await pressLabel('Add a version');

  await pressLabel('Save');

  expect(await screen.findByText('Please check: Title, Version 2')).toBeOnTheScreen();
});

test('a guide without text is not sent', async () => {
  await openEditor({type: 'guide', guideBody: 'Step one'});
  await fillField('Guide', ' ');

  await pressLabel('Save');

  await screen.findByText('The guide is required.');
  expect(server.getRequests('PUT /items/item-1')).toEqual([]);
});

test.each([
  [0, 'That file is empty.'],
  [25 * 1024 * 1024 + 1, 'That file is 25.1 MB. Choose one of up to 25 MB.'],
])('a PDF of %i bytes is refused beside its field', async (size, expectedMessage) => {
  const {filePicker} = await openEditor({type: 'pdf', status: 'draft'});
  filePicker.pickFile.mockResolvedValue({uri: 'file:///cache/a', name: 'a.pdf', size});

  await pressLabel('Choose a PDF');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a refused file's copy is deleted when the editor closes", async () => {
  const {filePicker, fileSystem} = await openEditor({type: 'pdf', status: 'draft'});
  filePicker.pickFile.mockResolvedValue(fileSystem.addFile('empty.pdf', ''));
  await pressLabel('Choose a PDF');
  await screen.findByText('That file is empty.');

  await pressLabel('Back');

  await waitFor(() => expect(fileSystem.files.size).toBe(0));
});

test('a draft cannot be shared', async () => {
  server.setReply('GET /library', buildLibrary([buildItem({type: 'video', status: 'draft'})]));
  await openCategory();

  await pressText('First hello');

  await screen.findByText(/Only leaders can see this/);
  expect(screen.queryByLabelText('Share')).not.toBeOnTheScreen();
});

describe('unsaved text', () => {
  async function typeStoredTitle(platform) {
    await fillField('Title', 'My title');
    await waitFor(() => expect(getStoredText(platform)).toContain('My title'));
  }

  async function reopenEditorAfterRestart(itemOverrides = {}) {
    const platform = await openEditor();
    await typeStoredTitle(platform);
    await screen.unmountAsync();
    await openEditor(itemOverrides, platform);
  }

  test('of an existing item is restored after a restart', async () => {
    await reopenEditorAfterRestart();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My title');
  });

  test('of a new item is restored after a restart', async () => {
    const platform = await openCategory();
    await pressLabel('New item');
    await typeStoredTitle(platform);
    await screen.unmountAsync();

    await openCategory(platform);
    await pressLabel('New item');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My title');
  });

  test('is saved against the revision that it was edited from', async () => {
    await reopenEditorAfterRestart({revision: 2});

    await pressLabel('Save');

    await screen.findByText(/can't reach Pitchkey/);
    expect(server.getRequests('PUT /items/item-1')).toMatchObject([{body: {revision: 1}}]);
  });

  test('can be replaced with the saved item', async () => {
    await reopenEditorAfterRestart();

    await pressLabel('Discard');
    await pressLabel('Discard changes');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('First hello');
  });

  test('is erased when the leader leaves without saving', async () => {
    const platform = await openEditor();
    await typeStoredTitle(platform);

    await pressLabel('Back');
    await pressLabel('Discard');

    await waitFor(() => expect(getStoredText(platform)).not.toContain('My title'));
  });

  test('is erased when the item is saved', async () => {
    const platform = await openEditor();
    server.setReply('PUT /items/item-1', buildItem({revision: 2}));
    await typeStoredTitle(platform);

    await pressLabel('Save');

    await waitFor(() => expect(getStoredText(platform)).not.toContain('My title'));
  });

  test('is erased when the session ends', async () => {
    const platform = await openEditor();
    await typeStoredTitle(platform);
    server.setProblem('GET /me', 401, 'not_signed_in', 'Sign in.');

    await server.emitEvent('team:updated', {teamId: 'team-1'});

    await waitFor(() => expect(getStoredText(platform)).not.toContain('My title'));
  });
});
