import {rm, symlink} from 'node:fs/promises';
import path from 'node:path';
import {execFileSync} from 'node:child_process';
import {expect, test} from 'vitest';
import {createDraft, signInLeader} from '../support/processUsers.ts';
import {
  createInstallation,
  createTemporaryDirectory,
  startServerProcess,
} from '../support/serverProcess.ts';
import {postUpload} from '../support/tusClient.ts';

async function startServerWithoutFfmpeg() {
  const PATH = await createTemporaryDirectory();
  await symlink(execFileSync('which', ['nice']).toString().trim(), path.join(PATH, 'nice'));
  return startServerProcess(await createInstallation({PATH}));
}

test('a server without ffmpeg says so when it starts', async () => {
  const server = await startServerWithoutFfmpeg();
  await expect.poll(server.getOutput).toContain('ffmpeg is not on PATH');
});

test('without ffmpeg, a video gives 503 and a PDF is accepted', async () => {
  const leader = await signInLeader(await startServerWithoutFfmpeg());
  const {body} = await postUpload(leader, await createDraft(leader, 'video'), 10);
  expect(body).toMatchObject({status: 503, code: 'converter_unavailable'});
  await postUpload(leader, await createDraft(leader), 10).expect(201);
});

test('an unusable TMPDIR gives 503 with that cause', async () => {
  const server = await startServerProcess(await createInstallation());
  const leader = await signInLeader(server);
  await rm(server.temporaryDirectory, {recursive: true});
  const {body} = await postUpload(leader, await createDraft(leader), 10);
  expect(body).toMatchObject({status: 503, detail: expect.stringContaining('TMPDIR')});
});
