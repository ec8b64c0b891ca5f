import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {InvalidFileError} from '../../media/errors.ts';
import {
  createDamagedFileError,
  createWrongTypeError,
  detectContentType,
  type ConversionInput,
  type ConversionResult,
} from './conversion.ts';
import {runConverter} from './processes.ts';

/** Some producers pad the file before its header or after its end marker. */
const HEADER_WINDOW_BYTES = 1024;
const END_MARKER_WINDOW_BYTES = 8192;

/** Publishes the PDF unchanged once the recipient page's viewer has rendered its first page. */
export async function convertPdf(input: ConversionInput): Promise<ConversionResult> {
  const {sourcePath, outputDirectory} = input;
  const content = await readFile(sourcePath);
  if (!content.subarray(0, HEADER_WINDOW_BYTES).includes('%PDF-')) {
    throw createWrongTypeError("That file isn't a PDF.", await detectContentType(sourcePath));
  }
  // pdf.js recovers the first pages of a truncated file without an error.
  if (!content.subarray(-END_MARKER_WINDOW_BYTES).includes('%%EOF')) {
    throw createDamagedFileError('PDF', 'The %%EOF marker is missing');
  }
  const posterPath = path.join(outputDirectory, 'image.jpg');
  const result = await runConverter<object>(
    'renderPdfPoster.mjs',
    {sourcePath, outputPath: posterPath},
    {noun: 'PDF', signal: input.signal},
  );
  if ('refusal' in result) {
    throw new InvalidFileError(
      'pdf_password_protected',
      'That PDF is protected by a password. Save a copy without one and upload that.',
      'The PDF requires a user password',
    );
  }
  return {outputPaths: {'document.pdf': sourcePath, 'image.jpg': posterPath}};
}
