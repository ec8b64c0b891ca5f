import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/validation.ts';
import {confirmShare} from './confirmShare.ts';
import {deleteOpenEvent, moveShare} from './corrections.ts';
import {createShare} from './createShare.ts';
import {deleteShare} from './deleteShare.ts';
import {listShares} from './listShares.ts';
import {markShare, unmarkConversion, unmarkFollowUp} from './outcomes.ts';
import {getShare} from './queries.ts';
import {
  conversionQuerySchema,
  newShareSchema,
  openEventParamsSchema,
  shareChangeSchema,
  shareDetailSchema,
  shareListQuerySchema,
  sharePageSchema,
  shareSchema,
  shareSummarySchema,
} from './schemas.ts';
import {getShareSummary} from './summary.ts';

export const shareRoutes = [
  defineRoute({
    operationId: 'createShare',
    summary: 'Create a tracked link and the text to send',
    method: 'post',
    path: '/shares',
    access: 'subscribedMember',
    body: newShareSchema,
    result: shareSchema,
    successStatus: 201,
    handle: ({dependencies, caller, body}) => createShare(dependencies, caller, body),
  }),
  defineRoute({
    operationId: 'listShares',
    summary: "List the caller's shares, newest first",
    method: 'get',
    path: '/shares',
    access: 'subscribedMember',
    query: shareListQuerySchema,
    result: sharePageSchema,
    handle: ({dependencies, caller, query}) => listShares(dependencies, caller, query),
  }),
  defineRoute({
    operationId: 'getShareSummary',
    summary: "Get the caller's recent opens and the number of shares that need follow-up",
    method: 'get',
    path: '/share-summary',
    access: 'subscribedMember',
    result: shareSummarySchema,
    handle: ({dependencies, caller}) => getShareSummary(dependencies, caller),
  }),
  defineRoute({
    operationId: 'getShare',
    summary: 'Get a share with its latest opens',
    method: 'get',
    path: '/shares/:id',
    access: 'subscribedMember',
    params: idParamsSchema,
    result: shareDetailSchema,
    handle: ({dependencies, caller, params}) => getShare(dependencies, caller, params.id),
  }),
  defineRoute({
    operationId: 'updateShare',
    summary: 'Move a share to another contact',
    method: 'patch',
    path: '/shares/:id',
    access: 'subscribedMember',
    params: idParamsSchema,
    body: shareChangeSchema,
    result: shareDetailSchema,
    handle: ({dependencies, caller, params, body}) =>
      moveShare(dependencies, caller, params.id, body),
  }),
  defineRoute({
    operationId: 'confirmShare',
    summary: 'Record that a reserved link was sent',
    method: 'put',
    path: '/shares/:id/sent',
    access: 'subscribedMember',
    params: idParamsSchema,
    result: shareDetailSchema,
    async handle({dependencies, caller, params}) {
      await confirmShare(dependencies.database, caller.user.id, params.id);
      return getShare(dependencies, caller, params.id);
    },
  }),
  defineRoute({
    operationId: 'deleteShare',
    summary: 'Delete a share that nobody opened, and undo everything that it caused',
    method: 'delete',
    path: '/shares/:id',
    access: 'subscribedMember',
    params: idParamsSchema,
    handle: ({dependencies, caller, params}) =>
      deleteShare(dependencies, caller.user.id, params.id),
  }),
  defineRoute({
    operationId: 'deleteOpenEvent',
    summary: "Remove an open and recompute the share's counts",
    method: 'delete',
    path: '/shares/:id/events/:eventId',
    access: 'subscribedMember',
    params: openEventParamsSchema,
    result: shareDetailSchema,
    handle: ({dependencies, caller, params}) =>
      deleteOpenEvent(dependencies, caller, params.id, params.eventId),
  }),
  defineRoute({
    operationId: 'markFollowUp',
    summary: 'Mark a share as followed up',
    method: 'put',
    path: '/shares/:id/follow-up',
    access: 'subscribedMember',
    params: idParamsSchema,
    result: shareDetailSchema,
    handle: ({dependencies, caller, params}) =>
      markShare(dependencies, caller, params.id, 'follow_up'),
  }),
  defineRoute({
    operationId: 'unmarkFollowUp',
    summary: "Remove a share's follow-up",
    method: 'delete',
    path: '/shares/:id/follow-up',
    access: 'subscribedMember',
    params: idParamsSchema,
    result: shareDetailSchema,
    handle: ({dependencies, caller, params}) => unmarkFollowUp(dependencies, caller, params.id),
  }),
  defineRoute({
    operationId: 'markConversion',
    summary: 'Mark a share as converted',
    method: 'put',
    path: '/shares/:id/conversion',
    access: 'subscribedMember',
    params: idParamsSchema,
    result: shareDetailSchema,
    handle: ({dependencies, caller, params}) =>
      markShare(dependencies, caller, params.id, 'conversion'),
  }),
  defineRoute({
    operationId: 'unmarkConversion',
    summary: "Remove a share's conversion on the day that it was marked",
    method: 'delete',
    path: '/shares/:id/conversion',
    access: 'subscribedMember',
    params: idParamsSchema,
    query: conversionQuerySchema,
    result: shareDetailSchema,
    handle: ({dependencies, caller, params, query}) =>
      unmarkConversion(dependencies, caller, params.id, query.timeZone),
  }),
];
