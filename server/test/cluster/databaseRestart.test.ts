import {randomBytes} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {connectClient} from '../../src/db/connect.ts';
import {generatePdf} from '../support/mediaFiles.ts';
import {
  createDraft,
  createShare,
  downloadItemFile,
  openLink,
  postShare,
  queryRows,
  signInLeader,
} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';
import {connectSocketTo} from '../support/socketClient.ts';
import {
  expectOpensCountedOnce,
  expectSharesStoredOnce,
  openLinkDuringFault,
  shareDuringFault,
} from '../support/traffic.ts';
import {
  getUploadOffset,
  patchUpload,
  postUpload,
  startStalledPatch,
  startUpload,
} from '../support/tusClient.ts';
import {startPrivatePostgres} from './postgresql.ts';

let postgres, installation, server, leader;
beforeEach(async () => {
  postgres = await startPrivatePostgres();
  installation = await createInstallation({DATABASE_URL: postgres.url});
  server = await startServerProcess(installation);
  leader = await signInLeader(server);
});

async function restartPostgres(mode = 'fast') {
  await postgres.stop(mode);
  await postgres.start();
  await expect.poll(async () => (await server.client.get('/health')).status).toBe(200);
}

function listFailureStatuses(results) {
  return [...new Set(results.filter(result => !result.isAcknowledged).map(({status}) => status))];
}

describe.each(['fast', 'immediate'])('a restart in %s mode', mode => {
  test('loses and doubles no open', async () => {
    const share = await createShare(leader);
    const results = await openLinkDuringFault(server, share, () => restartPostgres(mode));
    expect(listFailureStatuses(results)).toEqual([503]);
    await expectOpensCountedOnce(installation, results);
  });

  test('loses and doubles no share', async () => {
    const results = await shareDuringFault(leader, () => restartPostgres(mode));
    expect(listFailureStatuses(results)).toEqual([503]);
    await expectSharesStoredOnce(installation, leader, results);
  });
});

describe('during an outage', () => {
  test('the API gives 503 with Retry-After', async () => {
    await postgres.stop();
    const responses = await Promise.all([
      server.client.get('/health'),
      server.client.post('/auth/code').send({email: leader.email}),
      server.client.post('/s/AAAAAAAA/progress').send({watchedSec: 1}),
      leader.client.get('/library'),
      postShare(leader),
      postUpload(leader, {uploadType: 'voice_note'}, 10),
    ]);
    for (const {body, headers} of responses) {
      expect(body).toMatchObject({status: 503, code: 'service_unavailable'});
      expect(headers['retry-after']).toBe('5');
    }
  });

  test('a link and an invite give a 503 page', async () => {
    const share = await createShare(leader);
    await postgres.stop();
    const invitePath = new URL(leader.team.inviteUrl).pathname;
    for (const request of [openLink(server, share), server.client.get(invitePath)]) {
      expect((await request.expect(503).expect('Content-Type', /html/)).text).toContain('Reload');
    }
  });

  test('SIGTERM ends the process', async () => {
    await postgres.stop();
    expect(await server.stop('SIGTERM')).toBe(0);
  });
});

test('an upload that a restart interrupted resumes and is published', async () => {
  const pdf = generatePdf({trailerEntries: `%${randomBytes(100_000).toString('hex')}\n`});
  const draft = await createDraft(leader);
  const location = await startUpload(leader, draft, pdf.length);
  startStalledPatch(leader, server.url + location, pdf, 50_000);
  const lockQuery = "select from pg_locks where locktype = 'advisory'";
  await expect.poll(() => queryRows(server, lockQuery)).toHaveLength(1);

  await restartPostgres();

  const offset = await getUploadOffset(leader, location);
  await patchUpload(leader, location, pdf.subarray(offset), offset).expect(204);
  expect((await downloadItemFile(leader, draft)).equals(pdf)).toBe(true);
});

test('jobs run again after one could not record its result', async () => {
  const blocker = await connectClient(postgres.url);
  blocker.on('error', () => undefined);
  await blocker.query('begin; lock table sign_in_codes');
  await queryRows(server, "select graphile_worker.add_job('deleteExpiredRows')");
  const blockedQuery = "select from pg_stat_activity where wait_event_type = 'Lock'";
  await expect.poll(() => queryRows(server, blockedQuery)).not.toEqual([]);

  await restartPostgres('immediate');

  const [{id}] = await queryRows(
    server,
    "select id from graphile_worker.add_job('deleteExpiredRows')",
  );
  await expect
    .poll(() => queryRows(server, 'select from graphile_worker.jobs where id = $1', [id]))
    .toEqual([]);
});

describe('sockets', () => {
  test('are disconnected after a restart, so that apps refetch what they missed', async () => {
    const {socket} = await connectSocketTo(server, leader);
    const disconnection = new Promise(resolve => socket.on('disconnect', resolve));
    await restartPostgres();
    expect(await disconnection).toBe('io server disconnect');
  });

  test('receive events from another process after a restart', async () => {
    const otherServer = await startServerProcess(installation);
    const share = await createShare(leader);
    const {socket} = await connectSocketTo(otherServer, leader);
    // Access checks run in order, so the socket's own has now finished. If the restart interrupted
    // that one, the socket would be disconnected before the process is listening again.
    await otherServer.client.get('/me').auth(leader.token, {type: 'bearer'}).expect(200);
    await restartPostgres();
    await expect.poll(() => socket.connected).toBe(false);

    const {getEvents} = await connectSocketTo(otherServer, leader);
    await openLink(server, share).expect(200);
    await expect.poll(() => getEvents('share:opened')).toMatchObject([{id: share.id}]);
  });
});
