import {beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {createDatabase} from '../../src/db/client.ts';
import {connectClient} from '../../src/db/connect.ts';
import {runDeleteAccountCommand} from '../../src/modules/operator/deleteAccountCommand.ts';
import {queryRows, signIn, withClient} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';

const DELETION_JOB_SQL = `select attempts, locked_at as "lockedAt"
  from graphile_worker.jobs where task_identifier = 'deleteAccount'`;

let installation, server, lockHolder;

async function findDeletionJob() {
  return (await queryRows(installation, DELETION_JOB_SQL))[0];
}

/** Runs the scheduled job as if two minutes had passed. */
async function runUnlockJob() {
  await queryRows(
    installation,
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '2 minutes'",
  );
  const [{id}] = await queryRows(
    installation,
    "select id from graphile_worker.add_job('unlockInterruptedJobs')",
  );
  await expect
    .poll(() => queryRows(installation, 'select from graphile_worker.jobs where id = $1', [id]))
    .toEqual([]);
}

// The deletion of an account is running, and waits for the lock on the user's row.
beforeEach(async () => {
  installation = await createInstallation();
  server = await startServerProcess(installation);
  const {email} = await signIn(server);
  lockHolder = await connectClient(installation.environment.DATABASE_URL);
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('begin');
  await lockHolder.query('select from users for update');
  await withClient(installation, client =>
    runDeleteAccountCommand(createDatabase(client), [email]),
  );
  await vi.waitUntil(async () => (await findDeletionJob()).lockedAt, 20_000);
});

test('a job that a kill interrupted runs again within minutes', async () => {
  await server.stop('SIGKILL');
  await lockHolder.query('commit');
  await startServerProcess(installation);
  await runUnlockJob();
  await expect
    .poll(() => queryRows(installation, 'select email from users'))
    .toEqual([{email: null}]);
});

test('a long job of a running server stays locked', async () => {
  await runUnlockJob();
  expect(await findDeletionJob()).toMatchObject({attempts: 1, lockedAt: expect.any(Date)});
});
