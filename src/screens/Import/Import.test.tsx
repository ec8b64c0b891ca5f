import {act, screen, waitFor} from '@testing-library/react-native';
import {buildAccount} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {limits} from '../../services/generated/limits';

const CSV = 'category,title,message\nPrice,Café,Hi';
const PREVIEW_ROUTE = 'POST /library/imports/preview';

function buildPreview(status = 'new', mapping = {}) {
  const versions = [{label: 'Version 1', body: 'Hi', isNew: status === 'new'}];
  return {
    items: [{status, category: 'Price', title: 'Café', type: 'script', versions}],
    newCategoryNames: [],
    validationErrors: [],
    skippedSheetNames: [],
    mapping: {
      layout: 'table',
      columns: ['category', 'title', 'message'],
      sampleRows: [],
      ...mapping,
    },
  };
}

async function openImport() {
  server.setReply('GET /me', buildAccount('leader'));
  server.setReply(PREVIEW_ROUTE, buildPreview());
  const platform = renderApp();
  await pressLabel('Library');
  await pressLabel('Add to library');
  await pressText('Import or export');
  await screen.findByText('Import a spreadsheet');
  return platform;
}

async function chooseFile(platform, content) {
  platform.filePicker.pickFile.mockResolvedValue(platform.fileSystem.addFile('a.csv', content));
  await pressLabel('Choose a file');
}

async function previewCells() {
  await fillField('Or paste cells or notes', CSV);
  await pressLabel('Preview');
}

test("a picked file's bytes are sent for the preview", async () => {
  await chooseFile(await openImport(), CSV);
  await screen.findByLabelText('Import 1 item');
  expect(server.getRequests(PREVIEW_ROUTE)).toMatchObject([{body: CSV}]);
});

test("the picker's copy is deleted once it is read", async () => {
  const platform = await openImport();
  await chooseFile(platform, CSV);
  await screen.findByLabelText('Import 1 item');
  expect(platform.fileSystem.files.size).toBe(0);
});

test('a file over the limit is refused without an upload', async () => {
  await chooseFile(await openImport(), Buffer.alloc(limits.importBytes + 1));
  await screen.findByText(/over 35 MB/);
  expect(server.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

test('a picker failure says what to do', async () => {
  const platform = await openImport();
  platform.filePicker.pickFile.mockRejectedValue(new Error('keepLocalCopy failed'));
  await pressLabel('Choose a file');
  expect(await screen.findByText(/couldn't open that file/)).toBeOnTheScreen();
});

test('going back from the preview keeps the pasted cells', async () => {
  await openImport();
  await previewCells();
  await screen.findByLabelText('Import 1 item');
  await pressLabel('Back');
  expect(await screen.findByDisplayValue(CSV)).toBeOnTheScreen();
});

test('a finished import of pasted cells closes the screen without a question', async () => {
  await openImport();
  server.setReply('POST /library/imports', {addedItemCount: 1, extendedItemCount: 0});
  await previewCells();
  await pressLabel('Import 1 item');
  expect(await screen.findByText('What do they need?')).toBeOnTheScreen();
});

test('editing the pasted cells clears their error', async () => {
  await openImport();
  server.setProblem(PREVIEW_ROUTE, 400, 'invalid_request', 'A column is missing.');
  await previewCells();
  await screen.findByText('A column is missing.');
  await fillField('Or paste cells or notes', `${CSV}!`);
  expect(screen.queryByText('A column is missing.')).not.toBeOnTheScreen();
});

test('leaving with pasted cells asks first', async () => {
  await openImport();
  await fillField('Or paste cells or notes', CSV);
  await pressLabel('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a preview without additions cannot be imported', async () => {
  await openImport();
  server.setReply(PREVIEW_ROUTE, buildPreview('existing'));
  await previewCells();
  await screen.findByText('Everything here is already in your library.');
  expect(screen.queryByLabelText(/^Import \d/)).not.toBeOnTheScreen();
});

test('a failed import can be retried from the preview', async () => {
  await openImport();
  await previewCells();
  await pressLabel('Import 1 item');
  await screen.findByText(/can't reach Pitchkey/);
  server.setReply('POST /library/imports', {addedItemCount: 1, extendedItemCount: 0});
  await pressLabel('Import 1 item');
  expect(await screen.findByText('Imported 1 item.')).toBeOnTheScreen();
});

test('the import uses the columns and the category that the leader confirmed', async () => {
  await openImport();
  const mapping = {columns: ['title', 'message'], hasHeader: false, sampleRows: [['Café', 'Hi']]};
  server.setReply(PREVIEW_ROUTE, ({query}) =>
    buildPreview('new', {...mapping, needsConfirmation: !query.columns}),
  );
  await previewCells();
  await fillField('Add them to', 'Price');

  await pressLabel('Show the preview');
  await pressLabel('Import 1 item');

  await screen.findByText(/can't reach Pitchkey/);
  expect(server.getRequests('POST /library/imports')).toMatchObject([
    {query: {columns: 'title,message', hasHeader: 'false', categoryName: 'Price'}},
  ]);
});

test('importing is disabled offline', async () => {
  const platform = await openImport();
  act(() => platform.networkStatus.setOnline(false));
  expect(screen.getByLabelText('Choose a file')).toBeDisabled();
});

test('each export fetches the current library', async () => {
  const {fileSharing} = await openImport();
  for (const content of ['first', 'second']) {
    server.setReply('GET /library/export', {fileName: 'library.csv', content});
    await pressLabel('Export library');
    await waitFor(() => expect(screen.getByLabelText('Export library')).toBeEnabled());
    expect(fileSharing.shareCsvFile).toHaveBeenLastCalledWith('library.csv', content);
  }
});

test('a failed export is reported', async () => {
  await openImport();
  await pressLabel('Export library');
  expect(await screen.findByText(/can't reach Pitchkey/)).toBeOnTheScreen();
});
