import {act, screen, waitFor, within} from '@testing-library/react-native';
import {getStoredText} from '../../../test/support/createFakePlatform';
import {buildAccount} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {serveUploads} from '../../../test/support/serveUploads';

let backend;
let platform;

beforeEach(async () => {
  server.setReply('GET /me', buildAccount('leader'));
  backend = serveUploads(server);
  platform = renderApp();
  await pressLabel('Library');
  await screen.findByText('Just curious');
  await pressLabel('Add to library');
  await pressText('Add files');
});

async function chooseFiles(...names: string[]) {
  const files = names.map(name => platform.fileSystem.addFile(name, 'content'));
  platform.filePicker.pickFiles.mockResolvedValue({files, unreadableNames: []});
  await pressLabel('Choose from Files');
}

function stallUpload(stalledName: string) {
  backend.interceptUpload = (method, name) =>
    method === 'PATCH' && name === stalledName ? new Promise(() => {}) : undefined;
}

function refuseUpload(refusedName: string) {
  backend.interceptUpload = (_method, name) => (name === refusedName ? 400 : undefined);
}

function listPictureIds(title: string) {
  return backend.findItem(title).pictures.map(picture => picture.id);
}

test('each file becomes an item with the title of its name', async () => {
  await chooseFiles('price-guide.pdf', 'rosa.mp4', 'kit.jpg');

  await screen.findByText('3 of 3 added');

  expect(backend.library.items).toMatchObject([
    {title: 'Price guide', type: 'pdf', status: 'published'},
    {title: 'Rosa', type: 'video', status: 'published'},
    {title: 'Kit', type: 'image', status: 'published'},
  ]);
  await waitFor(() => expect(platform.fileSystem.files.size).toBe(0));
});

test('a file behind another says that it waits', async () => {
  stallUpload('rosa.mp4');
  await chooseFiles('rosa.mp4', 'kit.jpg');
  expect(within(await screen.findByLabelText('Kit')).getByText('Waiting')).toBeOnTheScreen();
});

test('a refused file stops no other, and can be retried', async () => {
  refuseUpload('rosa.mp4');
  await chooseFiles('rosa.mp4', 'kit.jpg');
  await screen.findByText('1 of 2 added · 1 problem');
  refuseUpload('');

  await pressLabel('Try again');

  expect(await screen.findByText('2 of 2 added')).toBeOnTheScreen();
});

test('a file renamed while it waits is created with the new title', async () => {
  await act(() => platform.networkStatus.setOnline(false));
  await chooseFiles('IMG_0001.jpg');
  await pressLabel('Rename IMG 0001');
  await fillField('Title', 'Before');
  await pressLabel('Save');

  await act(() => platform.networkStatus.setOnline(true));

  await screen.findByText('1 of 1 added');
  expect(backend.library.items).toMatchObject([{title: 'Before'}]);
});

test('cancelling a started file deletes its draft, and the next one runs', async () => {
  stallUpload('rosa.mp4');
  await chooseFiles('rosa.mp4', 'kit.jpg');
  await waitFor(() => expect(backend.findItem('Rosa')).toBeDefined());

  await pressLabel('Cancel Rosa');
  await pressLabel("Don't add it");

  await screen.findByText('1 of 1 added');
  expect(backend.library.items).toMatchObject([{title: 'Kit'}]);
});

test('after a restart, Library leads back to the list and no item is doubled', async () => {
  stallUpload('rosa.mp4');
  await chooseFiles('rosa.mp4', 'notes.docx');
  await waitFor(() => expect(getStoredText(platform)).toContain('confirmed'));
  await screen.unmountAsync();
  stallUpload('');

  renderApp(platform);
  await pressLabel('Library');
  await pressLabel('View added files');

  await screen.findByText("That isn't a video, PDF or picture.");
  await screen.findByText('Added');
  expect(backend.library.items).toMatchObject([{title: 'Rosa', status: 'published'}]);
});

describe('a gallery', () => {
  beforeEach(() => pressText('One gallery'));

  test('stays a draft until its last picture has arrived', async () => {
    stallUpload('after.jpg');
    await chooseFiles('before.jpg', 'after.jpg');
    await screen.findByText('Uploading 2 of 2');
    expect(backend.findItem('Before').status).toBe('draft');
  });

  test('is published without a refused picture, which a retry puts in its position', async () => {
    refuseUpload('2.jpg');
    await chooseFiles('1.jpg', '2.jpg', '3.jpg');
    await screen.findByText('1 photo failed');
    expect(listPictureIds('1')).toEqual(['1.jpg', '3.jpg']);
    refuseUpload('');

    await pressLabel('Try 2.jpg again');

    await screen.findByText('1 of 1 added');
    expect(listPictureIds('1')).toEqual(['1.jpg', '2.jpg', '3.jpg']);
  });
});
