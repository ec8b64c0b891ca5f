import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema, idSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';
import {deleteItems} from './deleteItems.ts';
import {moveItems} from './moveItems.ts';
import {setItemPictures} from './pictures.ts';
import {renameItem} from './renameItem.ts';
import {itemSchema, newItemSchema} from './schemas.ts';

const itemSelectionSchema = z
  .object({itemIds: z.array(idSchema).max(limits.itemsPerTeam)})
  .meta({id: 'ItemSelection'});

const pictureOrderSchema = z
  .object({
    pictureIds: z
      .array(idSchema)
      .min(1, 'Add at least one photo.')
      .max(limits.picturesPerItem, `An item can have at most ${limits.picturesPerItem} photos.`)
      .refine(ids => new Set(ids).size === ids.length, 'A photo can appear only once.')
      .describe("The item's own pictures, and the caller's finished uploads of type `picture`"),
  })
  .meta({id: 'PictureOrder'});

/** The edits of items that the editor's form does not make. */
export const itemActionRoutes = [
  defineRoute({
    operationId: 'setItemPictures',
    summary: "Set an image item's pictures and their order, which publishes it",
    method: 'put',
    path: '/items/:id/pictures',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    body: pictureOrderSchema,
    result: itemSchema,
    handle: ({dependencies, caller, params, body}) =>
      setItemPictures(dependencies, caller, params.id, body.pictureIds),
  }),
  defineRoute({
    operationId: 'renameItem',
    summary: "Change only an item's title",
    method: 'put',
    path: '/items/:id/title',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    body: z.object({title: newItemSchema.shape.title}).meta({id: 'ItemTitle'}),
    result: itemSchema,
    handle: ({dependencies, caller, params, body}) =>
      renameItem(dependencies, caller.membership, params.id, body.title),
  }),
  defineRoute({
    operationId: 'moveItems',
    summary: 'Move items to the end of a category',
    method: 'post',
    path: '/categories/:id/items',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    body: itemSelectionSchema,
    handle: ({dependencies, caller, params, body}) =>
      moveItems(dependencies, caller.membership, params.id, body.itemIds),
  }),
  defineRoute({
    operationId: 'deleteItems',
    summary: 'Delete several items. Unknown IDs are ignored',
    method: 'post',
    path: '/library/item-deletions',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: itemSelectionSchema,
    handle: ({dependencies, caller, body}) =>
      deleteItems(dependencies, caller.membership, body.itemIds),
  }),
];
