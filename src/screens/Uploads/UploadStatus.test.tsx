import {act, screen, waitFor} from '@testing-library/react-native';
import {getStoredText} from '../../../test/support/createFakePlatform';
import {buildAccount, buildItem} from '../../../test/support/fixtures';
import {pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {serveUploads} from '../../../test/support/serveUploads';

const PROCESSING_UPLOAD = {id: 'upload-1', status: 'processing', errorMessage: null};

let backend;

async function openDraft(upload = null) {
  server.setReply('GET /me', buildAccount('leader'));
  backend = serveUploads(server, [
    buildItem({type: 'pdf', title: 'Price guide', status: 'draft', upload, versions: []}),
  ]);
  const platform = renderApp();
  await pressLabel('Library');
  await pressText('Just curious');
  await pressText('Price guide');
  return platform;
}

/** Starts an upload whose bytes the server answers with `patchReply`. */
async function startUpload(patchReply) {
  const platform = await openDraft();
  backend.interceptUpload = method => (method === 'PATCH' ? patchReply : undefined);
  platform.filePicker.pickFile.mockResolvedValue(platform.fileSystem.addFile('prices.pdf', 'PDF'));
  await pressLabel('Choose a file');
  await pressLabel('Choose a PDF');
  await pressLabel('Save');
  return platform;
}

async function stopUploading() {
  await pressLabel('Cancel upload');
  await pressLabel('Stop uploading');
}

test('a cancellation that cannot reach the server says so', async () => {
  await openDraft(PROCESSING_UPLOAD);
  backend.interceptUpload = () => 502;

  await stopUploading();

  expect(await screen.findByText(/couldn't reach Pitchkey to cancel/)).toBeOnTheScreen();
});

test('a cancellation that comes too late says that the file was published', async () => {
  await openDraft(PROCESSING_UPLOAD);
  const publishedFields = {status: 'published', upload: null, mediaPath: '/files/upload-1/a.pdf'};
  Object.assign(backend.findItem('Price guide'), publishedFields);

  await stopUploading();

  expect(await screen.findByText(/had already finished/)).toBeOnTheScreen();
});

test('an upload that was stopped offline does not continue when the connection returns', async () => {
  const platform = await startUpload(new Promise(() => {}));
  await waitFor(() => expect(getStoredText(platform)).toMatch(/uploadId\W+prices/));
  await act(() => platform.networkStatus.setOnline(false));
  backend.interceptUpload = () => 502;
  await stopUploading();
  await screen.findByText(/couldn't reach Pitchkey to cancel/);

  await act(() => platform.networkStatus.setOnline(true));

  expect(screen.getByText('Stopped')).toBeOnTheScreen();
});

test('dismissing an upload that could resume asks first', async () => {
  const {fileSystem} = await startUpload(400);

  await pressLabel('Dismiss');

  expect(fileSystem.files.size).toBe(1);
  await pressLabel('Discard upload');
  await waitFor(() => expect(fileSystem.files.size).toBe(0));
});

test("the conversion's progress replaces the bare label", async () => {
  await openDraft(PROCESSING_UPLOAD);

  await server.emitEvent('upload:progress', {uploadId: PROCESSING_UPLOAD.id, progressPct: 40});

  expect(await screen.findAllByText('Processing 40%')).not.toEqual([]);
});
