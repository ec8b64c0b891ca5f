import type {Database} from '../../../db/client.ts';
import type {UploadRow} from '../../../db/schema/uploads.ts';
import type {Dependencies} from '../../../dependencies.ts';
import {setItemMedia, type ItemMedia} from '../../library/itemMedia.ts';
import {enqueueDirectoryDeletion} from '../../media/jobQueue.ts';
import {getKeyDirectory, getSourceKey} from '../../media/keys.ts';
import {MAX_URL_LIFETIME_SEC} from '../../media/signedUrls.ts';
import {uploadHandlers} from '../uploadHandlers.ts';
import {advanceUpload} from '../uploads/lifecycle.ts';
import type {ConversionResult} from './conversion.ts';

async function attachToItem(
  transaction: Database,
  itemId: string,
  media: ItemMedia,
): Promise<void> {
  const item = await setItemMedia(transaction, itemId, media);
  const replacedKey = media.thumbnailKey ? item.thumbnailKey : item.mediaKey;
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
  const media = uploadHandlers[upload.kind].getItemMedia?.(upload, result);
  const status = itemId ? 'published' : 'ready';
  return advanceUpload(
    dependencies,
    upload,
    {...result.audio, ...result.picture, status, itemId: null},
    async transaction => {
      if (itemId && media) {
        await attachToItem(transaction, itemId, media);
      }
      await enqueueDirectoryDeletion(transaction, getKeyDirectory(getSourceKey(upload)));
    },
  );
}
