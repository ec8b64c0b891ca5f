import {rename, rm, symlink} from 'node:fs/promises';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {startSmtpInbox} from '../../dev/smtpInbox.ts';
import {getSourceKey} from '../../src/modules/media/keys.ts';
import {generatePdf} from '../support/mediaFiles.ts';
import {createDraft, downloadItemFile, signInLeader} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';
import {getUploadId, getUploadOffset, patchUpload, startUpload} from '../support/tusClient.ts';

async function startServerWithoutSmtp() {
  const server = await startServerProcess(await createInstallation());
  await server.inbox.close();
  return server;
}

test('asking for a code gives 503 while SMTP is down', async () => {
  const server = await startServerWithoutSmtp();
  const {body} = await server.client.post('/auth/code').send({email: 'maya@example.com'});
  expect(body).toMatchObject({status: 503, code: 'email_not_sent'});
});

test("codes that were not sent leave the email's limit unused", async () => {
  const server = await startServerWithoutSmtp();
  const email = 'maya@example.com';
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await server.client.post('/auth/code').send({email}).expect(503);
  }

  const inbox = await startSmtpInbox(undefined, Number(new URL(server.inbox.url).port));
  onTestFinished(() => inbox.close());
  expect((await server.client.post('/auth/code').send({email})).status).toBe(204);
});

test('a chunk that the store refuses gives 503, and the upload resumes to an identical file', async () => {
  const server = await startServerProcess(await createInstallation());
  const leader = await signInLeader(server);
  const pdf = generatePdf();
  const draft = await createDraft(leader);
  const location = await startUpload(leader, draft, pdf.length);
  const sourceKey = getSourceKey({teamId: leader.team.id, id: getUploadId(location)});
  const sourcePath = path.join(server.environment.MEDIA_DIRECTORY, sourceKey);
  await patchUpload(leader, location, pdf.subarray(0, 100)).expect(204);

  // Permissions do not stop root, but nobody can open a symbolic link to itself.
  await rename(sourcePath, `${sourcePath}.saved`);
  await symlink(sourcePath, sourcePath);
  const {body} = await patchUpload(leader, location, pdf.subarray(100), 100);
  expect(body).toMatchObject({status: 503, code: 'storage_unavailable'});

  await rm(sourcePath);
  await rename(`${sourcePath}.saved`, sourcePath);
  expect(await getUploadOffset(leader, location)).toBe(100);
  await patchUpload(leader, location, pdf.subarray(100), 100).expect(204);
  expect((await downloadItemFile(leader, draft)).equals(pdf)).toBe(true);
});
