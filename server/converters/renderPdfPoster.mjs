// Renders the first page of a PDF as a JPEG.
import {readFile, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {createCanvas} from '@napi-rs/canvas';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {exitWithRefusal, options, printResult} from './protocol.mjs';

const MAX_EDGE_PIXELS = 1280;

const {sourcePath, outputPath} = options;
const packageDirectory = fileURLToPath(
  new URL('.', import.meta.resolve('pdfjs-dist/package.json')),
);

const pdf = await getDocument({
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

const page = await pdf.getPage(1);
const {width, height} = page.getViewport({scale: 1});
const viewport = page.getViewport({scale: MAX_EDGE_PIXELS / Math.max(width, height)});
const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
await page.render({canvas, viewport}).promise;
await writeFile(outputPath, await canvas.encode('jpeg', 80));
printResult({});
