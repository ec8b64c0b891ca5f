import type {UploadKind, UploadRow} from '../../db/schema/uploads.ts';
import type {Permission} from '../../permissions.ts';
import type {ItemMedia} from '../library/itemMedia.ts';
import {pictureSizes} from '../library/pictureKeys.ts';
import {getOutputKey} from '../media/keys.ts';
import type {ConversionInput, ConversionResult} from './processing/conversion.ts';
import {convertPdf} from './processing/convertPdf.ts';
import {convertPicture} from './processing/convertPicture.ts';
import {convertVideo} from './processing/convertVideo.ts';
import {convertVoiceNote} from './processing/convertVoiceNote.ts';

interface UploadHandler {
  permission: Permission;
  needsFfmpeg?: boolean;
  convert(input: ConversionInput): Promise<ConversionResult>;
  /** Publishes the files on the upload's item. Without it, they wait for `claimUpload`. */
  getItemMedia?(upload: UploadRow, result: ConversionResult): ItemMedia;
}

/** How each kind of upload is authorized, converted and published. */
export const uploadHandlers: Record<UploadKind, UploadHandler> = {
  video: {
    permission: 'editLibrary',
    needsFfmpeg: true,
    convert: convertVideo,
    getItemMedia(upload, {video, isIncomplete}) {
      const mediaKey = getOutputKey(upload, isIncomplete ? 'video-small.mp4' : 'video.mp4');
      const posterKey = getOutputKey(upload, 'image.jpg');
      return {...video, status: 'published', mediaKey, smallVideoKey: mediaKey, posterKey};
    },
  },
  pdf: {
    permission: 'editLibrary',
    convert: convertPdf,
    getItemMedia: (upload, {pdf}) => ({
      ...pdf,
      status: 'published',
      mediaKey: getOutputKey(upload, 'document.pdf'),
      posterKey: getOutputKey(upload, 'image.jpg'),
    }),
  },
  thumbnail: {
    permission: 'editLibrary',
    convert: input =>
      convertPicture(input, [{fileName: 'image.jpg', maxWidth: 1280, maxHeight: 1280}]),
    getItemMedia: upload => ({thumbnailKey: getOutputKey(upload, 'image.jpg')}),
  },
  picture: {
    permission: 'editLibrary',
    convert: input => convertPicture(input, Object.values(pictureSizes)),
  },
  voice_note: {permission: 'publishPosts', needsFfmpeg: true, convert: convertVoiceNote},
};
