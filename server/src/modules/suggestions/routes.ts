import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/validation.ts';
import {listRecentContacts} from '../contacts/queries.ts';
import {listFavoriteItemIds} from '../favorites/service.ts';
import {dismissFollowUp, undoDismissal} from '../shares/dismissal.ts';
import {listFollowUps} from './followUps.ts';
import {findLastShare, listRecentItemIds} from './history.ts';
import {
  lastShareQuerySchema,
  lastShareSchema,
  suggestionsQuerySchema,
  suggestionsSchema,
} from './schemas.ts';

const MAX_RECENT_NAME_COUNT = 50;

export const suggestionRoutes = [
  defineRoute({
    operationId: 'getSuggestions',
    summary: "Get the caller's favorites, recent items, recent contacts and follow-ups",
    method: 'get',
    path: '/suggestions',
    access: 'subscribedMember',
    query: suggestionsQuerySchema,
    result: suggestionsSchema,
    async handle({dependencies: {database}, caller, query}) {
      const [favoriteItemIds, recentItemIds, recentContacts, followUps] = await Promise.all([
        listFavoriteItemIds(database, caller),
        listRecentItemIds(database, caller),
        listRecentContacts(database, caller.user.id),
        listFollowUps(database, caller, query.timeZone ?? 'UTC'),
      ]);
      // Clients of release 1.0 send no time zone, and reject a reply with a null `shareId`.
      const listedFollowUps = followUps.filter(row => query.timeZone || row.shareId);
      const recentNames = new Set(recentContacts.map(contact => contact.name));
      const recentRecipientNames = [...recentNames].slice(0, MAX_RECENT_NAME_COUNT);
      return {
        favoriteItemIds,
        recentItemIds,
        recentRecipientNames,
        recentContacts,
        followUps: listedFollowUps,
      };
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
    operationId: 'undoDismissal',
    summary: "Return the share's recipient to the follow-ups",
    method: 'delete',
    path: '/shares/:id/dismissal',
    access: 'subscribedMember',
    params: idParamsSchema,
    handle: ({dependencies, caller, params}) =>
      undoDismissal(dependencies.database, caller.user.id, params.id),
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
      findLastShare(dependencies.database, caller.user.id, params.id, query),
  }),
];
