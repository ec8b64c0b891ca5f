import type {Database} from '../../../db/client.ts';
import type {UploadRow} from '../../../db/schema/uploads.ts';
import type {Dependencies} from '../../../dependencies.ts';
import {setItemMedia, type ItemMedia} from '../../library/itemMedia.ts';
import {enqueueDirectoryDeletion} from '../../media/jobQueue.ts';
import {getKeyDirectory, getOutputKey, getSourceKey} from '../../media/keys.ts';
import {MAX_URL_LIFETIME_SEC} from '../../media/signedUrls.ts';
import {advanceUpload} from '../uploads/lifecycle.ts';
import type {ConversionResult} from './conversion.ts';

function getItemColumns(upload: UploadRow, {video}: ConversionResult): ItemMedia {
  const imageKey = getOutputKey(upload, 'image.jpg');
  if (upload.kind === 'thumbnail') {
    return {thumbnailKey: imageKey};
  }
  const mediaKey = getOutputKey(upload, upload.kind === 'video' ? 'video.mp4' : 'document.pdf');
  return {...video, status: 'published', mediaKey, posterKey: imageKey};
}

async function attachToItem(
  transaction: Database,
  itemId: string,
  upload: UploadRow,
  result: ConversionResult,
): Promise<void> {
  const item = await setItemMedia(transaction, itemId, getItemColumns(upload, result));
  const replacedKey = upload.kind === 'thumbnail' ? item.thumbnailKey : item.mediaKey;
  if (replacedKey) {
    // A recipient may be in the middle of the old file, so it stays until its URLs have expired.
    await enqueueDirectoryDeletion(transaction, getKeyDirectory(replacedKey), MAX_URL_LIFETIME_SEC);
  }
}

/** Makes the stored outputs visible, unless the upload was replaced or cancelled meanwhile. */
export function publishUpload(
  dependencies: Dependencies,
  upload: UploadRow,
  result: ConversionResult,
): Promise<void> {
  const {itemId} = upload;
  const status = itemId ? 'published' : 'ready';
  return advanceUpload(
    dependencies,
    upload,
    {...result.audio, status, itemId: null},
    async transaction => {
      if (itemId) {
        await attachToItem(transaction, itemId, upload, result);
      }
      await enqueueDirectoryDeletion(transaction, getKeyDirectory(getSourceKey(upload)));
    },
  );
}
