import {randomBytes, randomUUID} from 'node:crypto';
import path from 'node:path';
import {S3} from '@aws-sdk/client-s3';
import supertest from 'supertest';
import {afterAll, beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {createSubscribedAccount} from '../../dev/accounts.ts';
import {startTemporaryServer} from '../../dev/temporaryServer.ts';
import {generatePdf, generateVideo, PDF_FILE_NAMES} from '../support/mediaFiles.ts';
import {
  getUploadOffset,
  patchUpload,
  postUpload,
  sendFile,
  startStalledPatch,
  startUpload,
} from '../support/tusClient.ts';
import {startSeaweedFs} from './seaweedfs.ts';

const MEGABYTE = 1024 * 1024;

/** Larger than two multipart parts. */
const largePdf = generatePdf({trailerEntries: `%${randomBytes(9 * MEGABYTE).toString('hex')}\n`});

const store = await startSeaweedFs();
const server = await startTemporaryServer(store.environment);
afterAll(async () => {
  await server.close();
  await store.close();
});

async function createLeader({url, dependencies}) {
  const person = {email: `${randomUUID()}@example.com`, displayName: 'Jordan Okafor'};
  const {token} = await createSubscribedAccount(dependencies, person);
  const client = supertest.agent(url).auth(token, {type: 'bearer'});
  const {body: team} = await client.post('/teams').send({name: 'Team Summit'});
  return {token, client, team};
}

/** Returns the upload metadata for a new draft. */
async function createDraft({client}, type = 'pdf') {
  const {body: category} = await client.post('/categories').send({name: 'Skeptical'});
  const {body: item} = await client
    .post('/items')
    .send({categoryId: category.id, type, title: 'Story'});
  return {uploadType: 'item', itemId: item.id};
}

let leader;
beforeEach(async () => {
  leader = await createLeader(server);
});

async function downloadPublishedFile(headers = {}) {
  const mediaPath = await vi.waitUntil(
    async () => (await leader.client.get('/library')).body.items[0].mediaPath,
    {timeout: 50_000, interval: 200},
  );
  const {body} = await leader.client.post('/media-urls').send({path: mediaPath});
  return Buffer.from(await (await fetch(body.url, {headers})).arrayBuffer());
}

async function listFileNames() {
  return (await store.listKeys(`${leader.team.id}/`)).map(key => path.basename(key)).sort();
}

test('an upload in chunks below the part size arrives identical', async () => {
  const location = await startUpload(leader, await createDraft(leader), largePdf.length);
  for (let offset = 0; offset < largePdf.length; offset += 3 * MEGABYTE) {
    await patchUpload(
      leader,
      location,
      largePdf.subarray(offset, offset + 3 * MEGABYTE),
      offset,
    ).expect(204);
  }
  expect((await downloadPublishedFile()).equals(largePdf)).toBe(true);
});

test('a stalled upload resumes to an identical file', async () => {
  const location = await startUpload(leader, await createDraft(leader), largePdf.length);
  const request = startStalledPatch(leader, server.url + location, largePdf, 15 * MEGABYTE);
  await expect.poll(() => request.writableLength).toBe(0);
  const offset = await getUploadOffset(leader, location);
  expect(offset).toBeGreaterThan(0);
  await patchUpload(leader, location, largePdf.subarray(offset), offset).expect(204);
  expect((await downloadPublishedFile()).equals(largePdf)).toBe(true);
});

test('a finished upload reports its full offset', async () => {
  const pdf = generatePdf();
  const {location} = await sendFile(leader, await createDraft(leader), pdf);
  expect(await getUploadOffset(leader, location)).toBe(pdf.length);
});

test('a resume completes an upload whose parts were stored but not joined', async () => {
  const pdf = generatePdf();
  vi.spyOn(S3.prototype, 'completeMultipartUpload').mockRejectedValueOnce(new Error('Timeout'));
  vi.spyOn(server.dependencies.logger, 'error').mockReturnValue();
  const {location, response} = await sendFile(leader, await createDraft(leader), pdf);
  expect(response.status).toBe(503);
  await getUploadOffset(leader, location);
  expect((await downloadPublishedFile()).equals(pdf)).toBe(true);
});

test('a video is transcoded and served by range', async () => {
  await sendFile(leader, await createDraft(leader, 'video'), await generateVideo());
  expect(String(await downloadPublishedFile({Range: 'bytes=4-7'}))).toBe('ftyp');
});

test('only the outputs remain after publishing', async () => {
  await sendFile(leader, await createDraft(leader), generatePdf());
  await expect.poll(listFileNames).toEqual(PDF_FILE_NAMES);
});

test('cancelling removes the multipart upload', async () => {
  const location = await startUpload(leader, await createDraft(leader), largePdf.length);
  await patchUpload(leader, location, largePdf.subarray(0, 9 * MEGABYTE)).expect(204);
  expect(await listFileNames()).toContain('data');
  await leader.client.delete(location).expect(204);
  await expect.poll(listFileNames).toEqual([]);
});

test('a store that refuses writes gives 503 with the cause', async () => {
  const readOnlyServer = await startTemporaryServer(store.readOnlyEnvironment);
  onTestFinished(() => readOnlyServer.close());
  const logError = vi.spyOn(readOnlyServer.dependencies.logger, 'error').mockReturnValue();
  const user = await createLeader(readOnlyServer);
  expect((await postUpload(user, await createDraft(user), 10)).body).toMatchObject({
    status: 503,
    code: 'storage_unavailable',
  });
  expect(logError).toHaveBeenCalled();
});
