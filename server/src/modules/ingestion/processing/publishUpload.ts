import type {Database} from '../../../db/client.ts';
import type {UploadRow} from '../../../db/schema/uploads.ts';
import type {Dependencies} from '../../../dependencies.ts';
import {setItemMedia, type ItemMedia} from '../../library/itemMedia.ts';
import {enqueueCompletion, enqueueDirectoryDeletion} from '../../media/jobQueue.ts';
import {getKeyDirectory, getSourceKey, getUploadDirectory} from '../../media/keys.ts';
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
  const isVideo = upload.kind === 'video';
  const status = itemId ? 'published' : 'ready';
  return advanceUpload(
    dependencies,
    upload,
    {...result.audio, ...result.picture, status, itemId: null},
    async transaction => {
      if (itemId && media) {
        await attachToItem(transaction, itemId, media);
      }
      if (itemId && result.isIncomplete) {
        await enqueueCompletion(transaction, isVideo ? 'addVideoRendition' : 'addPdfPages', {
          itemId,
          teamId: upload.teamId,
          directory: getUploadDirectory(upload),
          isUpgrade: false,
        });
      }
      // The large rendition is made from the source.
      if (!(isVideo && result.isIncomplete)) {
        await enqueueDirectoryDeletion(transaction, getKeyDirectory(getSourceKey(upload)));
      }
    },
  );
}
