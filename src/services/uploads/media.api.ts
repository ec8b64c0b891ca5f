import {generatedApi} from '../generated/api';
import type {AppThunk} from '../state';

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

/** Requests the URL of `path` unless it is cached. The request replaces a cached failure. */
export function prefetchMediaUrl(path: string): AppThunk {
  return dispatch => {
    dispatch(mediaApi.endpoints.createMediaUrl.initiate({path}, {subscribe: false}));
  };
}
