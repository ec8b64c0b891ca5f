import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {generatePdf} from '../support/mediaFiles.ts';
import {
  createShare,
  downloadItemFile,
  openLink,
  queryRows,
  signInLeader,
  switchServer,
  uploadDraft,
  waitForJobs,
} from '../support/processUsers.ts';
import {
  createInstallation,
  createTemporaryDirectory,
  startServerProcess,
} from '../support/serverProcess.ts';
import {runPostgresProgram} from './postgresql.ts';

// These are the steps in docs/operations.md.

function copyFiles(sourceDirectory, targetDirectory) {
  return promisify(execFile)('cp', ['-au', `${sourceDirectory}/.`, targetDirectory]);
}

async function createBackup({environment}) {
  const directory = await createTemporaryDirectory();
  const backup = {dumpPath: path.join(directory, 'dump'), mediaPath: path.join(directory, 'media')};
  await copyFiles(environment.MEDIA_DIRECTORY, backup.mediaPath);
  await runPostgresProgram('pg_dump', [
    '--format=custom',
    `--file=${backup.dumpPath}`,
    environment.DATABASE_URL,
  ]);
  await copyFiles(environment.MEDIA_DIRECTORY, backup.mediaPath);
  return backup;
}

async function restoreBackup(backup, installation) {
  const {DATABASE_URL, MEDIA_DIRECTORY} = installation.environment;
  await runPostgresProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${DATABASE_URL}`,
    backup.dumpPath,
  ]);
  await queryRows(
    installation,
    'update teams set library_revision = library_revision + 1000000; analyze',
  );
  await copyFiles(backup.mediaPath, MEDIA_DIRECTORY);
}

test('a backup of a running server restores its sessions, links, counts and files', async () => {
  const server = await startServerProcess(await createInstallation());
  const leader = await signInLeader(server);
  const pdf = generatePdf();
  const draft = await uploadDraft(leader, pdf);
  await downloadItemFile(leader, draft);
  const share = await createShare(leader, {recipientName: 'Dana'});
  await openLink(server, share).expect(200);
  // `cp` fails if the upload's source is deleted under it.
  await waitForJobs(server);
  const backup = await createBackup(server);
  await server.stop('SIGTERM');

  const installation = await createInstallation();
  await restoreBackup(backup, installation);
  const restoredServer = await startServerProcess(installation);
  const restoredLeader = switchServer(leader, restoredServer);

  expect((await openLink(restoredServer, share)).text).toContain('Hi Dana, look');
  expect((await restoredLeader.client.get(`/shares/${share.id}`)).body.openCount).toBe(2);
  expect(await downloadItemFile(restoredLeader, draft)).toEqual(pdf);
  // A new upload shows that the job queue was restored too.
  expect(await downloadItemFile(restoredLeader, await uploadDraft(restoredLeader, pdf))).toEqual(
    pdf,
  );
});
