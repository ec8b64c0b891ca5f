import {screen, waitFor} from '@testing-library/react-native';
import {buildAccount, buildItem} from '../../../test/support/fixtures';
import {pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildPicture, serveUploads} from '../../../test/support/serveUploads';

let backend;
let platform;

async function openEditor(pictureIds: string[]) {
  server.setReply('GET /me', buildAccount('leader'));
  const pictures = pictureIds.map(buildPicture);
  backend = serveUploads(server, [buildItem({type: 'image', title: 'The kit', pictures})]);
  platform = renderApp();
  await pressLabel('Library');
  await pressText('Just curious');
  await pressText('The kit');
  await pressLabel('Edit item');
}

async function addPictures(...names: string[]) {
  const files = names.map(name => platform.fileSystem.addFile(name, 'content'));
  platform.filePicker.pickFiles.mockResolvedValue({files, unreadableNames: []});
  await pressLabel('Add more photos');
}

function waitForPictureIds(expectedIds: string[]) {
  const listIds = () => backend.findItem('The kit').pictures.map(picture => picture.id);
  return waitFor(() => expect(listIds()).toEqual(expectedIds));
}

test('a new picture can become the cover, while a stored one is removed', async () => {
  await openEditor(['first', 'second']);
  await addPictures('new.jpg');
  await pressLabel('Remove photo 1');
  await pressLabel('Move photo 2 up');

  await pressLabel('Save');

  await waitForPictureIds(['new.jpg', 'second']);
});

test('a replaced picture stays if its replacement is refused', async () => {
  await openEditor(['first']);
  backend.interceptUpload = () => 400;
  await addPictures('damaged.jpg');
  await pressLabel('Remove photo 1');

  await pressLabel('Save');

  await screen.findByText('That file was refused.');
  await waitForPictureIds(['first']);
});

test('pictures past the limit are left out with a message', async () => {
  await openEditor(Array.from({length: 9}, (_, index) => `stored-${index}`));

  await addPictures('tenth.jpg', 'eleventh.jpg');

  expect(await screen.findByText(/the rest were left out/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove photo 11')).not.toBeOnTheScreen();
});
