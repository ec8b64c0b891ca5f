import {ApiError} from '../../http/ApiError.ts';

export function createItemNotFoundError(itemId: string): ApiError {
  return new ApiError({
    status: 404,
    code: 'item_not_found',
    title: 'That item is no longer in the library.',
    detail: `The team has no available item with id ${itemId}`,
  });
}

export function createCategoryNotFoundError(categoryId: string): ApiError {
  return new ApiError({
    status: 404,
    code: 'category_not_found',
    title: 'That category is no longer in the library.',
    detail: `The team has no category with id ${categoryId}`,
  });
}

export function createLibraryFullError(title: string, detail: string): ApiError {
  return new ApiError({status: 409, code: 'library_full', title, detail});
}
