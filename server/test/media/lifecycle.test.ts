import {eq, sql} from 'drizzle-orm';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {uploads} from '../../src/db/schema/uploads.ts';
import {deleteExpiredUploads} from '../../src/modules/ingestion/jobs.ts';
import {createItem, createLeader} from '../support/factories.ts';
import {createImage, generateAudio, generatePdf, PDF_FILE_NAMES} from '../support/mediaFiles.ts';
import {database, dependencies} from '../support/testServer.ts';
import {patchUpload, postUpload, sendFile, startUpload} from '../support/tusClient.ts';
import {
  downloadFile,
  getLibraryItem,
  listStoredFiles,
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

const listTeamFiles = () => listStoredFiles(leader);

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
    await expect.poll(listTeamFiles).toHaveLength(2 * PDF_FILE_NAMES.length);
    expect((await downloadFile(leader, mediaPath)).equals(pdf)).toBe(true);
  });

  test('the old file is deleted once its URLs have expired', async () => {
    await uploadItemFile(leader, item, pdf);
    await uploadItemFile(leader, item, pdf);
    await runDelayedJobs();
    await expect.poll(listTeamFiles).toEqual(PDF_FILE_NAMES);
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
    await expect.poll(listTeamFiles).toEqual(['data', 'data.json']);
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
    await expect.poll(listTeamFiles).toEqual([]);
  });

  test('cancelling a published upload keeps its file', async () => {
    const {location} = await sendFile(leader, metadata, pdf);
    await waitUntilProcessed(leader, item);
    await leader.client.delete(location).expect(204);
    await expect.poll(listTeamFiles).toEqual(PDF_FILE_NAMES);
  });

  test('deleting an item deletes its file, thumbnail and pending upload', async () => {
    await uploadItemFile(leader, item, pdf);
    await sendThumbnail();
    await startUpload(leader, metadata, 10);
    await leader.client.delete(`/items/${item.id}`).expect(204);
    await expect.poll(listTeamFiles).toEqual([]);
  });

  test("deleting a team deletes the team's files", async () => {
    await uploadItemFile(leader, item, pdf);
    await leader.client.delete('/team').expect(204);
    await expect.poll(listTeamFiles).toEqual([]);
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
    await expect.poll(listTeamFiles).toEqual([]);
  });

  test('expiry deletes an unclaimed voice note and keeps a published file', async () => {
    await uploadItemFile(leader, item, pdf);
    await uploadVoiceNote(leader, await generateAudio());
    await expireUploads();
    await expect.poll(listTeamFiles).toEqual(PDF_FILE_NAMES);
  });
});

describe('faults', () => {
  test('an upload that the store refuses to start leaves the item without one', async () => {
    vi.spyOn(mediaStore.uploadStore, 'create').mockRejectedValueOnce(new Error('ENOSPC'));
    await postUpload(leader, metadata, 10).expect(503);
    expect((await getLibraryItem(leader, item)).upload).toBeNull();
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
