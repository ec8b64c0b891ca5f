import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import sharp from 'sharp';
import {composePdf} from '../../dev/demo/composePdf.ts';

const executeFile = promisify(execFile);

async function withTemporaryPath(extension, operation) {
  const filePath = path.join(tmpdir(), `pitchkey-test-${randomUUID()}.${extension}`);
  try {
    return await operation(filePath);
  } finally {
    await rm(filePath, {force: true});
  }
}

/** Returns the file that ffmpeg writes for the space-separated `options`. */
export function generateMedia(options: string, extension = 'mp4'): Promise<Buffer> {
  return withTemporaryPath(extension, async outputPath => {
    await executeFile('ffmpeg', ['-v', 'error', ...options.split(' ').filter(Boolean), outputPath]);
    return readFile(outputPath);
  });
}

/** Returns `content` after ffmpeg has rewritten it with `options`. */
export function rewriteMedia(content: Buffer, options: string, extension = 'mp4') {
  return withTemporaryPath('input', async inputPath => {
    await writeFile(inputPath, content);
    return generateMedia(`-i ${inputPath} ${options}`, extension);
  });
}

export function generateVideo({
  durationSec = 2,
  size = '64x36',
  options = '',
  extension = 'mp4',
} = {}) {
  return generateMedia(`-f lavfi -i testsrc=s=${size}:r=2:d=${durationSec} ${options}`, extension);
}

export function generateAudio(durationSec = 2, extension = 'm4a') {
  return generateMedia(`-f lavfi -i sine=r=8000:d=${durationSec} -b:a 8k`, extension);
}

export function createImage(width = 40, height = 20) {
  return sharp({create: {width, height, channels: 3, background: '#c00'}});
}

export function probeMedia(content: Buffer) {
  return withTemporaryPath('probe', async inputPath => {
    await writeFile(inputPath, content);
    const options = ['-v', 'error', '-show_format', '-show_streams', '-of', 'json', inputPath];
    return JSON.parse((await executeFile('ffprobe', options)).stdout);
  });
}

/** What the store holds for a PDF of one page, sorted. */
export const PDF_FILE_NAMES = [
  '1-large.webp',
  '1-medium.webp',
  '1-small.webp',
  '1.json',
  'document.pdf',
  'image.jpg',
];

export function generatePdf({lineCount = 1, trailerEntries = ''} = {}) {
  const lines = Array.from({length: lineCount}, (_, index) => `Line ${index}`);
  return composePdf([{heading: 'Price guide', lines}], trailerEntries);
}

/** For `composePdf`. */
export function generatePages(pageCount: number) {
  return Array.from({length: pageCount}, (_, index) => ({
    heading: `Section ${index + 1}`,
    lines: [],
  }));
}
