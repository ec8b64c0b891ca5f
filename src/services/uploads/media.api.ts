import {generatedApi} from '../generated/api';

const mediaApi = generatedApi.enhanceEndpoints({
  endpoints: {createMediaUrl: {keepUnusedDataFor: 3_600}},
});

export const {useCreateMediaUrlQuery, useLazyGetItemPreviewUrlQuery} = mediaApi;
