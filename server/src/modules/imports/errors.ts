import {ApiError} from '../../http/ApiError.ts';

export function createUnreadableFileError(title: string, detail: string): ApiError {
  return new ApiError({status: 400, code: 'import_unreadable', title, detail});
}

export function createUnsupportedFormatError(detail: string): ApiError {
  return createUnreadableFileError(
    'We can\'t read this file. In your spreadsheet app, save it as "CSV UTF-8" or as an Excel workbook (.xlsx) without a password, then try again.',
    detail,
  );
}

export function createImportTooLargeError(title: string, detail: string): ApiError {
  return new ApiError({status: 413, code: 'import_too_large', title, detail});
}
