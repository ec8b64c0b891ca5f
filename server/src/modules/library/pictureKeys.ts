import {getOutputKey} from '../media/keys.ts';

/** The files that each picture of a gallery is stored as, by the box in pixels that each fits in. */
export const pictureSizes = {
  large: {fileName: 'image.jpg', maxWidth: 2048, maxHeight: 2048},
  medium: {fileName: 'medium.jpg', maxWidth: 1080, maxHeight: 1920},
  small: {fileName: 'small.jpg', maxWidth: 320, maxHeight: 320},
} as const;

export type PictureSize = keyof typeof pictureSizes;

export function getPictureKey(teamId: string, pictureId: string, size: PictureSize): string {
  return getOutputKey({teamId, id: pictureId}, pictureSizes[size].fileName);
}
