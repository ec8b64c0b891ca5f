import {generatedApi} from '../generated/api';

/** These endpoints have no cache tags: their results go to the library slice. */
export const libraryApi = generatedApi.enhanceEndpoints({
  endpoints: {getLibrary: {keepUnusedDataFor: 0}},
});

export const {
  useCreateCategoryMutation,
  useDeleteCategoryMutation,
  useDeleteItemMutation,
  useDeleteItemsMutation,
  useDeleteItemThumbnailMutation,
  useMoveItemsMutation,
  useReorderCategoriesMutation,
  useReorderItemsMutation,
  useUpdateCategoryMutation,
} = libraryApi;
