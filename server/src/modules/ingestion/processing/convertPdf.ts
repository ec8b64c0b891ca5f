import {readFile} from 'node:fs/promises';
import {limits} from '../../../limits.ts';
import {InvalidFileError} from '../../media/errors.ts';
import {
  createDamagedFileError,
  createWrongTypeError,
  detectContentType,
  getOutputPaths,
  type ConversionInput,
  type ConversionResult,
} from './conversion.ts';
import {runConverter} from './processes.ts';

/** Some producers pad the file before its header or after its end marker. */
const HEADER_WINDOW_BYTES = 1024;
const END_MARKER_WINDOW_BYTES = 8192;

/** The pages that exist when the item is published, and that its page loads without a script. */
export const INITIAL_PAGE_COUNT = 2;
const POSTER_EDGE_PIXELS = 1280;

/** A batch ends early after this time, so that a long PDF never holds a job's slot for long. */
const BATCH_DURATION_MS = 8_000;
const BATCH_PAGE_COUNT = 25;

interface RendererResult {
  fileNames: string[];
  pageCount: number;
  pageAspectRatios: number[];
  /** The number of the last page that was written. */
  renderedPageCount: number;
}

async function runRenderer(
  {sourcePath, outputDirectory, signal}: ConversionInput,
  options: {firstPageNumber: number; lastPageNumber: number; posterEdge?: number},
): Promise<ConversionResult> {
  const bounds = {maxPageCount: limits.inlinePdfPages, maxDurationMs: BATCH_DURATION_MS};
  const result = await runConverter<RendererResult>(
    'renderPdfPages.mjs',
    {sourcePath, outputDirectory, ...options, ...bounds},
    {noun: 'PDF', signal},
  );
  if ('refusal' in result) {
    throw new InvalidFileError(
      'pdf_password_protected',
      'That PDF is protected by a password. Save a copy without one and upload that.',
      'The PDF requires a user password',
    );
  }
  const {fileNames, ...pdf} = result;
  return {
    outputPaths: getOutputPaths(outputDirectory, fileNames),
    pdf,
    isIncomplete: pdf.renderedPageCount < pdf.pageAspectRatios.length,
  };
}

/** Publishes the PDF unchanged, with its poster and its first pages. */
export async function convertPdf(input: ConversionInput): Promise<ConversionResult> {
  const {sourcePath} = input;
  const content = await readFile(sourcePath);
  if (!content.subarray(0, HEADER_WINDOW_BYTES).includes('%PDF-')) {
    throw createWrongTypeError("That file isn't a PDF.", await detectContentType(sourcePath));
  }
  // pdf.js recovers the first pages of a truncated file without an error.
  if (!content.subarray(-END_MARKER_WINDOW_BYTES).includes('%%EOF')) {
    throw createDamagedFileError('PDF', 'The %%EOF marker is missing');
  }
  const {outputPaths, ...result} = await runRenderer(input, {
    firstPageNumber: 1,
    lastPageNumber: INITIAL_PAGE_COUNT,
    posterEdge: POSTER_EDGE_PIXELS,
  });
  return {...result, outputPaths: {...outputPaths, 'document.pdf': sourcePath}};
}

/** Renders the next batch of a published PDF's pages. */
export function renderPdfPages(
  input: ConversionInput,
  firstPageNumber: number,
): Promise<ConversionResult> {
  return runRenderer(input, {
    firstPageNumber,
    lastPageNumber: firstPageNumber + BATCH_PAGE_COUNT - 1,
  });
}
