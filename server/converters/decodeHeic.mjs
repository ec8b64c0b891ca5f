// Decodes a HEIC photo to an upright JPEG.
// Usage: node decodeHeic.mjs <sourcePath> <outputPath>
import {readFile} from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';

const [sourcePath, outputPath] = process.argv.slice(2);
const {data, width, height} = await decodeHeic({buffer: await readFile(sourcePath)});
await sharp(data, {raw: {width, height, channels: 4}})
  .jpeg({quality: 95})
  .toFile(outputPath);
