import {readdir} from 'node:fs/promises';
import {eq, sql} from 'drizzle-orm';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {uploads} from '../../src/db/schema/uploads.ts';
import {deleteExpiredUploads, restartStalledProcessing} from '../../src/modules/ingestion/jobs.ts';
import {getSourceKey} from '../../src/modules/media/keys.ts';
import {createItem, createLeader} from '../support/factories.ts';
import {createImage, generateAudio, generatePdf} from '../support/mediaFiles.ts';
import {database, dependencies} from '../support/testServer.ts';
import {getUploadId, patchUpload, sendFile, startUpload} from '../support/tusClient.ts';
import {
  downloadFile,
  getLibraryItem,
  uploadItemFile,
  uploadVoiceNote,
  waitUntilProcessed,
} from '../support/uploads.ts';

const pdf = generatePdf();
const {mediaStore} = dependencies;

let leader;
let item;
let metadata;
beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader, {type: 'pdf'});
  metadata = {uploadType: 'item', itemId: item.id};
});
afterEach(() => vi.restoreAllMocks());

async function listStoredFiles() {
  const entries = await readdir(dependencies.config.MEDIA_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile() && entry.parentPath.includes(leader.team.id))
    .map(entry => entry.name)
    .sort();
}

async function runDelayedJobs() {
  await database.execute(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs where run_at > now()`);
}

async function expireUploads() {
  await database
    .update(uploads)
    .set({createdAt: sql`now() - interval '49 hours'`})
    .where(eq(uploads.teamId, leader.team.id));
  await deleteExpiredUploads(dependencies);
}

async function sendThumbnail() {
  await sendFile(
    leader,
    {...metadata, uploadType: 'thumbnail'},
    await createImage().png().toBuffer(),
  );
}

describe('replacement', () => {
  test('the old file stays when its replacement fails', async () => {
    const {mediaPath} = await uploadItemFile(leader, item, pdf);
    expect(await uploadItemFile(leader, item, Buffer.from('text'))).toMatchObject({
      status: 'published',
      mediaPath,
      upload: {status: 'failed'},
    });
  });

  test('a recipient can finish the old file', async () => {
    const {mediaPath} = await uploadItemFile(leader, item, pdf);
    await uploadItemFile(leader, item, generatePdf({lineCount: 2}));
    await expect.poll(listStoredFiles).toHaveLength(4);
    expect((await downloadFile(leader, mediaPath)).equals(pdf)).toBe(true);
  });

  test('the old file is deleted once its URLs have expired', async () => {
    await uploadItemFile(leader, item, pdf);
    await uploadItemFile(leader, item, pdf);
    await runDelayedJobs();
    await expect.poll(listStoredFiles).toEqual(['document.pdf', 'image.jpg']);
  });

  test('a replaced upload accepts no more bytes', async () => {
    const location = await startUpload(leader, metadata, pdf.length);
    await startUpload(leader, metadata, 10);
    expect((await patchUpload(leader, location, pdf)).status).toBe(404);
  });

  test('an upload that is replaced during processing leaves no file', async () => {
    const {writeFile} = mediaStore;
    const spy = vi.spyOn(mediaStore, 'writeFile').mockImplementationOnce(async (...parameters) => {
      await startUpload(leader, metadata, 10);
      await writeFile(...parameters);
    });
    await sendFile(leader, metadata, pdf);
    await expect.poll(() => spy.mock.settledResults.at(1)?.type).toMatch(/fulfilled|rejected/);
    await expect.poll(listStoredFiles).toEqual(['data', 'data.json']);
    expect(await getLibraryItem(leader, item)).toMatchObject({
      status: 'draft',
      upload: {status: 'uploading'},
    });
  });
});

describe('cleanup', () => {
  test('cancelling clears the pending upload and its bytes', async () => {
    await leader.client.delete(await startUpload(leader, metadata, 10)).expect(204);
    expect((await getLibraryItem(leader, item)).upload).toBeNull();
    await expect.poll(listStoredFiles).toEqual([]);
  });

  test('cancelling a published upload keeps its file', async () => {
    const {location} = await sendFile(leader, metadata, pdf);
    await waitUntilProcessed(leader, item);
    await leader.client.delete(location).expect(204);
    await expect.poll(listStoredFiles).toEqual(['document.pdf', 'image.jpg']);
  });

  test('deleting an item deletes its file, thumbnail and pending upload', async () => {
    await uploadItemFile(leader, item, pdf);
    await sendThumbnail();
    await startUpload(leader, metadata, 10);
    await leader.client.delete(`/items/${item.id}`).expect(204);
    await expect.poll(listStoredFiles).toEqual([]);
  });

  test("deleting a team deletes the team's files", async () => {
    await uploadItemFile(leader, item, pdf);
    await leader.client.delete('/team').expect(204);
    await expect.poll(listStoredFiles).toEqual([]);
  });

  test('removing a thumbnail restores the poster', async () => {
    const {thumbnailPath} = await uploadItemFile(leader, item, pdf);
    await sendThumbnail();
    const {body} = await leader.client.delete(`/items/${item.id}/thumbnail`).expect(200);
    expect(body).toMatchObject({thumbnailPath, hasCustomThumbnail: false});
  });

  test('an abandoned upload is deleted, and the item says so', async () => {
    await startUpload(leader, metadata, 10);
    await expireUploads();
    expect((await getLibraryItem(leader, item)).upload.errorMessage).toContain("didn't finish");
    await expect.poll(listStoredFiles).toEqual([]);
  });

  test('expiry deletes an unclaimed voice note and keeps a published file', async () => {
    await uploadItemFile(leader, item, pdf);
    await uploadVoiceNote(leader, await generateAudio());
    await expireUploads();
    await expect.poll(listStoredFiles).toEqual(['document.pdf', 'image.jpg']);
  });
});

describe('faults', () => {
  test('processing restarts after its heartbeat stopped', async () => {
    const id = getUploadId(await startUpload(leader, metadata, pdf.length));
    await mediaStore.uploadStore.write([pdf], getSourceKey({teamId: leader.team.id, id}), 0);
    await database
      .update(uploads)
      .set({status: 'processing', heartbeatAt: sql`now() - interval '1 minute'`})
      .where(eq(uploads.id, id));
    await restartStalledProcessing(dependencies);
    expect((await waitUntilProcessed(leader, item)).status).toBe('published');
  });

  test('a store that keeps refusing the output fails the upload with that cause', async () => {
    vi.spyOn(mediaStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await sendFile(leader, metadata, pdf);
    await expect
      .poll(
        async () => {
          await runDelayedJobs();
          return (await getLibraryItem(leader, item)).upload.errorMessage;
        },
        {interval: 200, timeout: 50_000},
      )
      .toBe("The server couldn't store the file. Please try again later.");
  });
});
