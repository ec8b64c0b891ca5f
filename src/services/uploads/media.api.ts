import {generatedApi, type MediaUrl} from '../generated/api';

const mediaApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    // `createMediaUrl` as a query, so that each path is signed once and then cached.
    getMediaUrl: build.query<MediaUrl, string>({
      query: path => ({url: '/media-urls', method: 'POST', body: {path}}),
      keepUnusedDataFor: 3_600,
    }),
  }),
});

export const {useGetMediaUrlQuery, useLazyGetItemPreviewUrlQuery} = mediaApi;
