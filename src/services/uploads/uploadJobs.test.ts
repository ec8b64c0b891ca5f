import {waitFor} from '@testing-library/react-native';
import {randomBytes} from 'node:crypto';
import {FakeUploadServer} from '../../../test/support/FakeUploadServer';
import {buildAccount, buildLibrary} from '../../../test/support/fixtures';
import {startStore} from '../../../test/support/startStore';
import {signOut} from '../session/session';
import {CHUNK_BYTES} from './uploadFile';
import {cancelItemUpload} from './uploadJobs';
import {selectUploadJobs, uploadChanged, uploadQueued} from './uploads.slice';

const content = randomBytes(2 * CHUNK_BYTES + 1000);
let server;

beforeEach(async () => {
  server = new FakeUploadServer();
  await server.start();
  server.setReply('GET /me', buildAccount('leader'));
  server.setReply('GET /library', buildLibrary());
});

afterEach(() => server.close());

async function startUpload() {
  const app = await startStore(server);
  const file = app.platform.fileSystem.addFile('Łódź #1.mp4', content);
  app.dispatch(uploadQueued({itemId: 'item-1', uploadType: 'item', file}));
  return {...app, file};
}

/** Resolves once the first chunk is stored and the second is pending. */
async function startStalledUpload() {
  server.interceptRequest = () => (server.content.length > 0 ? new Promise(() => {}) : undefined);
  const app = await startUpload();
  await waitFor(() => expect(server.uploadMethods).toEqual(['POST', 'PATCH', 'PATCH']));
  server.interceptRequest = () => undefined;
  return app;
}

function waitForJobs(app, expectedJobs) {
  return waitFor(() => expect(selectUploadJobs(app.getState())).toMatchObject(expectedJobs));
}

test('a file is read one chunk at a time', async () => {
  const app = await startUpload();

  await waitForJobs(app, []);

  expect(app.platform.fileSystem.readChunk.mock.calls.map(([, ...range]) => range)).toEqual([
    [0, CHUNK_BYTES],
    [CHUNK_BYTES, 2 * CHUNK_BYTES],
    [2 * CHUNK_BYTES, content.length],
  ]);
});

test("a finished upload's copy is deleted", async () => {
  const app = await startUpload();
  await waitFor(() => expect(app.platform.fileSystem.files.size).toBe(0));
  expect(server.content.equals(content)).toBe(true);
});

test('an upload resumes after a restart', async () => {
  const firstRun = await startStalledUpload();
  await firstRun.stopStore();

  await waitForJobs(await startStore(server, firstRun.platform), []);

  expect(server.uploadMethods.slice(3)).toEqual(['HEAD', 'PATCH', 'PATCH']);
  expect(server.content.equals(content)).toBe(true);
});

test('an upload resumes when the connection returns', async () => {
  const app = await startStalledUpload();

  app.platform.networkStatus.setOnline(false);
  app.platform.networkStatus.setOnline(true);

  await waitForJobs(app, []);
  expect(server.content.equals(content)).toBe(true);
});

test('a server error while resuming does not restart from the first byte', async () => {
  const app = await startStalledUpload();
  const statuses = [503];
  server.interceptRequest = () => statuses.shift();

  app.platform.networkStatus.setOnline(false);
  app.platform.networkStatus.setOnline(true);

  await waitForJobs(app, []);
  expect(server.uploadMethods.slice(3)).toEqual(['HEAD', 'HEAD', 'PATCH', 'PATCH']);
});

test("a refusal keeps the job with the server's message", async () => {
  server.interceptRequest = () => 413;
  await waitForJobs(await startUpload(), [{failure: {message: 'That file was refused.'}}]);
});

test('a failed job runs again when it is retried', async () => {
  server.interceptRequest = () => 429;
  const app = await startUpload();
  await waitForJobs(app, [{failure: {isNetworkError: false}}]);
  server.interceptRequest = () => undefined;

  app.dispatch(uploadChanged({uri: app.file.uri, failure: null}));

  await waitForJobs(app, []);
  expect(server.content.equals(content)).toBe(true);
});

test('a file that the system deleted gives a message that says so', async () => {
  const firstRun = await startStalledUpload();
  await firstRun.stopStore();
  firstRun.platform.fileSystem.files.clear();

  const app = await startStore(server, firstRun.platform);

  await waitForJobs(app, [
    {failure: {message: expect.stringContaining('no longer on this phone')}},
  ]);
});

test("cancelling deletes the server's upload", async () => {
  const app = await startStalledUpload();
  await app.dispatch(cancelItemUpload('item-1', 'item'));
  expect(server.uploadMethods.slice(3)).toEqual(['DELETE']);
});

test("signing out deletes an unfinished upload's copy", async () => {
  const app = await startStalledUpload();
  await app.dispatch(signOut());
  await waitFor(() => expect(app.platform.fileSystem.files.size).toBe(0));
});
