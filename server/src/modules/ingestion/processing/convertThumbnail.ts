import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  createDamagedFileError,
  createWrongTypeError,
  detectContentType,
  runConverter,
  type ConversionInput,
  type ConversionResult,
} from './conversion.ts';

const MAX_EDGE_PIXELS = 1280;
const SHARP_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];
const HEIC_CONTENT_TYPES = ['image/heic', 'image/heif'];

/** Returns the path of an image that sharp can decode. Its builds have no HEVC decoder. */
async function prepareImage(input: ConversionInput): Promise<string> {
  const contentType = await detectContentType(input.sourcePath);
  if (SHARP_CONTENT_TYPES.includes(contentType)) {
    return input.sourcePath;
  }
  if (!HEIC_CONTENT_TYPES.includes(contentType)) {
    throw createWrongTypeError(
      "That file isn't a picture we can use. Use JPEG, PNG, WebP or HEIC.",
      contentType,
    );
  }
  const decodedPath = path.join(input.outputDirectory, 'decoded.jpg');
  const {exitCode} = await runConverter('decodeHeic.mjs', input, decodedPath);
  if (exitCode !== 0) {
    throw createDamagedFileError('picture', `The HEIC decoder exited with code ${exitCode}`);
  }
  return decodedPath;
}

/** Writes an upright JPEG without metadata. */
export async function convertThumbnail(input: ConversionInput): Promise<ConversionResult> {
  const image = await sharp(await prepareImage(input), {autoOrient: true, failOn: 'error'})
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: '#fff'})
    .jpeg({quality: 80})
    .toBuffer()
    .catch(() => {
      throw createDamagedFileError('picture', 'sharp cannot decode the input');
    });
  const imagePath = path.join(input.outputDirectory, 'image.jpg');
  await writeFile(imagePath, image);
  return {outputPaths: {'image.jpg': imagePath}};
}
