// Renders the first page of a PDF as a JPEG. Exits with 20 if the PDF needs a password.
// Usage: node renderPdfPoster.mjs <sourcePath> <outputPath>
import {readFile, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {createCanvas} from '@napi-rs/canvas';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

const MAX_EDGE_PIXELS = 1280;
const PASSWORD_REQUIRED_EXIT_CODE = 20;

const [sourcePath, outputPath] = process.argv.slice(2);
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
  process.exit(error.name === 'PasswordException' ? PASSWORD_REQUIRED_EXIT_CODE : 1);
});

const page = await pdf.getPage(1);
const {width, height} = page.getViewport({scale: 1});
const viewport = page.getViewport({scale: MAX_EDGE_PIXELS / Math.max(width, height)});
const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
await page.render({canvas, viewport}).promise;
await writeFile(outputPath, await canvas.encode('jpeg', 80));
