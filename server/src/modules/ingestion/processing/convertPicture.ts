import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {limits} from '../../../limits.ts';
import {InvalidFileError} from '../../media/errors.ts';
import type {MediaFileName} from '../../media/keys.ts';
import {
  createWrongTypeError,
  detectContentType,
  getOutputPaths,
  withTemporaryDirectory,
  type ConversionInput,
  type ConversionResult,
} from './conversion.ts';
import {runInlineConversion} from './inlineConversion.ts';
import {runConverter} from './processes.ts';

interface PictureSize {
  /** A `.png` keeps transparency. A JPEG gets a white background. */
  fileName: MediaFileName;
  /** In pixels. A smaller picture is not enlarged, unless `isCropped`. */
  maxWidth: number;
  maxHeight: number;
  /** Crops to exactly `maxWidth` × `maxHeight`. */
  isCropped?: boolean;
}

const SHARP_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];
const HEIC_CONTENT_TYPES = ['image/heic', 'image/heif'];

/** Writes the picture upright and without metadata, once for each of `sizes`. */
export async function convertPicture(
  {sourcePath, outputDirectory, signal}: ConversionInput,
  sizes: PictureSize[],
): Promise<ConversionResult> {
  const contentType = await detectContentType(sourcePath);
  const isHeic = HEIC_CONTENT_TYPES.includes(contentType);
  if (!isHeic && !SHARP_CONTENT_TYPES.includes(contentType)) {
    throw createWrongTypeError(
      "That file isn't a picture we can use. Use JPEG, PNG, WebP or HEIC.",
      contentType,
    );
  }
  const maxPixelCount = limits.pictureMegapixels * 1_000_000;
  const picture = await runConverter<{width: number; height: number}>(
    'convertPicture.mjs',
    {sourcePath, outputDirectory, isHeic, maxPixelCount, sizes},
    {noun: 'picture', signal},
  );
  if ('refusal' in picture) {
    throw new InvalidFileError(
      'picture_too_large',
      `A picture can have at most ${limits.pictureMegapixels} megapixels.`,
      `width × height exceeds ${maxPixelCount}`,
    );
  }
  const fileNames = sizes.map(size => size.fileName);
  return {outputPaths: getOutputPaths(outputDirectory, fileNames), picture};
}

/** Converts a picture that arrived as a request's body. The file exists until `storeFile` ends. */
export function withConvertedPicture<Result>(
  ownerId: string,
  content: Buffer,
  {maxEdge, isCropped, format}: {maxEdge: number; isCropped?: boolean; format?: 'jpeg' | 'png'},
  storeFile: (filePath: string) => Promise<Result>,
): Promise<Result> {
  return runInlineConversion(ownerId, signal =>
    withTemporaryDirectory(async outputDirectory => {
      const sourcePath = path.join(outputDirectory, 'source');
      const fileName = format === 'png' ? 'image.png' : 'image.jpg';
      await writeFile(sourcePath, content);
      await convertPicture({sourcePath, outputDirectory, signal}, [
        {fileName, maxWidth: maxEdge, maxHeight: maxEdge, isCropped},
      ]);
      return storeFile(path.join(outputDirectory, fileName));
    }),
  );
}
