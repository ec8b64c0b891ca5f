import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {limits} from '../../src/limits.ts';
import {getSourceKey} from '../../src/modules/media/keys.ts';
import {createItem, createLeader, createMember} from '../support/factories.ts';
import {generatePdf} from '../support/mediaFiles.ts';
import {connectSocket} from '../support/sockets.ts';
import {dependencies, server} from '../support/testServer.ts';
import {
  getUploadId,
  getUploadOffset,
  headUpload,
  patchUpload,
  postUpload,
  sendFile,
  startStalledPatch,
  startUpload,
} from '../support/tusClient.ts';
import {
  downloadFile,
  getLibraryItem,
  uploadItemFile,
  waitUntilProcessed,
} from '../support/uploads.ts';

const pdf = generatePdf({lineCount: 5000});
const SENT_BYTES = 20_000;

let leader;
let item;
let metadata;
beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader, {type: 'pdf'});
  metadata = {uploadType: 'item', itemId: item.id};
});

describe('creation', () => {
  test.each([
    ['item', 'video', limits.videoBytes, 'A video can be at most 500 MB.'],
    ['item', 'pdf', limits.pdfBytes, 'A PDF can be at most 25 MB.'],
    ['thumbnail', 'pdf', limits.pictureBytes, 'A picture can be at most 60 MB.'],
    ['voice_note', 'pdf', limits.voiceNoteBytes, 'A voice note can be at most 10 MB.'],
  ])('%s (%s) takes %i bytes and no more', async (uploadType, type, maxBytes, title) => {
    const target = {uploadType, itemId: (await createItem(leader, {type})).id};
    await postUpload(leader, target, maxBytes).expect(201);
    expect((await postUpload(leader, target, maxBytes + 1)).body).toMatchObject({
      status: 413,
      title,
    });
  });

  test.each([
    [0, 'file_empty'],
    [undefined, 'upload_length_required'],
  ])('a length of %s gives %s and leaves the item unchanged', async (sizeBytes, code) => {
    expect((await postUpload(leader, metadata, sizeBytes)).body).toMatchObject({status: 400, code});
    expect(await getLibraryItem(leader, item)).toEqual(item);
  });

  test.each([{uploadType: 'avatar'}, {uploadType: 'item'}, {uploadType: 'item', itemId: '../x'}])(
    'metadata %j gives 400',
    async invalidMetadata => {
      expect((await postUpload(leader, invalidMetadata, 10)).body.code).toBe('invalid_input');
    },
  );

  test('a script takes no file', async () => {
    const itemId = (await createItem(leader)).id;
    expect((await postUpload(leader, {...metadata, itemId}, 10)).body.code).toBe(
      'item_takes_no_file',
    );
  });
});

describe('access', () => {
  test('received bytes cannot be downloaded', async () => {
    const location = await startUpload(leader, metadata, 10);
    expect((await leader.client.get(location)).status).toBe(404);
  });
});

describe('publishing', () => {
  test('the leader receives each state', async () => {
    const {getEvents} = await connectSocket(leader);
    await uploadItemFile(leader, item, pdf);
    await expect
      .poll(() =>
        getEvents('item:updated').map(({items: [{status, upload}]}) => upload?.status ?? status),
      )
      .toEqual(['uploading', 'processing', 'published']);
  });

  test('a member sees the item only once its file is confirmed', async () => {
    const member = await createMember(leader);
    await startUpload(leader, metadata, 10);
    expect(await getLibraryItem(member, item)).toBeUndefined();
    await uploadItemFile(leader, item, pdf);
    expect(await getLibraryItem(member, item)).toMatchObject({status: 'published'});
  });

  test('an upload does not conflict with the open editor', async () => {
    expect((await uploadItemFile(leader, item, pdf)).revision).toBe(item.revision);
  });

  test('a failed upload can be retried', async () => {
    await uploadItemFile(leader, item, randomBytes(10));
    expect(await uploadItemFile(leader, item, pdf)).toMatchObject({
      status: 'published',
      upload: null,
    });
  });
});

describe('resumption', () => {
  async function stallUpload() {
    const location = await startUpload(leader, metadata, pdf.length);
    const request = startStalledPatch(leader, server.url + location, pdf, SENT_BYTES);
    const sourceKey = getSourceKey({teamId: leader.team.id, id: getUploadId(location)});
    await expect.poll(() => dependencies.mediaStore.getSize(sourceKey)).toBe(SENT_BYTES);
    return {location, request};
  }

  async function resumeAndDownload(location) {
    const offset = await getUploadOffset(leader, location);
    expect(offset).toBe(SENT_BYTES);
    await patchUpload(leader, location, pdf.subarray(offset), offset).expect(204);
    return downloadFile(leader, (await waitUntilProcessed(leader, item)).mediaPath);
  }

  test('an upload that was cut off midway resumes to an identical file', async () => {
    const {location, request} = await stallUpload();
    request.destroy();
    expect((await resumeAndDownload(location)).equals(pdf)).toBe(true);
  });

  test('a resume takes over from a request that is still open', async () => {
    const {location} = await stallUpload();
    expect((await resumeAndDownload(location)).equals(pdf)).toBe(true);
  });

  test('a stalled request is closed after the idle timeout', async () => {
    const {config} = dependencies;
    const {UPLOAD_IDLE_TIMEOUT_SEC} = config;
    const location = await startUpload(leader, metadata, pdf.length);
    config.UPLOAD_IDLE_TIMEOUT_SEC = 0.5;
    onTestFinished(() => void Object.assign(config, {UPLOAD_IDLE_TIMEOUT_SEC}));
    const [error] = await once(startStalledPatch(leader, server.url + location, pdf, 1), 'error');
    expect(error.code).toBe('ECONNRESET');
  });

  test('a wrong offset gives 409', async () => {
    const location = await startUpload(leader, metadata, 10);
    expect((await patchUpload(leader, location, randomBytes(2), 5)).body.status).toBe(409);
  });

  test('bytes past the announced length give 413', async () => {
    const location = await startUpload(leader, metadata, 10);
    expect((await patchUpload(leader, location, randomBytes(11))).body.status).toBe(413);
  });

  test('a published upload still reports its full offset', async () => {
    const {location} = await sendFile(leader, metadata, pdf);
    await waitUntilProcessed(leader, item);
    expect(await getUploadOffset(leader, location)).toBe(pdf.length);
  });

  test('a resume completes an upload whose last byte was stored but not recorded', async () => {
    const location = await startUpload(leader, metadata, pdf.length);
    const sourceKey = getSourceKey({teamId: leader.team.id, id: getUploadId(location)});
    await dependencies.mediaStore.uploadStore.write([pdf], sourceKey, 0);
    await headUpload(leader, location).expect(200);
    expect((await waitUntilProcessed(leader, item)).status).toBe('published');
  });

  test('a write that the store refuses gives 503, and the upload can continue', async () => {
    const location = await startUpload(leader, metadata, pdf.length);
    vi.spyOn(dependencies.mediaStore.uploadStore, 'write').mockRejectedValueOnce(
      new Error('ENOSPC'),
    );
    expect((await patchUpload(leader, location, pdf)).body).toMatchObject({
      status: 503,
      code: 'storage_unavailable',
    });
    await patchUpload(leader, location, pdf).expect(204);
  });
});
