// Starts on the rows and media of release1/, which commit 377b828 stored.
import {cp, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {beforeEach, expect, test} from 'vitest';
import {applyMigrations} from '../support/migrations.ts';
import {openLink, waitForJobs, withClient} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';
import replies from './release1/replies.json' with {type: 'json'};

const RELEASE_DIRECTORY = path.join(import.meta.dirname, 'release1');
const findBody = replyPath => replies.find(reply => reply.path === replyPath).body;
const findShare = type => findBody('/shares').shares.find(share => share.item?.type === type);

let installation;
beforeEach(async () => {
  installation = await createInstallation();
  await withClient(installation, async client => {
    await applyMigrations(client, 2);
    await client.query(await readFile(path.join(RELEASE_DIRECTORY, 'data.sql'), 'utf8'));
  });
  await cp(path.join(RELEASE_DIRECTORY, 'media'), installation.environment.MEDIA_DIRECTORY, {
    recursive: true,
  });
});

/** Returns the file that the share's page names with `pattern`, once the page does. */
async function downloadFromPage(server, type, pattern) {
  const findUrl = async () => (await openLink(server, findShare(type))).text.match(pattern)?.[0];
  await expect.poll(findUrl, {interval: 500, timeout: 50_000}).toBeDefined();
  return server.client.get((await findUrl()).replaceAll('&amp;', '&')).expect(200);
}

test('a stored PDF gets its pages', async () => {
  const server = await startServerProcess(installation);
  const {type} = await downloadFromPage(server, 'pdf', /\/files\/[^"]+2-small\.webp[^"]+/);
  expect(type).toBe('image/webp');
});

test('a stored video gets its small rendition, also after a restart', async () => {
  await (await startServerProcess(installation)).stop('SIGTERM');
  const server = await startServerProcess(installation);
  const {type} = await downloadFromPage(server, 'video', /\/files\/[^"]+video-small\.mp4[^"]+/);
  expect(type).toBe('video/mp4');
});

test('a stored PDF that cannot be drawn keeps its poster and "Open PDF"', async () => {
  const {mediaPath} = findBody('/library').items.find(item => item.type === 'pdf');
  await writeFile(mediaPath.replace('/files', installation.environment.MEDIA_DIRECTORY), '%PDF-');
  const server = await startServerProcess(installation);
  await waitForJobs(server);
  expect((await openLink(server, findShare('pdf'))).text).toMatch(/Open PDF.*image\.jpg/s);
});
