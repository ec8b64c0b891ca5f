import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema, idSchema} from '../../http/validation.ts';
import {getLibraryScope} from '../../permissions.ts';
import {createCategory, deleteCategory, updateCategory} from './categories.ts';
import {deleteItem} from './deleteItems.ts';
import {itemActionRoutes} from './itemActionRoutes.ts';
import {createItem, updateItem} from './items.ts';
import {createPreviewUrl, previewChoicesSchema} from './previewUrl.ts';
import {formatLibraryEtag} from './queries.ts';
import {
  categoryInputSchema,
  categorySchema,
  itemSchema,
  itemUpdateSchema,
  librarySchema,
  newCategorySchema,
  newItemSchema,
  sortOrderSchema,
} from './schemas.ts';
import {getSerializedLibrary} from './serializedLibrary.ts';
import {reorderCategories, reorderItems} from './sortOrder.ts';
import {deleteThumbnail} from './thumbnails.ts';

export const libraryRoutes = [
  ...itemActionRoutes,
  defineRoute({
    operationId: 'getLibrary',
    summary: "Get the team's categories and items, or 304 if `If-None-Match` is current",
    method: 'get',
    path: '/library',
    access: 'subscribedMember',
    headers: z.object({'If-None-Match': z.string().optional()}),
    result: librarySchema,
    async handle({dependencies, caller: {team, permissions}, request, response}) {
      const scope = getLibraryScope(permissions);
      const currentEtag = formatLibraryEtag(team.id, team.libraryRevision, scope);
      // A compressing proxy prefixes the tag with `W/`.
      if (request.headers['if-none-match']?.includes(currentEtag)) {
        response.status(304).set('ETag', currentEtag).end();
        return undefined;
      }
      const {etag, json} = await getSerializedLibrary(dependencies.database, team, scope);
      response.set('ETag', etag).type('json').send(json);
      return undefined;
    },
  }),
  defineRoute({
    operationId: 'createCategory',
    summary: 'Add a category',
    method: 'post',
    path: '/categories',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: newCategorySchema,
    result: categorySchema,
    successStatus: 201,
    handle: ({dependencies, caller, body}) => createCategory(dependencies, caller.membership, body),
  }),
  defineRoute({
    operationId: 'updateCategory',
    summary: "Change a category's name or icon",
    method: 'patch',
    path: '/categories/:id',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    body: categoryInputSchema,
    result: categorySchema,
    handle: ({dependencies, caller, params, body}) =>
      updateCategory(dependencies, caller.membership, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteCategory',
    summary: 'Delete a category, and move its items to another or delete them too',
    method: 'delete',
    path: '/categories/:id',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    query: z.object({
      moveItemsTo: idSchema.optional(),
      items: z.literal('delete').optional().describe('Applies without `moveItemsTo`'),
    }),
    handle: ({dependencies, caller, params, query}) =>
      deleteCategory(dependencies, caller.membership, params.id, query),
  }),
  defineRoute({
    operationId: 'reorderCategories',
    summary: 'Set the order of the categories',
    method: 'put',
    path: '/library/category-order',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: sortOrderSchema,
    handle: ({dependencies, caller, body}) =>
      reorderCategories(dependencies, caller.membership, body.ids),
  }),
  defineRoute({
    operationId: 'reorderItems',
    summary: "Set the order of a category's items",
    method: 'put',
    path: '/categories/:id/item-order',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    body: sortOrderSchema,
    handle: ({dependencies, caller, params, body}) =>
      reorderItems(dependencies, caller.membership, params.id, body.ids),
  }),
  defineRoute({
    operationId: 'createItem',
    summary: 'Add an item. One with files is a draft until they are confirmed',
    method: 'post',
    path: '/items',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: newItemSchema,
    result: itemSchema,
    successStatus: 201,
    handle: ({dependencies, caller, body}) => createItem(dependencies, caller.membership, body),
  }),
  defineRoute({
    operationId: 'updateItem',
    summary: 'Replace the editable fields of an item, or 409 if it changed meanwhile',
    method: 'put',
    path: '/items/:id',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    body: itemUpdateSchema,
    result: itemSchema,
    handle: ({dependencies, caller, params, body}) =>
      updateItem(dependencies, caller.membership, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteItem',
    summary: 'Delete an item. Its links then show "Item removed"',
    method: 'delete',
    path: '/items/:id',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    handle: ({dependencies, caller, params}) =>
      deleteItem(dependencies, caller.membership, params.id),
  }),
  defineRoute({
    operationId: 'deleteItemThumbnail',
    summary: 'Remove the picture that the leader chose. A video or PDF returns to its poster',
    method: 'delete',
    path: '/items/:id/thumbnail',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    result: itemSchema,
    handle: ({dependencies, caller, params}) =>
      deleteThumbnail(dependencies, caller.membership, params.id),
  }),
  defineRoute({
    operationId: 'getItemPreviewUrl',
    summary: "Get an expiring, untracked URL of a published item's recipient page",
    method: 'get',
    path: '/items/:id/preview-url',
    access: 'subscribedMember',
    params: idParamsSchema,
    query: previewChoicesSchema,
    result: z.object({url: z.string()}).meta({id: 'PreviewUrl'}),
    handle: ({dependencies, caller, params, query}) =>
      createPreviewUrl(dependencies, caller, params.id, query),
  }),
];
