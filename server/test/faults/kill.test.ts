import {randomBytes} from 'node:crypto';
import {stat} from 'node:fs/promises';
import path from 'node:path';
import {beforeEach, expect, test} from 'vitest';
import {getSourceKey} from '../../src/modules/media/keys.ts';
import {generatePdf} from '../support/mediaFiles.ts';
import {
  createDraft,
  createShare,
  downloadItemFile,
  signInLeader,
  switchServer,
} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';
import {
  expectOpensCountedOnce,
  expectSharesStoredOnce,
  openLinkDuringFault,
  shareDuringFault,
} from '../support/traffic.ts';
import {
  getUploadId,
  getUploadOffset,
  patchUpload,
  startStalledPatch,
  startUpload,
} from '../support/tusClient.ts';

let installation, server, leader;
beforeEach(async () => {
  installation = await createInstallation();
  server = await startServerProcess(installation);
  leader = await signInLeader(server);
});

const killServer = () => server.stop('SIGKILL');

async function restartServer() {
  server = await startServerProcess(installation);
  leader = switchServer(leader, server);
}

test('a kill during opens loses and doubles none', async () => {
  const results = await openLinkDuringFault(server, await createShare(leader), killServer);
  await expectOpensCountedOnce(installation, results);
});

test('a kill during shares loses and doubles none', async () => {
  const results = await shareDuringFault(leader, killServer);
  await restartServer();
  await expectSharesStoredOnce(installation, leader, results);
});

test('an upload resumes after a kill, to an identical file', async () => {
  const pdf = generatePdf({trailerEntries: `%${randomBytes(200_000).toString('hex')}\n`});
  const sentBytes = 150_000;
  const draft = await createDraft(leader);
  const location = await startUpload(leader, draft, pdf.length);
  const sourceKey = getSourceKey({teamId: leader.team.id, id: getUploadId(location)});
  const sourcePath = path.join(installation.environment.MEDIA_DIRECTORY, sourceKey);
  startStalledPatch(leader, server.url + location, pdf, sentBytes);
  await expect.poll(async () => (await stat(sourcePath)).size).toBe(sentBytes);

  await killServer();
  await restartServer();

  expect(await getUploadOffset(leader, location)).toBe(sentBytes);
  await patchUpload(leader, location, pdf.subarray(sentBytes), sentBytes).expect(204);
  expect((await downloadItemFile(leader, draft)).equals(pdf)).toBe(true);
});
