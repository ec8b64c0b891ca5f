import {randomBytes} from 'node:crypto';
import {afterAll, beforeEach, expect, test} from 'vitest';
import migrationJournal from '../../migrations/meta/_journal.json' with {type: 'json'};
import {generatePdf} from '../support/mediaFiles.ts';
import {
  createDraft,
  createShare,
  downloadItemFile,
  openLink,
  queryRows,
  signInLeader,
  switchServer,
} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';
import {connectSocketTo} from '../support/socketClient.ts';
import {
  getUploadOffset,
  patchUpload,
  startStalledPatch,
  startUpload,
} from '../support/tusClient.ts';
import {startSeaweedFs} from './seaweedfs.ts';

const MEGABYTE = 1024 * 1024;

const store = await startSeaweedFs();
afterAll(() => store.close());

let first, second, leader;
beforeEach(async () => {
  const installation = await createInstallation(store.environment);
  [first, second] = await Promise.all([
    startServerProcess(installation),
    startServerProcess(installation),
  ]);
  leader = await signInLeader(first);
});

test('simultaneous starts apply each migration once', async () => {
  const rows = await queryRows(first, 'select from drizzle.__drizzle_migrations');
  expect(rows).toHaveLength(migrationJournal.entries.length);
});

test.each([
  ['stalls', () => undefined],
  ['is killed', () => first.stop('SIGKILL')],
])(
  'an upload resumes on the other process, to identical bytes, when one %s',
  async (_name, injectFault) => {
    const pdf = generatePdf({trailerEntries: `%${randomBytes(9 * MEGABYTE).toString('hex')}\n`});
    const draft = await createDraft(leader);
    const location = await startUpload(leader, draft, pdf.length);
    const request = startStalledPatch(leader, first.url + location, pdf, 15 * MEGABYTE);
    await expect.poll(() => request.writableLength).toBe(0);
    await injectFault();

    const resumer = switchServer(leader, second);
    const offset = await getUploadOffset(resumer, location);
    await patchUpload(resumer, location, pdf.subarray(offset), offset).expect(204);
    expect((await downloadItemFile(resumer, draft)).equals(pdf)).toBe(true);
  },
);

test('an open on one process reaches a socket on the other', async () => {
  const share = await createShare(leader);
  const {getEvents} = await connectSocketTo(second, leader);
  await openLink(first, share).expect(200);
  await expect.poll(() => getEvents('share:opened')).toMatchObject([{id: share.id, openCount: 1}]);
});

test('an event above the size limit of NOTIFY reaches the other process', async () => {
  const {getEvents} = await connectSocketTo(second, leader);
  const guide = {type: 'guide', title: 'Guide', guideBody: 'a'.repeat(20_000)};
  await leader.client
    .post('/items')
    .send({...guide, categoryId: leader.item.categoryId})
    .expect(201);
  await expect.poll(() => getEvents('item:updated').at(-1)).toMatchObject({items: [guide]});
});

test('an event published just before SIGTERM reaches the other process', async () => {
  const share = await createShare(leader);
  const {getEvents} = await connectSocketTo(second, leader);
  await openLink(first, share).expect(200);
  await first.stop('SIGTERM');
  await expect.poll(() => getEvents('share:opened')).toHaveLength(1);
});

test('a sign-out on one process ends the session on the other', async () => {
  const {client} = switchServer(leader, second);
  await client.get('/library').expect(200);
  const {socket} = await connectSocketTo(second, leader);
  await leader.client.delete('/auth/session').expect(204);
  await client.get('/library').expect(401);
  await expect.poll(() => socket.connected).toBe(false);
});

test('an edit on one process is in the next page and library from the other', async () => {
  const {client} = switchServer(leader, second);
  const share = await createShare(leader);
  await Promise.all([openLink(second, share).expect(200), client.get('/library').expect(200)]);
  const edit = {...leader.item, recipientTitle: 'Edited title'};
  await leader.client.put(`/items/${edit.id}`).send(edit).expect(200);
  expect((await openLink(second, share)).text).toContain('Edited title');
  expect((await client.get('/library')).text).toContain('Edited title');
});

test('the processes share one rate limit', async () => {
  const statuses = [];
  for (const {client} of [first, second, first, second, first, second]) {
    statuses.push((await client.post('/auth/code').send({email: 'maya@example.com'})).status);
  }
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});
