import {readdir} from 'node:fs/promises';
import {sql} from 'drizzle-orm';
import {expect, vi} from 'vitest';
import {signPath} from '../../src/modules/media/signedUrls.ts';
import {createItem} from './factories.ts';
import {generateVideo} from './mediaFiles.ts';
import {anonymousClient, database, dependencies} from './testServer.ts';
import {getUploadId, sendFile} from './tusClient.ts';

export async function getLibraryItem(user, {id}) {
  return (await user.client.get('/library')).body.items.find(item => item.id === id);
}

export function waitUntilProcessed(leader, {id}) {
  return vi.waitUntil(
    async () => {
      const item = await getLibraryItem(leader, {id});
      return item.upload?.status !== 'processing' && item;
    },
    {interval: 100, timeout: 50_000},
  );
}

/** Uploads `content` as the item's file, and returns the item after processing. */
export async function uploadItemFile(leader, item, content, filename = 'file') {
  const {response} = await sendFile(
    leader,
    {uploadType: 'item', itemId: item.id, filename},
    content,
  );
  expect(response.status).toBe(204);
  return waitUntilProcessed(leader, item);
}

export async function createFileItem(leader, type, content, overrides = {}) {
  const item = await createItem(leader, {type, title: 'Customer story', ...overrides});
  return uploadItemFile(leader, item, content);
}

export async function createVideoItem(leader, durationSec = 2) {
  return createFileItem(leader, 'video', await generateVideo({durationSec}));
}

/** Returns the upload ID that a post names. */
export async function uploadVoiceNote(leader, content) {
  const {location, response} = await sendFile(leader, {uploadType: 'voice_note'}, content);
  expect(response.status).toBe(204);
  return getUploadId(location);
}

export async function getSignedPath(user, path) {
  const {body} = await user.client.post('/media-urls').send({path}).expect(200);
  const {pathname, search} = new URL(body.url);
  return pathname + search;
}

export async function downloadFile(user, path) {
  const signedPath = await getSignedPath(user, path);
  return (await anonymousClient.get(signedPath).responseType('blob').expect(200)).body;
}

/** Waits for the jobs that add the item's large rendition or remaining pages. */
export function waitForCompletion({id}) {
  const query = sql`select from graphile_worker._private_jobs where payload->>'itemId' = ${id}`;
  return vi.waitUntil(async () => (await database.execute(query)).rowCount === 0, {
    interval: 100,
    timeout: 50_000,
  });
}

/** Downloads a file of the PDF's `pages/` with the signature that a recipient's page has. */
export async function downloadPageFile({mediaPath}, fileName) {
  const directory = mediaPath.replace('document.pdf', 'pages');
  const {signedPath} = signPath(dependencies.config.SECRET_KEY, directory);
  const url = signedPath.replace('?', `/${fileName}?`);
  return (await anonymousClient.get(url).responseType('blob').expect(200)).body;
}

/** The names of the files of the leader's team, sorted. */
export async function listStoredFiles({team}) {
  const entries = await readdir(dependencies.config.MEDIA_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile() && entry.parentPath.includes(team.id))
    .map(entry => entry.name)
    .sort();
}
