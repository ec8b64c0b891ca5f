import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/validation.ts';
import {addFavorite, listFavoriteItemIds, removeFavorite} from './favorites.ts';
import {dismissFollowUp, listFollowUps} from './followUps.ts';
import {findLastShare, getRecentHistory} from './history.ts';
import {getItemResults} from './results.ts';
import {
  favoriteParamsSchema,
  itemResultsSchema,
  lastShareQuerySchema,
  lastShareSchema,
  suggestionsSchema,
} from './schemas.ts';

export const suggestionRoutes = [
  defineRoute({
    operationId: 'getSuggestions',
    summary: "Get the caller's favorites, recent items, recent recipients and follow-ups",
    method: 'get',
    path: '/suggestions',
    access: 'subscribedMember',
    result: suggestionsSchema,
    async handle({dependencies: {database}, caller}) {
      const [favoriteItemIds, history, followUps] = await Promise.all([
        listFavoriteItemIds(database, caller),
        getRecentHistory(database, caller),
        listFollowUps(database, caller),
      ]);
      return {favoriteItemIds, ...history, followUps};
    },
  }),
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
  defineRoute({
    operationId: 'dismissFollowUp',
    summary: "Hide the share's recipient from the follow-ups until their next open",
    method: 'put',
    path: '/shares/:id/dismissal',
    access: 'subscribedMember',
    params: idParamsSchema,
    handle: ({dependencies, caller, params}) =>
      dismissFollowUp(dependencies.database, caller.user.id, params.id),
  }),
  defineRoute({
    operationId: 'getItemResults',
    summary: "Count each version's shares, opens and conversions across the team",
    method: 'get',
    path: '/items/:id/results',
    access: 'subscribedMember',
    params: idParamsSchema,
    result: itemResultsSchema,
    handle: ({dependencies, caller, params}) =>
      getItemResults(dependencies.database, caller, params.id),
  }),
  defineRoute({
    operationId: 'getLastShare',
    summary: "Get the caller's latest share of an item to a recipient, or null",
    method: 'get',
    path: '/items/:id/last-share',
    access: 'subscribedMember',
    params: idParamsSchema,
    query: lastShareQuerySchema,
    result: z.union([lastShareSchema, z.null()]),
    handle: ({dependencies, caller, params, query}) =>
      findLastShare(dependencies.database, caller.user.id, params.id, query.recipientName),
  }),
];
