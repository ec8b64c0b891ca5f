// Writes a picture upright and without metadata, in several sizes. It is decoded once.
// Prints the `{width, height}` of the largest size. `convertPicture.ts` describes the options.
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {exitWithRefusal, options, printResult} from './protocol.mjs';

const {sourcePath, outputDirectory, isHeic, maxPixelCount, sizes} = options;

// Each thread has its own buffers, and the default follows the machine's core count.
sharp.concurrency(2);

function exitIfTooLarge({width, height}) {
  if (width * height > maxPixelCount) {
    exitWithRefusal('too_many_pixels');
  }
}

/** The builds of sharp have no HEVC decoder. libheif applies the photo's rotation. */
async function openHeic() {
  const {default: decodeHeic} = await import('heic-decode');
  const [image] = await decodeHeic.all({buffer: await readFile(sourcePath)});
  exitIfTooLarge(image);
  const {data, width, height} = await image.decode();
  return sharp(data, {raw: {width, height, channels: 4}, limitInputPixels: false});
}

async function openPicture() {
  const picture = sharp(sourcePath, {autoOrient: true, failOn: 'error', limitInputPixels: false});
  exitIfTooLarge(await picture.metadata());
  return picture;
}

function resizePicture(picture, {maxWidth, maxHeight, isCropped}) {
  return picture.resize(
    maxWidth,
    maxHeight,
    isCropped ? {fit: 'cover'} : {fit: 'inside', withoutEnlargement: true},
  );
}

const largestSize = sizes.reduce((first, second) =>
  second.maxWidth > first.maxWidth ? second : first,
);
const {data, info} = await resizePicture(await (isHeic ? openHeic() : openPicture()), largestSize)
  .raw()
  .toBuffer({resolveWithObject: true});
const {width, height, channels} = info;

for (const size of sizes) {
  const picture = resizePicture(sharp(data, {raw: {width, height, channels}}), size);
  const encodedPicture = size.fileName.endsWith('.png')
    ? picture.png({palette: true})
    : picture.flatten({background: '#fff'}).jpeg({quality: 80, progressive: true});
  await encodedPicture.toFile(path.join(outputDirectory, size.fileName));
}
printResult({width, height});
