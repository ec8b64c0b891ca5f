import {rename, rm, symlink} from 'node:fs/promises';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {startSmtpInbox} from '../../dev/smtpInbox.ts';
import {getSourceKey} from '../../src/modules/media/keys.ts';
import {generatePdf} from '../support/mediaFiles.ts';
import {createDraft, downloadItemFile, signIn, signInLeader} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';
import {getUploadId, getUploadOffset, patchUpload, startUpload} from '../support/tusClient.ts';

test('sign-in gives 503 while SMTP is down, and works afterwards with its limit unused', async () => {
  const server = await startServerProcess(await createInstallation());
  const email = 'maya@example.com';
  await server.inbox.close();
  for (let attemptCount = 0; attemptCount < 6; attemptCount++) {
    const {body} = await server.client.post('/auth/code').send({email});
    expect(body).toMatchObject({status: 503, code: 'email_not_sent'});
  }

  const inbox = await startSmtpInbox(undefined, Number(new URL(server.inbox.url).port));
  onTestFinished(() => inbox.close());
  await (await signIn({...server, inbox}, email)).client.get('/me').expect(200);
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
