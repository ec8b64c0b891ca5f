import {generatedApi} from '../generated/api';

export const mediaApi = generatedApi
  .enhanceEndpoints({endpoints: {createMediaUrl: {keepUnusedDataFor: 3_600}}})
  .injectEndpoints({
    endpoints: build => ({
      // The generator leaves out the tus endpoints.
      deleteUpload: build.mutation<null, string>({
        query: id => ({url: `/media/${id}`, method: 'DELETE', headers: {'Tus-Resumable': '1.0.0'}}),
      }),
    }),
  });

export const {useCreateMediaUrlQuery, useLazyGetItemPreviewUrlQuery} = mediaApi;
