// This entry point finds files through the ZIP central directory, as `assertWorkbookSize` does.
import readXlsxFile from 'read-excel-file/universal';
import {ApiError} from '../../http/ApiError.ts';
import {createUnsupportedFormatError} from './errors.ts';
import type {Cell, Sheet} from './sheet.ts';
import {assertWorkbookSize} from './workbookSize.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    await assertWorkbookSize(bytes);
    const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
    return sheets.map(({sheet, data}) => ({name: sheet, rows: data as Cell[][]}));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createUnsupportedFormatError('The ZIP archive is not a valid XLSX workbook');
  }
}
