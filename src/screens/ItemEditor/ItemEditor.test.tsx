import {screen, waitFor} from '@testing-library/react-native';
import {buildAccount, buildItem, buildLibrary} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

async function openCategory() {
  server.setReply('GET /me', buildAccount('leader'));
  const platform = renderApp();
  await pressLabel('Library');
  await pressText('Just curious');
  return platform;
}

async function openEditor(itemOverrides = {}) {
  server.setReply('GET /library', buildLibrary([buildItem(itemOverrides)]));
  const platform = await openCategory();
  await pressText('First hello');
  await pressLabel('Edit item');
  return platform;
}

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

test('a conflict keeps the typed text', async () => {
  await openEditor();
  server.setProblem('PUT /items/item-1', 409, 'item_changed', 'Changed elsewhere.');
  server.setReply('GET /library', buildLibrary([buildItem({title: 'Theirs', revision: 2})]));
  await fillField('Title', 'Mine');

  await pressLabel('Save');

  await screen.findByText('Save mine over it');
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

  await screen.findByText(/Only you can see this/);
  expect(screen.queryByLabelText('Share')).not.toBeOnTheScreen();
});
