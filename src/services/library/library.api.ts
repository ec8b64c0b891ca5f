import {generatedApi} from '../generated/api';

/** These endpoints have no cache tags: their results go to the library slice. */
export const libraryApi = generatedApi;

export const {
  useCreateCategoryMutation,
  useDeleteCategoryMutation,
  useDeleteItemMutation,
  useDeleteItemThumbnailMutation,
  useReorderCategoriesMutation,
  useReorderItemsMutation,
  useUpdateCategoryMutation,
} = libraryApi;
