import {generatedApi, type ImportPreview, type ImportResult} from '../generated/api';

/** A file's bytes, or pasted cells. */
export type ImportContent = ArrayBuffer | string;

const uploadOptions = {method: 'POST', headers: {'Content-Type': 'application/octet-stream'}};

// The generated endpoints take a Blob, which React Native cannot create from bytes.
const importsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    previewContent: build.mutation<ImportPreview, ImportContent>({
      query: body => ({...uploadOptions, url: '/library/imports/preview', body}),
    }),
    importContent: build.mutation<ImportResult, ImportContent>({
      query: body => ({...uploadOptions, url: '/library/imports', body}),
    }),
  }),
});

export const {useAddStarterLibraryMutation, useImportContentMutation, usePreviewContentMutation} =
  importsApi;
