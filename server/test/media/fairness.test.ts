// A stand-in for ffmpeg never finishes, so each video holds its slot without using the CPU.
import {readdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {beforeEach, expect, test} from 'vitest';
import {generatePdf, generateVideo} from '../support/mediaFiles.ts';
import {createDraft, downloadItemFile, signInLeader, uploadDraft} from '../support/processUsers.ts';
import {
  createInstallation,
  createTemporaryDirectory,
  startServerProcess,
} from '../support/serverProcess.ts';
import {startStalledPatch, startUpload} from '../support/tusClient.ts';

const video = await generateVideo();
const pdf = generatePdf();

let server, leader, processDirectory;
beforeEach(async () => {
  const commandDirectory = await createTemporaryDirectory();
  processDirectory = await createTemporaryDirectory();
  await writeFile(
    path.join(commandDirectory, 'ffmpeg'),
    `#!/bin/sh
    case "$*" in *-encoders*) echo libx264; exit;; esac
    touch "${processDirectory}/$$"; exec sleep 600`,
    {mode: 0o755},
  );
  const PATH = commandDirectory + path.delimiter + process.env.PATH;
  server = await startServerProcess(await createInstallation({PATH}));
  leader = await signInLeader(server);
});

function isRunning(processId) {
  try {
    return process.kill(Number(processId), 0);
  } catch {
    return false;
  }
}

async function countRunningConversions() {
  return (await readdir(processDirectory)).filter(isRunning).length;
}

async function uploadVideos(user, videoCount) {
  for (let index = 0; index < videoCount; index++) {
    await uploadDraft(user, video, 'video');
  }
}

test('deleting an item stops its conversion', async () => {
  const {itemId} = await uploadDraft(leader, video, 'video');
  await expect.poll(countRunningConversions).toBe(1);
  await leader.client.delete(`/items/${itemId}`).expect(204);
  await expect.poll(countRunningConversions).toBe(0);
});

test("one team's videos hold one slot, and leave the others to other teams", async () => {
  const otherLeader = await signInLeader(server);
  await uploadVideos(leader, 4);
  await uploadVideos(otherLeader, 1);
  await downloadItemFile(leader, await uploadDraft(leader, pdf));
  await expect.poll(countRunningConversions).toBe(2);
});

test('a PDF is published while videos hold every slot', async () => {
  const leaders = [leader, await signInLeader(server), await signInLeader(server)];
  await Promise.all(leaders.map(user => uploadVideos(user, 1)));
  await expect.poll(countRunningConversions).toBe(3);
  expect((await downloadItemFile(leader, await uploadDraft(leader, pdf))).equals(pdf)).toBe(true);
});

test("a team's stalled chunks do not delay another team's upload", async () => {
  const otherLeader = await signInLeader(server);
  for (let index = 0; index < 15; index++) {
    const location = await startUpload(leader, await createDraft(leader), pdf.length);
    startStalledPatch(leader, server.url + location, pdf, 10);
  }
  const draft = await uploadDraft(otherLeader, pdf);
  expect((await downloadItemFile(otherLeader, draft)).equals(pdf)).toBe(true);
});
