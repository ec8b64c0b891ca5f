import {
  generatedApi,
  type ImportPreview,
  type ImportResult,
  type PreviewImportApiArg,
} from '../generated/api';

/** A file's bytes, or pasted cells. */
export type ImportContent = ArrayBuffer | string;

/** The leader's column mapping and category. Without them, the server detects the columns. */
export type ImportOptions = Omit<PreviewImportApiArg, 'body'>;

interface ImportRequest {
  content: ImportContent;
  options: ImportOptions;
}

const uploadOptions = {
  method: 'POST',
  headers: {'Content-Type': 'application/octet-stream'},
} as const;

// The generated endpoints take a Blob, which React Native cannot create from bytes.
const importsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    previewContent: build.mutation<ImportPreview, ImportRequest>({
      query: ({content: body, options: params}) => ({
        ...uploadOptions,
        url: '/library/imports/preview',
        body,
        params,
      }),
    }),
    importContent: build.mutation<ImportResult, ImportRequest>({
      query: ({content: body, options: params}) => ({
        ...uploadOptions,
        url: '/library/imports',
        body,
        params,
      }),
    }),
  }),
});

export const {useAddStarterLibraryMutation, useImportContentMutation, usePreviewContentMutation} =
  importsApi;
