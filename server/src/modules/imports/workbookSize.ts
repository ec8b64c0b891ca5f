import {text as readText} from 'node:stream/consumers';
import {Parser} from 'htmlparser2';
import yauzl from 'yauzl';
import {createImportTooLargeError, createUnsupportedFormatError} from './errors.ts';

const MAX_XML_BYTES = 25 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2_000;
const MAX_CELL_COUNT = 3_000_000;

function createWorkbookTooLargeError(detail: string): Error {
  return createImportTooLargeError(
    'This workbook is too large. Copy only the rows to import to a new workbook, or save them as "CSV UTF-8".',
    detail,
  );
}

/** Parses a cell's reference, such as `B12`, or a row's, such as `12`. */
function parseReference(reference: string): {rowNumber: number; columnNumber: number} {
  const [, letters = '', digits] = /^([A-Z]{0,3})(\d{1,7})$/.exec(reference) ?? [];
  if (!digits) {
    throw createUnsupportedFormatError('A worksheet has an invalid row or cell reference');
  }
  const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return {rowNumber: Number(digits), columnNumber};
}

/** The reader allocates every row, and every cell of the rectangle from A1 to the last value. */
function countAllocatedCells(xml: string): number {
  let position = {rowNumber: 0, columnNumber: 0};
  let rowCount = 0;
  let filledRowCount = 0;
  let filledColumnCount = 0;
  const parser = new Parser(
    {
      onopentag(qualifiedName, {r: reference}) {
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        if (name === 'row' || name === 'c') {
          position = reference ? parseReference(reference) : position;
          rowCount = Math.max(rowCount + Number(name === 'row' && !reference), position.rowNumber);
        } else if (name === 'v' || name === 'is') {
          filledRowCount = rowCount;
          filledColumnCount = Math.max(filledColumnCount, position.columnNumber);
        }
      },
    },
    {xmlMode: true},
  );
  parser.end(xml);
  return rowCount + filledRowCount * filledColumnCount;
}

/** Refuses a small file that would fill the memory, by its compression or by one distant cell. */
export async function assertWorkbookSize(bytes: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw createWorkbookTooLargeError(
      `entryCount ${archive.entryCount} exceeds ${MAX_ENTRY_COUNT}`,
    );
  }
  let xmlBytes = 0;
  let cellCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.xml(\.rels)?$/.test(entry.fileName)) {
      continue;
    }
    xmlBytes += entry.uncompressedSize;
    if (xmlBytes > MAX_XML_BYTES) {
      throw createWorkbookTooLargeError(`The inflated XML exceeds ${MAX_XML_BYTES} bytes`);
    }
    // yauzl fails the stream as soon as it exceeds the declared `uncompressedSize`.
    cellCount += countAllocatedCells(await readText(await archive.openReadStreamPromise(entry)));
    if (cellCount > MAX_CELL_COUNT) {
      throw createWorkbookTooLargeError(`The sheets span more than ${MAX_CELL_COUNT} cells`);
    }
  }
}
