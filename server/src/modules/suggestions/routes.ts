import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/validation.ts';
import {listFavoriteItemIds} from '../favorites/service.ts';
import {dismissFollowUp} from '../shares/dismissal.ts';
import {listFollowUps} from './followUps.ts';
import {findLastShare, getRecentHistory} from './history.ts';
import {lastShareQuerySchema, lastShareSchema, suggestionsSchema} from './schemas.ts';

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
