import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idSchema} from '../../http/validation.ts';
import {addFavorite, removeFavorite} from './service.ts';

const favoriteParamsSchema = z.object({itemId: idSchema});

export const favoriteRoutes = [
  defineRoute({
    operationId: 'addFavorite',
    summary: "Add an item to the caller's favorites",
    method: 'put',
    path: '/favorites/:itemId',
    access: 'subscribedMember',
    params: favoriteParamsSchema,
    handle: ({dependencies, caller, params}) =>
      addFavorite(dependencies.database, caller, params.itemId),
  }),
  defineRoute({
    operationId: 'removeFavorite',
    summary: "Remove an item from the caller's favorites",
    method: 'delete',
    path: '/favorites/:itemId',
    access: 'subscribedMember',
    params: favoriteParamsSchema,
    handle: ({dependencies, caller, params}) =>
      removeFavorite(dependencies.database, caller, params.itemId),
  }),
];
