// Writes pages of a PDF as pictures in three widths, each page with a JSON file of its text and
// links. `convertPdf.ts` describes the options and the result.
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {createCanvas} from '@napi-rs/canvas';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import {exitWithRefusal, options, printResult} from './protocol.mjs';
import {readPageContent} from './readPageContent.mjs';

const {sourcePath, outputDirectory, firstPageNumber, lastPageNumber} = options;
const {maxPageCount, maxDurationMs, posterEdge} = options;

/** 240 pixels an inch, at which 6-point print is 20 pixels high. */
const LARGE_PIXELS_PER_POINT = 240 / 72;
const MIN_LARGE_WIDTH = 2000;
const MAX_PIXEL_COUNT = 12_000_000;
const MAX_WEBP_EDGE = 16_000;

sharp.concurrency(2);

async function openPdf() {
  const packageDirectory = fileURLToPath(
    new URL('.', import.meta.resolve('pdfjs-dist/package.json')),
  );
  return getDocument({
    data: new Uint8Array(await readFile(sourcePath)),
    cMapUrl: `${packageDirectory}cmaps/`,
    standardFontDataUrl: `${packageDirectory}standard_fonts/`,
    wasmUrl: `${packageDirectory}wasm/`,
    isEvalSupported: false,
    verbosity: 0,
  }).promise.catch(error => {
    if (error.name === 'PasswordException') {
      exitWithRefusal('password_required');
    }
    throw error;
  });
}

/** Ends before the first page that cannot be read. */
async function listAspectRatios(pdf) {
  const aspectRatios = [];
  while (aspectRatios.length < Math.min(pdf.numPages, maxPageCount)) {
    const page = await pdf.getPage(aspectRatios.length + 1).catch(() => undefined);
    if (!page) {
      break;
    }
    const {width, height} = page.getViewport({scale: 1});
    aspectRatios.push(Number((width / height).toPrecision(4)));
  }
  return aspectRatios;
}

async function drawPage(page) {
  const size = page.getViewport({scale: 1});
  const scale = Math.min(
    Math.max(LARGE_PIXELS_PER_POINT, MIN_LARGE_WIDTH / size.width),
    Math.sqrt(MAX_PIXEL_COUNT / (size.width * size.height)),
    MAX_WEBP_EDGE / Math.max(size.width, size.height),
  );
  const viewport = page.getViewport({scale});
  const [width, height] = [viewport.width, viewport.height].map(edge => Math.round(edge) || 1);
  const canvas = createCanvas(width, height);
  await page.render({canvas, viewport}).promise;
  // `canvas.data()` is a view of memory that is freed with the canvas.
  return sharp(Buffer.from(canvas.data()), {raw: {width, height, channels: 4}}).removeAlpha();
}

/** Returns the names of the files that it wrote. */
async function writePage(pdf, pageNumber) {
  const fileNames = [];
  function addFile(fileName) {
    fileNames.push(fileName);
    return path.join(outputDirectory, fileName);
  }

  const page = await pdf.getPage(pageNumber);
  const picture = await drawPage(page);
  for (const [sizeName, width] of [['small', 720], ['medium', 1200], ['large']]) {
    await picture
      .clone()
      .resize({width, withoutEnlargement: true})
      .webp({quality: 60, effort: 2})
      .toFile(addFile(`pages/${pageNumber}-${sizeName}.webp`));
  }
  if (pageNumber === 1 && posterEdge) {
    await picture.resize(posterEdge, posterEdge, {fit: 'inside'}).toFile(addFile('image.jpg'));
  }
  const content = await readPageContent(pdf, page);
  await writeFile(addFile(`pages/${pageNumber}.json`), JSON.stringify(content));
  page.cleanup();
  return fileNames;
}

const pdf = await openPdf();
const pageAspectRatios = await listAspectRatios(pdf);
await mkdir(path.join(outputDirectory, 'pages'), {recursive: true});

const deadline = Date.now() + maxDurationMs;
const fileNames = await writePage(pdf, firstPageNumber);
let renderedPageCount = firstPageNumber;
try {
  while (
    renderedPageCount < Math.min(lastPageNumber, pageAspectRatios.length) &&
    Date.now() < deadline
  ) {
    fileNames.push(...(await writePage(pdf, renderedPageCount + 1)));
    renderedPageCount += 1;
  }
} catch {
  // The pages so far are kept. The next run starts at the failed page, and reports the failure.
}
printResult({fileNames, pageCount: pdf.numPages, pageAspectRatios, renderedPageCount});
